import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { CommunityApi } from '@/lib/core/community/api';
import { hasErrorCode } from '@/lib/core/community/errors';
import { communityStateValue } from '@/lib/core/community/localState';
import { listPosts, type PostPages } from '@/lib/core/community/postPages';
import { queryKeys } from '@/lib/core/community/queryClient';
import type { Post, PostPage } from '@/lib/core/community/types';
import { useIsOnline } from '@/lib/core/services/context';
import { useDeviceValue } from '@/lib/core/store/hooks';

import { useCommunitySession } from './sessionContext';

const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: PostPage) => page.next,
};

/** Keeps the event socket open while the calling screen is mounted. */
export function useLiveEvents(): void {
  const { eventSocket } = useCommunitySession();
  useEffect(() => eventSocket.subscribe(), [eventSocket]);
}

/** Creates the identity if there is none. `canWrite` is false until then, and while offline. */
export function useIdentity(): { handle?: string; canWrite: boolean } {
  const session = useCommunitySession();
  const isOnline = useIsOnline();
  const { data: handle } = useQuery({
    queryKey: queryKeys.handle,
    queryFn: () => session.loadHandle(),
    // The first attempt reads the keychain, which needs no network.
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    retry: true,
  });
  return { handle, canWrite: isOnline && handle !== undefined };
}

/**
 * `mutedHandles` is undefined until it is known. The server's list is fetched once, because the
 * keychain keeps the identity across a reinstallation that erases the local list.
 */
export function useMutedHandles() {
  const session = useCommunitySession();
  const [{ mutedHandles }] = useDeviceValue(communityStateValue);
  const restoreQuery = useQuery({
    queryKey: queryKeys.mutes,
    queryFn: () => session.listMutedHandles(),
    enabled: mutedHandles === null,
    staleTime: Infinity,
  });
  return { mutedHandles: mutedHandles ?? restoreQuery.data, restoreQuery };
}

export function useFeedQuery() {
  const { api } = useCommunitySession();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.feed,
    queryFn: ({ pageParam }) => api.listPosts(pageParam),
  });
}

/** The first page starts with the parent post. A thread that is gone is one empty page. */
async function fetchThreadPage(api: CommunityApi, postId: string, after?: string) {
  try {
    const [parent, page] = await Promise.all([
      after ? [] : api.getPost(postId),
      api.listReplies(postId, after),
    ]);
    return { ...page, results: [parent, page.results].flat() };
  } catch (error) {
    if (hasErrorCode(error, 'post_not_found', 'not_found')) return { results: [], next: null };
    throw error;
  }
}

export function useThreadQuery(postId: string) {
  const { api } = useCommunitySession();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: queryKeys.thread(postId),
    queryFn: ({ pageParam }) => fetchThreadPage(api, postId, pageParam),
  });
}

export type PostsQuery = ReturnType<typeof useFeedQuery>;

/** Returns the posts that are neither muted nor reported, or undefined until both are known. */
export function useVisiblePosts(
  data: PostPages | undefined,
  order: Parameters<typeof listPosts>[1],
): Post[] | undefined {
  const { mutedHandles } = useMutedHandles();
  const [{ reportedPostIds }] = useDeviceValue(communityStateValue);
  return useMemo(() => {
    if (!data || !mutedHandles) return undefined;
    return listPosts(data, order).filter(
      ({ id, handle }) => !mutedHandles.includes(handle) && !reportedPostIds.includes(id),
    );
  }, [data, order, mutedHandles, reportedPostIds]);
}
