import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { HintText } from '@/components/ui/AppText';
import { AppButton, IconButton, TextButton, trailingIconStyle } from '@/components/ui/buttons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/layout';
import { TabPage } from '@/components/ui/pages';
import { listPosts } from '@/lib/core/community/postPages';
import type { Post } from '@/lib/core/community/types';
import { t } from '@/lib/i18n';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

import { PostList } from './PostList';
import { useFeedQuery, useIdentity, useLiveEvents, useVisiblePosts } from './queries';
import { useHeldPosts } from './useHeldPosts';

const openComposer = () => router.navigate('/compose');

function EmptyFeed({ isFiltered, canWrite }: { isFiltered: boolean; canWrite: boolean }) {
  return isFiltered ? (
    <EmptyState
      icon="volume-mute-outline"
      title={t('community.feed.filteredTitle')}
      message={t('community.feed.filteredMessage')}
    >
      <TextButton
        label={t('community.feed.manageMuted')}
        align="center"
        onPress={() => router.navigate('/muted')}
      />
    </EmptyState>
  ) : (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('community.feed.emptyTitle')}
      message={t('community.feed.emptyMessage')}
    >
      <AppButton
        label={t('community.feed.writeFirst')}
        disabled={!canWrite}
        onPress={openComposer}
      />
    </EmptyState>
  );
}

export function CommunityScreen() {
  useLiveEvents();
  const { handle, canWrite } = useIdentity();
  const query = useFeedQuery();
  const listRef = useRef<FlashListRef<Post>>(null);
  const posts = useVisiblePosts(query.data, 'newestFirst');
  const { shownPosts, heldCount, newestShownTime, showPostsUpTo } = useHeldPosts(posts);

  // Newer posts appear only on the user's action: the button, a refresh or a post of their own.
  useEffect(() => {
    const frame = requestAnimationFrame(() => listRef.current?.scrollToTop({ animated: false }));
    return () => cancelAnimationFrame(frame);
  }, [newestShownTime]);

  const titleActions = (
    <Row gap="none">
      <IconButton
        label={t('community.rules.title')}
        icon="shield-checkmark-outline"
        size={24}
        onPress={() => router.navigate('/community-rules')}
      />
      <IconButton
        label={t('community.newPost')}
        icon="create-outline"
        disabled={!canWrite}
        onPress={openComposer}
        style={trailingIconStyle}
      />
    </Row>
  );
  const hasFetchedPosts = query.data?.pages.some(({ results }) => results.length > 0) ?? false;

  return (
    <TabPage
      title={t('common.tabs.community')}
      subtitle={handle ? t('community.postingAs', { handle }) : t('community.identityPending')}
      trailing={titleActions}
      isScrollable={false}
    >
      <Column fill>
        <PostList
          listRef={listRef}
          query={query}
          posts={shownPosts}
          hasThreadLinks
          emptyState={<EmptyFeed isFiltered={hasFetchedPosts} canWrite={canWrite} />}
          endNote={<HintText align="center">{t('community.feed.end')}</HintText>}
          loadMoreLabel={t('community.feed.loadOlder')}
          onRefreshed={(data) => showPostsUpTo(listPosts(data, 'newestFirst')[0])}
        />
        {heldCount > 0 && (
          <AppButton
            label={t('community.newPosts', { count: heldCount })}
            icon="arrow-up"
            onPress={() => showPostsUpTo(posts?.[0])}
            style={styles.newPostsButton}
          />
        )}
      </Column>
    </TabPage>
  );
}

const styles = StyleSheet.create({
  newPostsButton: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.lg,
  },
});
