import { FlashList } from '@shopify/flash-list';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createServerWithPosts } from '@/__tests__/lib/core/community/fakeServer';
import { advanceTime } from '@/__tests__/support/renderApp';

import {
  flushRequests,
  pressAndFlush,
  relaunchCommunity,
  renderCommunity,
} from './renderCommunity';

const getListProps = () => screen.UNSAFE_getByType(FlashList).props;
const listBodies = () => getListProps().data.map(({ body }) => body);
const getComposerButton = () => screen.getByRole('button', { name: 'New post' });

async function setAppState(state) {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([type]) => type === 'change')
      .forEach(([, listener]) => listener(state)),
  );
  await flushRequests();
}

beforeEach(() => AppState.addEventListener.mockClear());

test('no request is made before Community is opened', async () => {
  const { server } = await renderCommunity({ path: '/' });
  await advanceTime(60_000);
  expect([server.requests, server.sockets]).toEqual([[], []]);
});

test('the first opening shows the feed newest first and stores the token only in the keychain', async () => {
  const { storage, secretStorage } = await renderCommunity();
  await advanceTime(2000);
  const readAll = async (store) => JSON.stringify(await store.multiGet(await store.getAllKeys()));
  expect(screen.getByText('You post as QuietHeron1')).toBeOnTheScreen();
  expect(listBodies()).toEqual(['Post 2', 'Post 1']);
  expect(await readAll(secretStorage)).toContain('token-1');
  expect(await readAll(storage)).not.toContain('token-1');
});

test('a slow identity call leaves the feed readable and is retried', async () => {
  const server = createServerWithPosts(1);
  server.delayNext('POST /community/identity');
  await renderCommunity({ server });
  expect(screen.getByText('Post 1')).toBeOnTheScreen();
  expect(getComposerButton()).toBeDisabled();
  await advanceTime(12_000);
  expect(getComposerButton()).toBeEnabled();
});

test('a refused identity call waits as long as the server asks', async () => {
  const server = createServerWithPosts(1);
  server.refuseNext('POST /community/identity', 429, {
    code: 'identity_rate_limited',
    retryAfterSeconds: 60,
  });
  await renderCommunity({ server });
  await advanceTime(59_000);
  expect(server.listRequests('POST /community/identity')).toHaveLength(1);
  await advanceTime(2000);
  expect(getComposerButton()).toBeEnabled();
});

test('a 401 drops the token and recovers with one new identity', async () => {
  const app = await renderCommunity();
  app.server.validTokens.clear();
  app.server.addPost();
  await relaunchCommunity(app);
  await advanceTime(5000);
  expect(screen.getByText('You post as QuietHeron2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 new post' })).toBeOnTheScreen();
  expect(app.server.identityCount).toBe(2);
});

test('airplane mode shows the cached feed and a disabled composer', async () => {
  await relaunchCommunity(await renderCommunity(), {
    controls: { offline: 'true' },
    now: '2027-03-01T08:00',
  });
  expect(screen.getByText('Post 2')).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(getComposerButton()).toBeDisabled();
  expect(screen.getAllByRole('checkbox', { name: 'Heart, 0' })[0]).toBeDisabled();
});

test('a thread that was read keeps its replies after an offline restart', async () => {
  const server = createServerWithPosts(1);
  server.addPost({ replyTo: 'post-1', body: 'A kind reply' });
  const path = '/thread/post-1';
  await relaunchCommunity(await renderCommunity({ server, path }), {
    path,
    controls: { offline: 'true' },
  });
  expect(screen.getByText('A kind reply')).toBeOnTheScreen();
});

test('a pull while offline does not move the feed on reconnection', async () => {
  const { server } = await relaunchCommunity(await renderCommunity(), {
    controls: { offline: 'true' },
  });
  act(() => void getListProps().onRefresh());
  server.addPost();
  act(() => onlineManager.setOnline(true));
  await flushRequests();
  expect(screen.getByRole('button', { name: '1 new post' })).toBeOnTheScreen();
});

test('an unreachable server has its own message, and the cache outlasts it', async () => {
  const firstLaunch = await renderCommunity();
  firstLaunch.server.isReachable = false;
  const secondLaunch = await relaunchCommunity(firstLaunch);
  await advanceTime(5000);
  expect(screen.getByText('Community is not responding')).toBeOnTheScreen();
  await relaunchCommunity(secondLaunch);
  expect(listBodies()).toEqual(['Post 2', 'Post 1']);
});

test('Try again loads a feed that failed', async () => {
  const server = createServerWithPosts(1);
  server.isReachable = false;
  await renderCommunity({ server });
  await advanceTime(5000);
  server.isReachable = true;
  await pressAndFlush('Try again');
  expect(screen.getByText('Post 1')).toBeOnTheScreen();
});

test('a failed feed is refetched while the socket stays open', async () => {
  const server = createServerWithPosts(1);
  for (let index = 0; index < 9; index += 1)
    server.refuseNext('GET /posts', 500, { code: 'server_error' });
  await renderCommunity({ server });
  await advanceTime(10_000);
  expect(screen.getByText('Community is not responding')).toBeOnTheScreen();
  server.interceptors = [];
  await advanceTime(30_000);
  await flushRequests();
  expect(screen.getByText('Post 1')).toBeOnTheScreen();
});

test('an empty feed offers the first post', async () => {
  await renderCommunity({ server: createServerWithPosts(0) });
  expect(screen.getByRole('button', { name: 'Write a post' })).toBeEnabled();
});

test('a live post waits behind the new posts button', async () => {
  const { server } = await renderCommunity();
  server.publishPost();
  await flushRequests();
  expect(listBodies()).toEqual(['Post 2', 'Post 1']);
  await pressAndFlush('1 new post');
  expect(listBodies()).toEqual(['Post 3', 'Post 2', 'Post 1']);
});

test('pull to refresh shows new posts at once', async () => {
  const { server } = await renderCommunity();
  server.addPost();
  act(() => void getListProps().onRefresh());
  await flushRequests();
  expect(listBodies()).toEqual(['Post 3', 'Post 2', 'Post 1']);
});

test('reaching the end loads the next page', async () => {
  await renderCommunity({ server: createServerWithPosts(25) });
  act(() => void getListProps().onEndReached());
  await flushRequests();
  expect(listBodies()).toEqual(Array.from({ length: 25 }, (_, index) => `Post ${25 - index}`));
});

test('the feed is refetched after the socket drops', async () => {
  const { server } = await renderCommunity();
  server.sockets[0].close();
  server.addPost();
  await advanceTime(1500);
  expect(screen.getByRole('button', { name: '1 new post' })).toBeOnTheScreen();
});

test('the socket closes in the background, and the foreground refetches', async () => {
  const { server } = await renderCommunity();
  await setAppState('background');
  expect(server.listOpenSockets()).toHaveLength(0);
  server.addPost();
  await setAppState('active');
  expect(server.listOpenSockets()).toHaveLength(1);
  expect(screen.getByRole('button', { name: '1 new post' })).toBeOnTheScreen();
});

test('the contact address is reachable from the feed', async () => {
  await renderCommunity();
  await pressAndFlush('Community rules');
  expect(screen.getByRole('link', { name: 'moderator@example.com' })).toBeOnTheScreen();
});
