import which from 'which';

/** Uses CHROMIUM_PATH, else `chromium` on PATH, else the browser that Playwright installed. */
export const chromiumLaunchOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true }) ?? undefined,
  args: ['--disable-quic'],
};
