import { screen } from '@testing-library/react-native';

import { createServerWithPosts } from '@/__tests__/lib/core/community/fakeServer';
import { advanceTime, pressControl, renderApp, typeText } from '@/__tests__/support/renderApp';
import { createMemoryStorage } from '@/dev/standIns/memoryStorage';

/** Long enough for chained requests and their renders, and shorter than the first retry delay. */
export async function flushRequests() {
  for (let index = 0; index < 4; index += 1) await advanceTime(20);
}

export async function renderCommunity({
  server = createServerWithPosts(2),
  secretStorage = createMemoryStorage(),
  ...options
} = {}) {
  const services = { communityServer: server, secretStorage };
  const app = await renderApp({ path: '/community', services, ...options });
  await flushRequests();
  return { ...app, server, secretStorage };
}

/** Starts the app again on the storage and keychain of `app`, once the cache is stored. */
export async function relaunchCommunity(app, options = {}) {
  await advanceTime(2000);
  app.unmount();
  const { server, storage, secretStorage } = app;
  return renderCommunity({ server, storage, secretStorage, demo: null, ...options });
}

export async function pressAndFlush(name, role) {
  await pressControl(name, role);
  await flushRequests();
}

export async function openComposer(buttonName = 'New post') {
  await pressControl(buttonName);
  if (screen.queryByText('Before your first post')) await pressControl('Agree and continue');
}

export async function submitPost(text) {
  await openComposer();
  await typeText('Your post', text);
  await pressAndFlush('Post');
}

export async function choosePostOption(handle, optionName) {
  await pressControl(`Options for the post by ${handle}`);
  await pressAndFlush(optionName);
}
