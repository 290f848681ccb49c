import { z } from 'zod';

import { POST_TAGS } from './types';

import { defineDeviceValue } from '@/lib/core/store/deviceValue';

const draftSchema = z.object({
  /** Sent as the post's id, which makes a retry idempotent. Each edit replaces it. */
  id: z.string(),
  body: z.string(),
  tag: z.enum(POST_TAGS).nullable(),
});

export type PostDraft = z.infer<typeof draftSchema>;

export const communityStateValue = defineDeviceValue(
  'community',
  z.object({
    hasAcceptedRules: z.boolean(),
    /** Keyed by the parent post's id, or by 'feed' for a new post. */
    drafts: z.record(z.string(), draftSchema.optional()),
    /** Hidden from this user, whether or not the server hides them. */
    reportedPostIds: z.array(z.string()),
  }),
  { hasAcceptedRules: false, drafts: {}, reportedPostIds: [] },
);
