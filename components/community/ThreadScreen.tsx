import type { FlashListRef } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useRef } from 'react';

import { HintText } from '@/components/ui/AppText';
import { AppButton } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackPage } from '@/components/ui/pages';
import type { PostPages } from '@/lib/core/community/postPages';
import type { Post } from '@/lib/core/community/types';
import { t } from '@/lib/i18n';

import { PostList } from './PostList';
import { useIdentity, useLiveEvents, useThreadQuery, useVisiblePosts } from './queries';
import { useCommunitySession } from './sessionContext';

function UnavailableThread() {
  return (
    <EmptyState
      icon="eye-off-outline"
      title={t('community.thread.goneTitle')}
      message={t('community.thread.goneMessage')}
    >
      <AppButton
        label={t('community.thread.backToFeed')}
        variant="tonal"
        onPress={() => router.dismissTo('/community')}
      />
    </EmptyState>
  );
}

/** Scrolls to the end when the last post becomes a new one of the user's own. */
function useScrollToOwnReply(posts: Post[] | undefined, isLoaded: boolean) {
  const listRef = useRef<FlashListRef<Post>>(null);
  const previousCount = useRef<number | undefined>(undefined);
  useEffect(() => {
    if (!posts || !isLoaded) return;
    const hasOneMore = posts.length - 1 === previousCount.current;
    previousCount.current = posts.length;
    if (hasOneMore && posts.at(-1)?.isMine) listRef.current?.scrollToEnd({ animated: false });
  }, [posts, isLoaded]);
  return listRef;
}

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  useLiveEvents();
  const { postCache } = useCommunitySession();
  const { canWrite } = useIdentity();
  const query = useThreadQuery(id);

  // Until the thread loads, and while offline, the feed's copy of the parent post is shown.
  const placeholderData = useMemo((): PostPages | undefined => {
    const parent = postCache.findPost(id);
    return parent && { pages: [{ results: [parent], next: null }], pageParams: [undefined] };
  }, [postCache, id]);
  const visiblePosts = useVisiblePosts(query.data ?? placeholderData, 'oldestFirst');
  const hasParent = visiblePosts?.some((post) => post.id === id) ?? false;
  const posts = hasParent ? visiblePosts : visiblePosts && [];
  const listRef = useScrollToOwnReply(posts, query.data !== undefined);

  const replyButton = hasParent && (
    <AppButton
      label={t('community.thread.write')}
      icon="chatbubble-outline"
      disabled={!canWrite}
      onPress={() => router.navigate({ pathname: '/compose', params: { replyTo: id } })}
    />
  );
  const emptyNote = (
    <HintText align="center">
      {t(`community.thread.${query.data ? 'empty' : 'notLoaded'}`)}
    </HintText>
  );

  return (
    <StackPage title={t('community.thread.title')} isScrollable={false} footer={replyButton}>
      <PostList
        listRef={listRef}
        query={query}
        posts={posts}
        emptyState={<UnavailableThread />}
        endNote={posts?.length === 1 ? emptyNote : undefined}
        loadMoreLabel={t('community.thread.loadMore')}
      />
    </StackPage>
  );
}
