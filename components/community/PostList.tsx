import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/ui/buttons';
import { Column } from '@/components/ui/layout';
import { listContentStyle } from '@/components/ui/pages';
import { useNow } from '@/components/ui/useNow';
import type { PostPages } from '@/lib/core/community/postPages';
import type { Post } from '@/lib/core/community/types';
import { spacing } from '@/lib/theme/tokens';

import { ConnectionEmptyState, ConnectionNotice, useConnectionProblem } from './ConnectionState';
import { PostRow } from './PostRow';
import { PostSkeleton } from './PostSkeleton';
import { type PostsQuery, useIdentity } from './queries';

const AGE_REFRESH_INTERVAL_MS = 60_000;
/** With fewer visible posts, further pages load without scrolling, up to `MAX_AUTOMATIC_PAGE_COUNT`. */
const MIN_VISIBLE_POST_COUNT = 8;
const MAX_AUTOMATIC_PAGE_COUNT = 5;

type Props = {
  query: PostsQuery;
  /** Undefined while there is nothing to show yet. */
  posts: Post[] | undefined;
  hasThreadLinks?: boolean;
  emptyState: ReactElement;
  /** Shown below the posts when there is no further page to load. */
  endNote?: ReactElement;
  loadMoreLabel: string;
  /** Called with the result of a pull to refresh. */
  onRefreshed?(data: PostPages | undefined): void;
  listRef?: Ref<FlashListRef<Post>>;
};

/** A paged list of posts with its loading, offline and error states. */
export function PostList(props: Props) {
  const { query, posts, hasThreadLinks = false, emptyState, endNote, listRef } = props;
  const { hasNextPage, isFetching, fetchNextPage } = query;
  const { canWrite } = useIdentity();
  const problem = useConnectionProblem(query);
  const now = useNow(AGE_REFRESH_INTERVAL_MS);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const canLoadMore = posts !== undefined && hasNextPage && !problem;
  const isSparse = (posts?.length ?? 0) < MIN_VISIBLE_POST_COUNT;
  const pageCount = query.data?.pages.length ?? 0;
  const shouldFillList = canLoadMore && isSparse && pageCount < MAX_AUTOMATIC_PAGE_COUNT;
  useEffect(() => {
    if (shouldFillList && !isFetching) void fetchNextPage();
  }, [shouldFillList, isFetching, pageCount, fetchNextPage]);

  const loadNextPage = async (): Promise<void> => {
    // Without `cancelRefetch: false`, this would discard a running refetch of the earlier pages.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  };

  const refreshPosts = async (): Promise<void> => {
    // A paused refetch would finish on reconnection and move the list while it is read.
    if (problem?.kind === 'offline') return;
    setIsRefreshing(true);
    const { data } = await query.refetch();
    setIsRefreshing(false);
    props.onRefreshed?.(data);
  };

  const renderEmptyState = () => {
    if (!posts)
      return problem ? <ConnectionEmptyState {...problem} /> : <PostSkeleton rowCount={4} />;
    return shouldFillList ? null : emptyState;
  };

  const renderFooter = () => {
    if (!posts) return null;
    if (shouldFillList || query.isFetchingNextPage) return <PostSkeleton rowCount={1} />;
    if (!query.data && !problem) return <PostSkeleton rowCount={2} />;
    return (
      <Column style={styles.footer}>
        {canLoadMore && (
          <AppButton label={props.loadMoreLabel} variant="tonal" onPress={loadNextPage} />
        )}
        {!hasNextPage && posts.length > 0 && endNote}
      </Column>
    );
  };

  return (
    <Column fill gap="xs">
      {posts && problem && (
        <Column style={styles.notice}>
          <ConnectionNotice {...problem} />
        </Column>
      )}
      <FlashList
        ref={listRef}
        tabIndex={0}
        data={posts}
        keyExtractor={(post) => post.id}
        renderItem={({ item }) => (
          <PostRow post={item} now={now} canWrite={canWrite} hasThreadLink={hasThreadLinks} />
        )}
        contentContainerStyle={listContentStyle}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={renderFooter()}
        refreshing={isRefreshing && problem?.kind !== 'offline'}
        onRefresh={refreshPosts}
        onEndReached={() => canLoadMore && !isSparse && loadNextPage()}
        onEndReachedThreshold={1.5}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.gutter },
  footer: { paddingTop: spacing.gutter },
});
