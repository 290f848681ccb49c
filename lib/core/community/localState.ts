import { z } from 'zod';

import { defineDeviceValue } from '@/lib/core/store/deviceValue';

import { POST_TAGS } from './types';

const draftSchema = z.object({
  /** Sent as the post's id, which makes a retry idempotent. Each edit replaces it. */
  id: z.string(),
  body: z.string(),
  tag: z.enum(POST_TAGS).nullable(),
});

export type PostDraft = z.infer<typeof draftSchema>;

/**
 * Keyed by the parent post's id, or by 'feed' for a new post. It is separate from
 * `communityStateValue`, so that a keystroke does not render the feed.
 */
export const communityDraftsValue = defineDeviceValue(
  'communityDrafts',
  z.record(z.string(), draftSchema.optional()),
  {},
);

export const communityStateValue = defineDeviceValue(
  'community',
  z.object({
    hasAcceptedRules: z.boolean(),
    /** Null until the first mute or unmute on this phone; the server's list applies until then. */
    mutedHandles: z.array(z.string()).nullable(),
    /** Hidden from this user, whether or not the server hides them. */
    reportedPostIds: z.array(z.string()),
  }),
  { hasAcceptedRules: false, mutedHandles: null, reportedPostIds: [] },
);
