import {
  choosePostOption,
  getPostRow,
  loadCommunity,
  NETWORK_ERROR_PATTERN,
  openCommunity,
  openComposer,
  publishPost,
  submitPost,
  test,
  waitForStoredFeed,
} from '../support/community';
import { expect, getButton } from '../support/fixtures';

// The tests share one server, and one of them restarts it.
test.describe.configure({ mode: 'default', timeout: 240_000 });

test('a post, a reaction and a reply reach the other user live', async ({
  page,
  otherPage,
  server,
}) => {
  const text = 'Walked every evening this week';
  await openCommunity(page, server);
  await openCommunity(otherPage, server);

  await publishPost(page, text);
  await expect(getButton(otherPage, '1 new post')).toBeVisible();
  await expect(getPostRow(otherPage, text)).toBeHidden();
  await getButton(otherPage, '1 new post').click();
  await expect(getPostRow(otherPage, text)).toBeInViewport();

  await getPostRow(otherPage, text).getByRole('checkbox', { name: 'Heart, 0' }).click();
  await expect(
    getPostRow(page, text).getByRole('checkbox', { name: 'Heart, 1' }),
  ).not.toBeChecked();

  await getButton(getPostRow(otherPage, text), 'Reply').click();
  await openComposer(otherPage, 'Write a reply');
  await otherPage.getByRole('textbox').fill('Good going');
  await getButton(otherPage, 'Send reply').click();
  await getButton(getPostRow(page, text), '1 reply').click();
  await expect(getPostRow(page, 'Good going')).toBeVisible();
});

test('the third report hides a post for the other user live', async ({
  page,
  otherPage,
  server,
}) => {
  const text = 'A post that breaks the rules';
  const { id } = await (await server.createMember()).createPost(text);
  await (await server.createMember()).reportPost(id);
  await (await server.createMember()).reportPost(id);
  await openCommunity(page, server);
  await openCommunity(otherPage, server);
  await expect(getPostRow(otherPage, text)).toBeVisible();

  await choosePostOption(page, text, 'Report post');
  await getButton(page, 'Report').click();

  await expect(getPostRow(otherPage, text)).toBeHidden();
});

test('a new post does not move a scrolled feed', async ({ page, server }) => {
  await openCommunity(page, server);
  const row = getPostRow(page, 'Noticed I was bored');
  await row.evaluate((element) => element.scrollIntoView());
  const initialBox = await row.boundingBox();

  await (await server.createMember()).createPost('Arrived while reading');

  await expect(getButton(page, '1 new post')).toBeVisible();
  expect(await row.boundingBox()).toEqual(initialBox);
  await getButton(page, '1 new post').click();
  await expect(getPostRow(page, 'Arrived while reading')).toBeInViewport({ ratio: 1 });
});

test('a muted handle stays hidden until it is unmuted in Me', async ({ page, server }) => {
  const member = await server.createMember();
  await member.createPost('From a noisy member');
  await openCommunity(page, server);
  await choosePostOption(page, 'From a noisy member', `Mute ${member.handle}`);
  await expect(getPostRow(page, member.handle)).toBeHidden();

  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: /Muted/ }).click();
  await getButton(page, 'Unmute').click();
  await expect(page.getByText('Nobody is muted')).toBeVisible();
  await page.goBack();
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(getPostRow(page, member.handle)).toBeVisible();
});

test('offline after a restart, the cached feed is read-only', async ({ page, server }) => {
  await (await server.createMember()).createPost('Readable without a connection');
  await openCommunity(page, server);
  await waitForStoredFeed(page);

  await loadCommunity(page, server, { offline: 'true' });

  await expect(getPostRow(page, 'Readable without a connection')).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();
  await expect(getButton(page, 'New post')).toBeDisabled();
});

test.describe('with failing requests', () => {
  test.use({ expectedConsoleError: NETWORK_ERROR_PATTERN });

  test('the sixth post shows the limit and keeps its text', async ({ page, server }) => {
    await openCommunity(page, server);
    for (const number of [1, 2, 3, 4, 5]) await publishPost(page, `Post number ${number}`);

    await submitPost(page, 'Post number 6');

    await expect(page.getByRole('alert')).toContainText(/5 posts an hour.*again at \d+:\d\d/);
    await expect(page.getByRole('textbox')).toHaveValue('Post number 6');
  });

  test('after a server restart the feed has no duplicates or gaps', async ({ page, server }) => {
    const member = await server.createMember();
    await member.createPost('Restart 1');
    await page.addInitScript(() => {
      const BrowserWebSocket = WebSocket;
      // While the flag is set, the socket asks for a path that the server refuses.
      window.WebSocket = class extends BrowserWebSocket {
        constructor(url) {
          super(window.isSocketBlocked ? url.replace('/events', '/blocked') : url);
        }
      };
    });
    await openCommunity(page, server);
    await member.createPost('Restart 2');
    await getButton(page, '1 new post').click();

    await page.evaluate(() => (window.isSocketBlocked = true));
    await server.stop();
    await server.start();
    await member.createPost('Restart 3');
    await page.evaluate(() => (window.isSocketBlocked = false));
    await getButton(page, '1 new post').waitFor({ timeout: 60_000 });
    await member.createPost('Restart 4');
    await getButton(page, '2 new posts').click();

    const listTexts = async () => (await page.getByText(/^Restart \d$/).allInnerTexts()).sort();
    await expect.poll(listTexts).toEqual(['Restart 1', 'Restart 2', 'Restart 3', 'Restart 4']);
  });
});
