import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect, test as previewTest, getButton } from './fixtures';

const SERVER_START_TIMEOUT_MS = 120_000;

/** The browser logs each refused request and dropped socket. */
export const NETWORK_ERROR_PATTERN = /Failed to load resource|WebSocket connection/;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** The real community server as a child process, with its own port and database. */
class ServerProcess {
  constructor(port, database) {
    this.url = `http://127.0.0.1:${port}`;
    this.args = ['dev/scripts/server.mjs', '--port', String(port), '--database', database];
  }

  async start(...flags) {
    this.child = spawn(process.execPath, [...this.args, ...flags], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    const isHealthy = () =>
      fetch(`${this.url}/health`).then(
        ({ ok }) => ok,
        () => false,
      );
    await expect.poll(isHealthy, { timeout: SERVER_START_TIMEOUT_MS }).toBe(true);
  }

  async stop() {
    if (this.child.exitCode !== null) return;
    this.child.kill('SIGTERM');
    await once(this.child, 'exit');
  }

  /** Creates another member, who uses the API directly. */
  async createMember() {
    const post = async (path, token, body) => {
      const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
      const response = await fetch(this.url + path, {
        method: 'POST',
        headers,
        body: JSON.stringify(body),
      });
      expect(response.ok, `POST ${path}`).toBe(true);
      return response.status === 204 ? null : response.json();
    };
    const { handle, token } = await post('/community/identity');
    return {
      handle,
      createPost: (body) => post('/posts', token, { body }),
      reportPost: (id) => post(`/posts/${id}/report`, token),
    };
  }
}

export const test = previewTest.extend({
  /** Starts with the sample posts. The tests of one worker share it. */
  server: [
    async ({ browserName }, runTests, { parallelIndex, project }) => {
      const previewPort = new URL(project.use.baseURL).port;
      const database = `evenkeel_e2e_${previewPort}_${browserName}_${parallelIndex}`;
      const server = new ServerProcess(await findFreePort(), database);
      try {
        await server.start('--reset');
        await runTests(server);
      } finally {
        await server.stop();
      }
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /** A second user, in a separate browser context. */
  otherPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

/** Uses the real time, since the server stamps the posts. */
export async function loadCommunity(page, server, { path = '/community', ...controls } = {}) {
  await page.goto(
    `${path}?${new URLSearchParams({ demo: 'empty', apiUrl: server.url, ...controls })}`,
  );
  await page.getByRole('heading', { name: /\w/ }).first().waitFor({ timeout: 60_000 });
}

/** Resolves once the feed and the identity have loaded. */
export async function openCommunity(page, server) {
  await loadCommunity(page, server);
  await expect(getButton(page, 'New post')).toBeEnabled();
  await page.getByRole('article').first().waitFor();
}

export function getPostRow(page, text) {
  return page.getByRole('article').filter({ hasText: text, visible: true });
}

export async function openComposer(page, buttonName = 'New post') {
  await getButton(page, buttonName).click();
  const acceptButton = getButton(page, 'Agree and continue');
  await acceptButton.or(page.getByRole('textbox')).waitFor();
  if (await acceptButton.isVisible()) await acceptButton.click();
}

export async function submitPost(page, text) {
  await openComposer(page);
  await page.getByRole('textbox').fill(text);
  await getButton(page, 'Post').click();
}

export async function publishPost(page, text) {
  await submitPost(page, text);
  await expect(page.getByRole('textbox')).toBeHidden();
}

export async function choosePostOption(page, text, optionName) {
  await getPostRow(page, text)
    .getByRole('button', { name: /^Options/ })
    .click();
  await page.getByTestId('dialog').getByRole('button', { name: optionName }).click();
}

export function waitForStoredFeed(page) {
  return page.waitForFunction(() => localStorage.getItem('community/cache')?.includes('"body"'));
}
