// Runs only the development server, on loopback.
import { parseArgs } from 'node:util';

import { createShutdownController, prepareServer, runServer } from './communityServer.mjs';

const USAGE = 'Usage: node dev/scripts/server.mjs --port N --database NAME [--reset] [--no-seed]';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      port: { type: 'string' },
      database: { type: 'string' },
      reset: { type: 'boolean' },
      'no-seed': { type: 'boolean' },
    },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error('--port must be an integer from 1 to 65535.');
  }
  if (!/^[\w-]{1,63}$/.test(values.database ?? '')) {
    throw new Error('--database must be 1 to 63 letters, digits, hyphens or underscores.');
  }
  return {
    port,
    database: values.database,
    shouldReset: values.reset,
    shouldSeed: !values['no-seed'],
  };
}

let options;
try {
  options = parseOptions();
} catch (error) {
  console.error(`${error.message}\n${USAGE}`);
  process.exit(2);
}

const { signal } = createShutdownController();
const isPrepared = await prepareServer({ ...options, signal });
const exitCode = isPrepared ? await runServer({ ...options, host: '127.0.0.1', signal }) : 1;
process.exitCode = signal.aborted ? 0 : exitCode;
