import { screen } from '@testing-library/react-native';

import { createServerWithPosts, OWN_HANDLE } from '@/__tests__/lib/core/community/fakeServer';
import { advanceTime } from '@/__tests__/support/renderApp';

import {
  choosePostOption,
  flushRequests,
  pressAndFlush,
  relaunchCommunity,
  renderCommunity,
  submitPost,
} from './renderCommunity';

const ADD_HEART = 'PUT /posts/post-1/reactions/heart';
const MUTED_HANDLE = 'LoudCrow13';

const pressHeart = () => pressAndFlush(/^Heart/, 'checkbox');
const getHeart = (count) => screen.getByRole('checkbox', { name: `Heart, ${count}` });

/** The feed has `mutedCount` posts by the muted handle above one other post. */
async function renderAndMute(mutedCount) {
  const server = createServerWithPosts(1);
  for (let index = 0; index < mutedCount; index += 1) server.addPost({ handle: MUTED_HANDLE });
  const app = await renderCommunity({ server });
  await choosePostOption(MUTED_HANDLE, `Mute ${MUTED_HANDLE}`);
  return app;
}

describe('reactions', () => {
  let server;
  beforeEach(async () => {
    ({ server } = await renderCommunity({ server: createServerWithPosts(1) }));
  });

  test('show before the response, and count once when the live event comes first', async () => {
    server.delayNext(ADD_HEART);
    await pressHeart();
    expect(getHeart(1)).toBeChecked();
  });

  test.each([
    [3, ['heart']],
    [4, []],
  ])('end in the last state after %i rapid taps', async (tapCount, expectedReactions) => {
    const releaseResponse = server.delayNext(ADD_HEART);
    for (let index = 0; index < tapCount; index += 1) await pressHeart();
    releaseResponse();
    await flushRequests();
    expect(server.posts[0].myReactions).toEqual(expectedReactions);
    expect(getHeart(expectedReactions.length)).toBeOnTheScreen();
  });

  test('roll back on failure', async () => {
    server.refuseNext(ADD_HEART, 500, { code: 'server_error' });
    await pressHeart();
    expect(getHeart(0)).not.toBeChecked();
    expect(screen.getByText(/not responding/)).toBeOnTheScreen();
  });
});

describe('a muted handle', () => {
  test('leaves the feed and stays out after an offline restart', async () => {
    await relaunchCommunity(await renderAndMute(1), { controls: { offline: 'true' } });
    expect(screen.getByText('Post 1')).toBeOnTheScreen();
    expect(screen.queryByText(MUTED_HANDLE)).toBeNull();
  });

  test('stays muted after a 401 replaces the identity', async () => {
    const app = await renderAndMute(1);
    app.server.validTokens.clear();
    app.server.mutedHandles = [];
    await relaunchCommunity(app);
    await advanceTime(5000);
    expect(screen.getByText('You post as QuietHeron2')).toBeOnTheScreen();
    expect(screen.queryByText(MUTED_HANDLE)).toBeNull();
  });

  test('is hidden while the server is unreachable', async () => {
    const { server } = await renderCommunity();
    server.isReachable = false;
    await choosePostOption('CalmWren88', 'Mute CalmWren88');
    expect(screen.queryByText('Post 1')).toBeNull();
  });

  test('is restored from the server after a reinstallation', async () => {
    const { server, secretStorage, unmount } = await renderAndMute(1);
    unmount();
    await renderCommunity({ server, secretStorage, path: '/muted' });
    expect(screen.getByText(MUTED_HANDLE)).toBeOnTheScreen();
  });

  test('is ignored in live events', async () => {
    const { server } = await renderAndMute(1);
    server.publishPost({ handle: MUTED_HANDLE });
    server.publishPost();
    await flushRequests();
    await pressAndFlush('1 new post');
    expect(screen.queryByText(MUTED_HANDLE)).toBeNull();
  });

  test('is hidden in threads', async () => {
    const { server } = await renderAndMute(1);
    server.addPost({ replyTo: 'post-1', handle: MUTED_HANDLE });
    server.addPost({ replyTo: 'post-1', body: 'A kind reply' });
    await pressAndFlush('Reply');
    expect(screen.getByText('A kind reply')).toBeOnTheScreen();
    expect(screen.queryByText(MUTED_HANDLE)).toBeNull();
  });

  test('that fills whole pages does not leave a blank feed', async () => {
    await renderAndMute(45);
    await flushRequests();
    expect(screen.getByText('Post 1')).toBeOnTheScreen();
  });

  test('that fills five pages stops the loading and offers older posts', async () => {
    await renderAndMute(110);
    await flushRequests();
    expect(screen.getByText('Nothing to show here')).toBeOnTheScreen();
    await pressAndFlush('Load older posts');
    expect(screen.getByText('Post 1')).toBeOnTheScreen();
  });

  test('can be unmuted from the muted list', async () => {
    const { server } = await relaunchCommunity(await renderAndMute(1), { path: '/muted' });
    await pressAndFlush('Unmute');
    expect(server.mutedHandles).toEqual([]);
    expect(screen.getByText('Nobody is muted')).toBeOnTheScreen();
  });
});

test('a reported post is hidden from the reporter', async () => {
  const app = await renderCommunity();
  await choosePostOption('CalmWren88', 'Report post');
  await pressAndFlush('Report');
  await relaunchCommunity(app);
  expect(screen.getAllByText(/^Post \d/)).toHaveLength(1);
});

test('a refused report says why and keeps the post', async () => {
  const { server } = await renderCommunity();
  server.refuseNext('POST /posts/post-1/report', 429, { code: 'report_rate_limited' });
  await choosePostOption('CalmWren88', 'Report post');
  await pressAndFlush('Report');
  expect(screen.getByText(/daily limit of reports/)).toBeOnTheScreen();
  expect(screen.getByText('Post 1')).toBeOnTheScreen();
});

test('the user can delete their own post', async () => {
  const { server } = await renderCommunity();
  await submitPost('Second thoughts');
  await choosePostOption(OWN_HANDLE, 'Delete post');
  await pressAndFlush('Delete');
  expect(server.listRequests(`DELETE /posts/${server.posts[0].id}`)).toHaveLength(1);
  expect(screen.queryByText('Second thoughts')).toBeNull();
});

test('an open thread says when its post is hidden', async () => {
  const { server } = await renderCommunity({ path: '/thread/post-1' });
  server.sendEvent({
    type: 'post.hidden',
    postId: 'post-1',
    replyTo: null,
    parentReplyCount: null,
  });
  await flushRequests();
  expect(screen.getByText('This post is not available')).toBeOnTheScreen();
});

test('a link to an unknown post says that it is not available', async () => {
  await renderCommunity({ path: '/thread/unknown' });
  expect(screen.getByText('This post is not available')).toBeOnTheScreen();
});
