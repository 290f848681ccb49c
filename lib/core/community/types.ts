import type { components } from './schema';

type Schemas = components['schemas'];

export type ApiError = Schemas['ApiError'];
export type CommunityEvent = Schemas['CommunityEvent'];
export type NewPost = Schemas['NewPost'];
export type Post = Schemas['Post'];
export type PostPage = Schemas['PostPage'];
export type PostTag = Schemas['PostTag'];
export type ReactionKind = Schemas['ReactionKind'];

export const POST_TAGS = ['win', 'struggle', 'question'] as const satisfies PostTag[];
export const REACTION_KINDS = ['heart', 'clap', 'strong'] as const satisfies ReactionKind[];
/** In Unicode code points. */
export const MAX_POST_LENGTH = 500;
