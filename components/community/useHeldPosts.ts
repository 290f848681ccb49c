import { useMemo, useState } from 'react';

import { getPostTime } from '@/lib/core/community/postPages';
import type { Post } from '@/lib/core/community/types';

/**
 * Holds back posts that are newer than those already shown, so the list does not move while it is
 * read. Nothing is held if the list would be empty, and the user's own post is shown at once.
 */
export function useHeldPosts(posts: Post[] | undefined) {
  const [newestShownTime, setNewestShownTime] = useState(0);
  const firstShownIndex = posts?.findIndex(
    (post) => post.isMine || getPostTime(post) <= newestShownTime,
  );
  const heldCount = Math.max(0, firstShownIndex ?? 0);
  const shownPosts = useMemo(() => posts?.slice(heldCount), [posts, heldCount]);

  const firstShownTime = shownPosts?.[0] ? getPostTime(shownPosts[0]) : 0;
  if (firstShownTime > newestShownTime) setNewestShownTime(firstShownTime);

  const showPostsUpTo = (post: Post | undefined): void => {
    if (post) setNewestShownTime(getPostTime(post));
  };
  return { shownPosts, heldCount, newestShownTime, showPostsUpTo };
}
