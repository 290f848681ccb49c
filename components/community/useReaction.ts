import { useMutation, useMutationState } from '@tanstack/react-query';

import type { Post, ReactionKind } from '@/lib/core/community/types';

import { useErrorToast } from './errorMessages';
import { useCommunitySession } from './sessionContext';

type ReactionState = { isActive: boolean; count: number };
type ReactionRequest = ReactionState & { postId: string; kind: ReactionKind };

/**
 * Shows the last requested state while a request is pending, and the server's state otherwise, so
 * a failure rolls back. The pending count is fixed at the tap, since the user's own live event
 * can arrive before the response.
 */
export function useReaction(post: Post, kind: ReactionKind) {
  const { api, postCache } = useCommunitySession();
  const showError = useErrorToast();
  const { mutate } = useMutation({
    mutationKey: ['reaction', post.id],
    // Requests for one post run in order, so the last tap decides.
    scope: { id: post.id },
    mutationFn: (request: ReactionRequest) =>
      api.setReaction(request.postId, request.kind, request.isActive),
    onSuccess: (reactions) => postCache.setReactions(reactions),
    onError: showError,
  });
  const pendingRequests = useMutationState({
    filters: { mutationKey: ['reaction'], status: 'pending' },
    select: ({ state }) => state.variables as ReactionRequest,
  });
  const { isActive, count }: ReactionState = pendingRequests
    .filter((request) => request.postId === post.id && request.kind === kind)
    .at(-1) ?? { isActive: post.myReactions.includes(kind), count: post.reactionCounts[kind] };

  const toggleReaction = (): void =>
    mutate({ postId: post.id, kind, isActive: !isActive, count: count + (isActive ? -1 : 1) });
  return { isActive, count, toggleReaction };
}
