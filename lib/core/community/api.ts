import createClient from 'openapi-fetch';

import type { Services } from '@/lib/core/services/services';

import { CommunityRequestError } from './errors';
import type { operations, paths } from './schema';
import type { ApiError, NewPost, ReactionKind } from './types';

const REQUEST_TIMEOUT_MS = 10_000;

type RequestOptions = { signal: AbortSignal; headers: { Authorization?: string } };
type ApiCall<Data> = (
  options: RequestOptions,
) => Promise<{ data?: Data; error?: ApiError; response: Response }>;

type TokenSource = {
  getToken(): Promise<string | undefined>;
  /** Called when the server answers 401 to `token`. */
  dropToken(token: string): Promise<void>;
};

/** Resolves to null on a network failure, a timeout or malformed JSON. */
async function callWithTimeout<Data>(call: ApiCall<Data>, token?: string) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  // The original error is discarded, since a JSON error quotes the response body.
  const result = await call({ signal: controller.signal, headers }).catch(() => null);
  clearTimeout(timer);
  return result;
}

export type CommunityApi = ReturnType<typeof createCommunityApi>;

/** Each call resolves to the response body, or reports and throws a `CommunityRequestError`. */
export function createCommunityApi(services: Services, tokenSource: TokenSource) {
  const { communityServer, connectivity, crashReporter } = services;
  const client = createClient<paths>({
    baseUrl: communityServer.apiUrl,
    fetch: (request) => communityServer.fetch(request),
    credentials: 'omit',
  });

  async function send<Data>(operation: keyof operations, call: ApiCall<Data>, token?: string) {
    const result = await callWithTimeout(call, token);
    if (result?.response.ok) return result.data as Data;
    const error = new CommunityRequestError(
      result?.error?.code ?? 'unreachable',
      result?.error?.retryAfterSeconds,
    );
    if (connectivity.isOnline()) crashReporter.reportError(`community.${operation}`, error);
    if (token && error.code === 'not_authenticated') await tokenSource.dropToken(token);
    throw error;
  }

  async function sendWithToken<Data>(operation: keyof operations, call: ApiCall<Data>) {
    return send(operation, call, await tokenSource.getToken());
  }

  return {
    createIdentity: () =>
      send('createIdentity', (options) => client.POST('/community/identity', options)),
    deleteIdentity: (token: string) =>
      send('deleteIdentity', (options) => client.DELETE('/community/identity', options), token),
    listPosts: (before?: string) =>
      sendWithToken('listPosts', (options) =>
        client.GET('/posts', { ...options, params: { query: { before } } }),
      ),
    getPost: (id: string) =>
      sendWithToken('getPost', (options) =>
        client.GET('/posts/{id}', { ...options, params: { path: { id } } }),
      ),
    listReplies: (id: string, after?: string) =>
      sendWithToken('listReplies', (options) =>
        client.GET('/posts/{id}/replies', {
          ...options,
          params: { path: { id }, query: { after } },
        }),
      ),
    createPost: (body: NewPost) =>
      sendWithToken('createPost', (options) => client.POST('/posts', { ...options, body })),
    createReply: (id: string, body: NewPost) =>
      sendWithToken('createReply', (options) =>
        client.POST('/posts/{id}/replies', { ...options, params: { path: { id } }, body }),
      ),
    deletePost: (id: string) =>
      sendWithToken('deletePost', (options) =>
        client.DELETE('/posts/{id}', { ...options, params: { path: { id } } }),
      ),
    setReaction: (id: string, kind: ReactionKind, isActive: boolean) =>
      sendWithToken(isActive ? 'addReaction' : 'removeReaction', (options) => {
        const init = { ...options, params: { path: { id, kind } } };
        const path = '/posts/{id}/reactions/{kind}';
        return isActive ? client.PUT(path, init) : client.DELETE(path, init);
      }),
    reportPost: (id: string) =>
      sendWithToken('reportPost', (options) =>
        client.POST('/posts/{id}/report', { ...options, params: { path: { id } } }),
      ),
    muteAuthor: (id: string) =>
      sendWithToken('muteAuthor', (options) =>
        client.POST('/posts/{id}/mute', { ...options, params: { path: { id } } }),
      ),
    listMutes: () =>
      sendWithToken('listMutes', (options) => client.GET('/community/mutes', options)),
    unmuteHandle: (handle: string) =>
      sendWithToken('unmuteHandle', (options) =>
        client.DELETE('/community/mutes/{handle}', { ...options, params: { path: { handle } } }),
      ),
  };
}
