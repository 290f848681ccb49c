import { focusManager, onlineManager } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { createMemoryStorage } from '@/dev/standIns/memoryStorage';
import { listPosts } from '@/lib/core/community/postPages';
import { queryKeys } from '@/lib/core/community/queryClient';
import { CommunitySession } from '@/lib/core/community/session';

import { createServerWithPosts } from './fakeServer';

const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

let server, keychain, reportError, session, unsubscribe;

function startSession() {
  session?.queryClient.unmount();
  session?.queryClient.clear();
  session = new CommunitySession({
    communityServer: server,
    storage: createMemoryStorage(),
    secretStorage: createMemoryStorage(keychain),
    connectivity: { isOnline: () => onlineManager.isOnline() },
    crashReporter: { reportError },
  });
  session.queryClient.mount();
}

function fetchFeed() {
  return session.queryClient.fetchInfiniteQuery({
    queryKey: queryKeys.feed,
    queryFn: () => session.api.listPosts(),
    getNextPageParam: () => null,
  });
}

const readFeed = () => listPosts(session.queryClient.getQueryData(queryKeys.feed), 'newestFirst');

async function connectSocket() {
  unsubscribe = session.eventSocket.subscribe();
  await advanceTime();
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  server = createServerWithPosts(1);
  keychain = new Map();
  reportError = jest.fn();
  startSession();
});

afterEach(() => {
  unsubscribe?.();
  unsubscribe = undefined;
});

describe('identity', () => {
  test('is created once and read from the keychain afterwards', async () => {
    const handle = await session.loadHandle();
    startSession();
    expect(await session.loadHandle()).toBe(handle);
    expect(server.identityCount).toBe(1);
  });

  test('is not replaced when the keychain cannot be read', async () => {
    keychain.get = () => {
      throw new Error('The keychain is locked');
    };
    await expect(session.loadHandle()).rejects.toThrow('locked');
    expect(server.identityCount).toBe(0);
  });

  test('deletion revokes the token and empties the keychain and the cache', async () => {
    await session.loadHandle();
    await fetchFeed();
    await session.deleteData();
    await advanceTime();
    expect([server.validTokens.size, keychain.size, readFeed()]).toEqual([0, 0, []]);
  });

  test('deletion without an identity makes no request', async () => {
    await session.deleteData();
    await advanceTime();
    expect(server.requests).toEqual([]);
  });

  test('deletion while offline resolves at once and finishes on reconnection', async () => {
    await session.loadHandle();
    onlineManager.setOnline(false);
    await session.deleteData();
    expect([server.validTokens.size, keychain.size]).toEqual([1, 1]);
    onlineManager.setOnline(true);
    await advanceTime();
    expect([server.validTokens.size, keychain.size]).toEqual([0, 0]);
  });

  test('a pending deletion survives a relaunch and spares the next identity', async () => {
    await session.loadHandle();
    onlineManager.setOnline(false);
    await session.deleteData();
    startSession();
    onlineManager.setOnline(true);
    await session.loadHandle();
    session.resumeIdentityDeletion();
    await advanceTime();
    expect([...server.validTokens]).toEqual(['token-2']);
  });

  test('deletion is retried after a server error', async () => {
    await session.loadHandle();
    server.refuseNext('DELETE /community/identity', 503, { code: 'service_unavailable' });
    await session.deleteData();
    await advanceTime(1000);
    expect(server.validTokens.size).toBe(0);
  });

  test('a 401 completes a deletion', async () => {
    await session.loadHandle();
    server.validTokens.clear();
    await session.deleteData();
    await advanceTime();
    expect(keychain.size).toBe(0);
  });

  test('an identity that arrives after the deletion is deleted too', async () => {
    const releaseResponse = server.delayNext('POST /community/identity');
    const creation = session.loadHandle();
    await advanceTime();
    await session.deleteData();
    releaseResponse();
    await creation;
    await advanceTime();
    expect([server.identityCount, server.validTokens.size, keychain.size]).toEqual([1, 0, 0]);
  });
});

describe('event socket', () => {
  test('reconnects with backoff', async () => {
    server.isReachable = false;
    await connectSocket();
    await advanceTime(30_000);
    // Delays of 1, 2, 4, 8 and 16 seconds, each shortened by up to half.
    expect([5, 6]).toContain(server.sockets.length);
    server.isReachable = true;
    await advanceTime(30_000);
    expect(server.listOpenSockets()).toHaveLength(1);
  });

  test('closes while offline', async () => {
    await connectSocket();
    onlineManager.setOnline(false);
    await advanceTime(60_000);
    expect(server.sockets.map(({ isOpen }) => isOpen)).toEqual([false]);
  });

  test('reports a malformed event without its text', async () => {
    await connectSocket();
    server.sockets[0].onmessage({ data: 'private words' });
    expect(reportError.mock.calls).toEqual([['community.event']]);
  });
});

describe('post cache', () => {
  beforeEach(async () => {
    await fetchFeed();
    await connectSocket();
  });

  test('keeps the reaction counts with the highest version', () => {
    for (const heart of [2, 1]) {
      const reactionCounts = { heart, clap: 0, strong: 0 };
      server.sendEvent({
        type: 'reaction.changed',
        postId: 'post-1',
        reactionCounts,
        reactionVersion: heart,
      });
    }
    expect(readFeed()[0].reactionCounts.heart).toBe(2);
  });

  test('keeps events that arrive during a fetch', async () => {
    const releaseResponse = server.delayNext('GET /posts');
    const refetch = fetchFeed();
    await advanceTime();
    server.publishPost();
    server.sendEvent({
      type: 'post.hidden',
      postId: 'post-1',
      replyTo: null,
      parentReplyCount: null,
    });
    releaseResponse();
    await refetch;
    expect(readFeed().map(({ id }) => id)).toEqual(['post-2']);
  });

  test('stores the feed and the 20 threads that changed last', async () => {
    const { queryClient, persistOptions } = session;
    const threadKeys = Array.from({ length: 21 }, (_, index) => queryKeys.thread(`${index}`));
    for (const queryKey of threadKeys) {
      await advanceTime(1);
      queryClient.setQueryData(queryKey, { pages: [], pageParams: [] });
    }
    session.postCache.removePost('post-1');
    await persistQueryClientSave({ queryClient, ...persistOptions });
    const { clientState } = await persistOptions.persister.restoreClient();
    expect(clientState.queries.map(({ queryKey }) => queryKey)).toEqual([
      queryKeys.feed,
      ...threadKeys.slice(1),
    ]);
  });

  test('lists a post once when it arrives twice', () => {
    server.publishPost();
    session.postCache.addPost(server.posts[0]);
    expect(readFeed().map(({ id }) => id)).toEqual(['post-2', 'post-1']);
  });

  test('a reply changes the reply count and stays out of the feed', () => {
    server.publishPost({ replyTo: 'post-1' });
    expect(readFeed()).toMatchObject([{ id: 'post-1', replyCount: 1 }]);
  });
});
