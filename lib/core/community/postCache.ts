import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { findPost, insertPost, type PostPages, updatePost } from './postPages';
import { queryKeys } from './queryClient';
import type { CommunityEvent, Post } from './types';

/** `update` must be idempotent. */
type CacheChange = { queryKey: QueryKey; update(data: PostPages): PostPages };
type ReactionUpdate = Pick<Post, 'reactionCounts' | 'reactionVersion'> &
  Partial<Pick<Post, 'myReactions'>> & { postId: string };

const POST_QUERIES = { queryKey: queryKeys.posts };

/** Applies live events and the results of writes to the cached feed and threads. */
export class PostCache {
  /** A fetch overwrites the changes made while it ran, so they are applied again after it. */
  private changesDuringFetch: CacheChange[] = [];

  constructor(private readonly queryClient: QueryClient) {
    queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success' || event.action.manual)
        return;
      const changes = this.changesDuringFetch;
      if (!this.isFetching()) this.changesDuringFetch = [];
      changes.forEach((change) => this.writeChange(change));
    });
  }

  applyEvent(event: CommunityEvent): void {
    switch (event.type) {
      case 'post.created': {
        const isMine = event.post.handle === this.queryClient.getQueryData(queryKeys.handle);
        this.addPost({ ...event.post, isMine, myReactions: [] });
        return this.setReplyCount(event.post.replyTo, event.parentReplyCount);
      }
      case 'reaction.changed':
        return this.setReactions(event);
      case 'post.hidden':
        this.removePost(event.postId);
        return this.setReplyCount(event.replyTo, event.parentReplyCount);
    }
  }

  findPost(postId: string): Post | undefined {
    return this.queryClient
      .getQueriesData<PostPages>(POST_QUERIES)
      .map(([, data]) => data && findPost(data, postId))
      .find(Boolean);
  }

  addPost(post: Post): void {
    const queryKey = post.replyTo ? queryKeys.thread(post.replyTo) : queryKeys.feed;
    this.applyChange({ queryKey, update: (data) => insertPost(data, post) });
  }

  removePost(postId: string): void {
    this.changePost(postId, () => null);
  }

  /** Keeps the counts with the highest version, since events and responses arrive in any order. */
  setReactions({ postId, reactionCounts, reactionVersion, myReactions }: ReactionUpdate): void {
    this.changePost(postId, (post) => ({
      ...post,
      ...(reactionVersion > post.reactionVersion && { reactionCounts, reactionVersion }),
      myReactions: myReactions ?? post.myReactions,
    }));
  }

  /** A running fetch may have read the server before this call, so another one follows it. */
  async refetchPosts(): Promise<void> {
    const refetch = () =>
      this.queryClient.invalidateQueries(POST_QUERIES, { cancelRefetch: false });
    if (this.isFetching()) await refetch();
    await refetch();
  }

  clearChanges(): void {
    this.changesDuringFetch = [];
  }

  private setReplyCount(postId: string | null, replyCount: number | null): void {
    if (postId === null || replyCount === null) return;
    this.changePost(postId, (post) => ({ ...post, replyCount }));
  }

  private changePost(postId: string, update: (post: Post) => Post | null): void {
    this.applyChange({ ...POST_QUERIES, update: (data) => updatePost(data, postId, update) });
  }

  private applyChange(change: CacheChange): void {
    if (this.isFetching()) this.changesDuringFetch.push(change);
    else this.clearChanges();
    this.writeChange(change);
  }

  private writeChange({ queryKey, update }: CacheChange): void {
    this.queryClient.setQueriesData<PostPages>({ queryKey }, (data) => {
      const nextData = data && update(data);
      // Undefined skips the write, which would count as an update of an unaffected thread.
      return nextData === data ? undefined : nextData;
    });
  }

  private isFetching(): boolean {
    return this.queryClient.isFetching(POST_QUERIES) > 0;
  }
}
