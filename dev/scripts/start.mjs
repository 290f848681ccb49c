// `npm run dev`: runs the development server and Expo together. Arguments go to Expo.
import { createRequire } from 'node:module';

import {
  ROOT_DIRECTORY,
  createShutdownController,
  prepareServer,
  runProcess,
  runServer,
} from './communityServer.mjs';

const shutdown = createShutdownController();
const { signal } = shutdown;
const serverOptions = { host: '0.0.0.0', port: 8000, database: 'evenkeel_dev', signal };

function warnServerIsDown() {
  if (!signal.aborted) console.error('The app runs without Community until the server is fixed.\n');
}

// What `npx expo` runs. Without npx in between, SIGTERM reaches Expo itself.
function runExpo() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = [expoCli, 'start', 'dev', ...process.argv.slice(2)];
  return runProcess(process.execPath, args, { cwd: ROOT_DIRECTORY, stdio: 'inherit', signal });
}

const isPrepared = await prepareServer(serverOptions);
const serverExit = (isPrepared ? runServer(serverOptions) : Promise.resolve()).then(
  warnServerIsDown,
);

try {
  const exitCode = await runExpo();
  process.exitCode = signal.aborted ? 0 : exitCode;
} finally {
  // Interactive Expo reads Ctrl-C as a key press, so its exit is what stops the server.
  shutdown.abort();
  await serverExit;
}
