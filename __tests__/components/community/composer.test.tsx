import { screen } from '@testing-library/react-native';

import { pressControl, readCollections, typeText } from '@/__tests__/support/renderApp';

import {
  choosePostOption,
  flushRequests,
  openComposer,
  pressAndFlush,
  relaunchCommunity,
  renderCommunity,
  submitPost,
} from './renderCommunity';

const listSentPosts = (server) => server.listRequests('POST /posts').map(({ body }) => body);
const getSendButton = () => screen.getByRole('button', { name: 'Post' });

test('the rules are accepted once, before the first post', async () => {
  const app = await renderCommunity();
  await pressControl('New post');
  expect(screen.queryByLabelText('Your post')).toBeNull();
  await pressControl('Agree and continue');
  await relaunchCommunity(app);
  await pressControl('New post');
  expect(screen.getByLabelText('Your post')).toBeOnTheScreen();
});

test('an e-mail address is removed from the body before sending', async () => {
  const { server } = await renderCommunity();
  await submitPost('Write to sam@example.com about 78.3 kg');
  expect(listSentPosts(server)).toMatchObject([{ body: 'Write to about 78.3 kg' }]);
  expect(screen.getByText('Posted, with contact details removed')).toBeOnTheScreen();
  expect(screen.getByText('Write to about 78.3 kg')).toBeOnTheScreen();
});

test('the composer names what it will remove', async () => {
  await renderCommunity();
  await openComposer();
  await typeText('Your post', 'Down to 78.3 kg. Call 555/123-4567');
  expect(screen.getByText(/will be removed: 555\/123-4567$/)).toBeOnTheScreen();
});

test('a post of only contact details is not sent', async () => {
  const { server } = await renderCommunity();
  await submitPost('555-123-4567.');
  expect(listSentPosts(server)).toEqual([]);
  expect(screen.getByText(/Nothing is left/)).toBeOnTheScreen();
});

test('the limit is 500 code points', async () => {
  await renderCommunity();
  await openComposer();
  await typeText('Your post', '💪'.repeat(500));
  expect(screen.getByText('500 of 500')).toBeOnTheScreen();
  expect(getSendButton()).toBeEnabled();
  await typeText('Your post', '💪'.repeat(501));
  expect(getSendButton()).toBeDisabled();
});

test.each([
  [429, { code: 'post_rate_limited', retryAfterSeconds: 1710 }, /post again at 7:59 pm/],
  [400, { code: 'link_not_allowed' }, /Links are not allowed/],
  [400, { code: 'blocked_term' }, /wording the rules do not allow/],
  [403, { code: 'identity_banned' }, /read-only/],
  [502, 'Bad gateway', /not responding/],
])('a %i %j says why and keeps the text', async (status, error, expectedMessage) => {
  const { server } = await renderCommunity();
  server.refuseNext('POST /posts', status, error);
  await submitPost('Still here');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Still here');
});

test('a failed draft survives a restart and is sent again with the same id and tag', async () => {
  const app = await renderCommunity();
  app.server.refuseNext('POST /posts', 500, { code: 'server_error' });
  await openComposer();
  await typeText('Your post', 'Still here');
  await pressControl('Win', 'checkbox');
  await pressAndFlush('Post');
  await relaunchCommunity(app);
  await openComposer();
  await pressAndFlush('Post');
  const expectedPost = { id: listSentPosts(app.server)[0].id, body: 'Still here', tag: 'win' };
  expect(listSentPosts(app.server)).toEqual([expectedPost, expectedPost]);
});

test('a sent post leaves no draft', async () => {
  await renderCommunity();
  await submitPost('Sent');
  await openComposer();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('');
});

test('a slow post does not erase a draft that was written meanwhile', async () => {
  const { server } = await renderCommunity();
  const releaseResponse = server.delayNext('POST /posts');
  await submitPost('Slow');
  await pressControl('Close');
  await openComposer();
  await typeText('Your post', 'Next thought');
  await pressControl('Close');
  releaseResponse();
  await flushRequests();
  await openComposer();
  expect(screen.getByLabelText('Your post')).toHaveDisplayValue('Next thought');
});

test('only the first post earns the badge', async () => {
  const { storage } = await renderCommunity();
  const findBadge = async () =>
    (await readCollections(storage)).badges.find(({ id }) => id === 'firstPost');
  await submitPost('First');
  const { earnedAt } = await findBadge();
  await submitPost('Second');
  expect(await findBadge()).toMatchObject({ earnedAt });
});

test('a reply appears in its thread', async () => {
  await renderCommunity({ path: '/thread/post-1' });
  await openComposer('Write a reply');
  await typeText('Your reply', 'Same here');
  await pressAndFlush('Send reply');
  expect(screen.queryByLabelText('Your reply')).toBeNull();
  expect(screen.getByText('Same here')).toBeOnTheScreen();
});

test('requests contain only the allowed fields', async () => {
  const { server } = await renderCommunity({ demo: 'oneMonth' });
  await pressAndFlush('Heart, 0', 'checkbox');
  await choosePostOption('CalmWren88', 'Report post');
  await pressAndFlush('Report');
  await choosePostOption('CalmWren88', 'Mute CalmWren88');
  await submitPost('Hello');

  const requests = server.requests.filter(({ route }) => route !== 'GET /community/mutes');
  const describeRequest = ({ route, query, body }) =>
    [route, ...Object.keys({ ...query, ...body })].join(' ');
  expect(new Set(requests.map(describeRequest))).toEqual(
    new Set([
      'POST /community/identity',
      'GET /posts',
      'POST /posts id body',
      'PUT /posts/post-1/reactions/heart',
      'POST /posts/post-1/report',
      'POST /posts/post-2/mute',
    ]),
  );
  expect(new Set(server.requests.flatMap(({ headers }) => Object.keys(headers)))).toEqual(
    new Set(['authorization', 'content-type']),
  );
});

test('a failed call reaches the crash reporter without the post text or the token', async () => {
  const { server, services } = await renderCommunity();
  server.refuseNext('POST /posts', 500, { code: 'server_error', message: 'My private words' });
  await submitPost('My private words');
  const [[code, error], ...otherCalls] = services.crashReporter.reportError.mock.calls;
  expect([code, error.message, otherCalls]).toEqual(['community.createPost', 'server_error', []]);
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toMatch(
    /private words|token-1/,
  );
});
