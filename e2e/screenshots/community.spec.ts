import {
  choosePostOption,
  getPostRow,
  loadCommunity,
  NETWORK_ERROR_PATTERN,
  openCommunity,
  openComposer,
  publishPost,
  test,
  waitForStoredFeed,
} from '../support/community';
import { getButton } from '../support/fixtures';

const SAMPLE_TEXT = 'Six months since my last injection';
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

test.describe.configure({ mode: 'default', timeout: 240_000 });
test.use({ expectedConsoleError: NETWORK_ERROR_PATTERN });

test('feed, thread and rules', async ({ page, server, capture }) => {
  await openCommunity(page, server);
  await getPostRow(page, SAMPLE_TEXT).getByRole('checkbox', { name: /Heart/ }).click();
  await capture('community-feed');
  await (
    await server.createMember()
  ).createPost('First weigh-in since the holidays. Still yellow.');
  await getButton(page, '1 new post').waitFor();
  await capture('community-new-posts');
  await getButton(getPostRow(page, SAMPLE_TEXT), '3 replies').click();
  await getPostRow(page, 'A bit of both').waitFor();
  await capture('community-thread');
  await openComposer(page, 'Write a reply');
  await capture('community-reply');
  await loadCommunity(page, server, { path: '/community-rules' });
  await capture('community-rules');
});

test('composer', async ({ page, server, capture }) => {
  await openCommunity(page, server);
  await getButton(page, 'New post').click();
  await capture('community-first-post');
  await getButton(page, 'Agree and continue').click();
  await capture('community-composer');
  const input = page.getByRole('textbox');
  await input.fill('The evenings are the hard part for me. '.repeat(14));
  await capture('community-composer-too-long');
  await input.fill('This helped me: https://example.com/plan');
  await getButton(page, 'Post').click();
  await page.getByRole('alert').waitFor();
  await capture('community-composer-filtered');
  await input.fill('Down from 102.5 to 78.3 kg and holding. Write to sam@example.com any time.');
  await page.getByRole('checkbox', { name: 'Win' }).click();
  await capture('community-composer-redaction');
  await getButton(page, 'Post').click();
  await getPostRow(page, 'and holding').waitFor();
  await capture('community-posted');
  for (const number of [2, 3, 4, 5]) await publishPost(page, `Walk ${number} of the week is done.`);
  await openComposer(page);
  await input.fill('One more thought.');
  await getButton(page, 'Post').click();
  await page.getByRole('alert').waitFor();
  await page.getByText('Posted').waitFor({ state: 'hidden' });
  await capture('community-composer-limit');
  await page.context().setOffline(true);
  await capture('community-composer-offline');
});

test('muting', async ({ page, server, capture }) => {
  const member = await server.createMember();
  const post = await member.createPost('Has anyone tried a standing desk?');
  await loadCommunity(page, server, { path: '/muted' });
  await capture('community-muted-empty');
  await loadCommunity(page, server, { path: `/thread/${post.id}` });
  await page.getByText('No replies yet').waitFor();
  await capture('community-thread-empty');
  await choosePostOption(page, post.body, 'Report post');
  await capture('community-report');
  await getButton(page, 'Cancel').click();
  await choosePostOption(page, post.body, /^Mute/);
  await page.getByText('This post is not available').waitFor();
  await capture('community-thread-unavailable');
  await loadCommunity(page, server, { path: '/muted' });
  await getButton(page, 'Unmute').waitFor();
  await capture('community-muted');
  await page.route(`${server.url}/posts`, (route) =>
    route.fulfill({ json: { results: [post], next: null }, headers: CORS_HEADERS }),
  );
  await loadCommunity(page, server);
  await page.getByText('Nothing to show here').waitFor();
  await capture('community-all-muted');
});

test('without a cached feed', async ({ page, server, capture }) => {
  await page.route(`${server.url}/**`, (route) => route.abort());
  await loadCommunity(page, server, { offline: 'true' });
  await capture('community-offline-empty');
  await loadCommunity(page, server, { offline: 'false' });
  await page.getByText('Community is not responding').waitFor();
  await capture('community-unreachable-empty');
  await page.unrouteAll();
  await page.route(`${server.url}/posts`, () => undefined);
  await loadCommunity(page, server);
  await capture('community-loading');
  await page.route(`${server.url}/posts`, (route) =>
    route.fulfill({ json: { results: [], next: null }, headers: CORS_HEADERS }),
  );
  await loadCommunity(page, server);
  await page.getByText('No posts yet').waitFor();
  await capture('community-empty');
});

test('with a cached feed', async ({ page, server, capture }) => {
  await openCommunity(page, server);
  await waitForStoredFeed(page);
  await loadCommunity(page, server, { offline: 'true' });
  await capture('community-offline');
  await page
    .getByRole('button', { name: /^Reply|repl(y|ies)$/ })
    .first()
    .click();
  await capture('community-thread-offline');
  await page.route(`${server.url}/**`, (route) => route.abort());
  await loadCommunity(page, server, { offline: 'false' });
  await page.getByText('Community is not responding').waitFor();
  await capture('community-unreachable');
});
