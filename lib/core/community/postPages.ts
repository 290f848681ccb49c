import type { InfiniteData } from '@tanstack/react-query';
import { parseISO } from 'date-fns';

import type { Post, PostPage } from './types';

export type PostPages = InfiniteData<PostPage>;

export function getPostTime(post: Post): number {
  return parseISO(post.createdAt).getTime();
}

/** Flattens the pages. A post that arrived live and again in a later page appears once. */
export function listPosts(
  data: PostPages | undefined,
  order: 'newestFirst' | 'oldestFirst',
): Post[] {
  const posts = data?.pages.flatMap(({ results }) => results) ?? [];
  const direction = order === 'newestFirst' ? -1 : 1;
  return [...new Map(posts.map((post) => [post.id, post])).values()]
    .map((post) => ({ post, time: getPostTime(post) }))
    .sort((first, second) => direction * (first.time - second.time))
    .map(({ post }) => post);
}

/** Replaces the post with `postId` by the result of `update`, or removes it for null. */
export function updatePost(
  data: PostPages,
  postId: string,
  update: (post: Post) => Post | null,
): PostPages {
  if (!findPost(data, postId)) return data;
  const pages = data.pages.map((page) => ({
    ...page,
    results: page.results.flatMap((post) => (post.id === postId ? (update(post) ?? []) : post)),
  }));
  return { ...data, pages };
}

export function findPost(data: PostPages, postId: string): Post | undefined {
  return data.pages.flatMap(({ results }) => results).find(({ id }) => id === postId);
}

/** Adds `post` unless it is present. `listPosts` restores the order. */
export function insertPost(data: PostPages, post: Post): PostPages {
  if (findPost(data, post.id)) return data;
  const pages = data.pages.map((page, index) =>
    index === 0 ? { ...page, results: [post, ...page.results] } : page,
  );
  return { ...data, pages };
}
