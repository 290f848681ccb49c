import which from 'which';

const installedPath = ['chromium-headless-shell', 'chromium']
  .map((name) => which.sync(name, { nothrow: true }))
  .find((path) => path !== null);

/** Uses CHROMIUM_PATH, else Chromium on PATH, else the browser that Playwright installed. */
export const chromiumLaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? installedPath,
  args: ['--disable-quic', '--disable-gpu'],
};
