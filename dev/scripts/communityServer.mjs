import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const DEV_SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv', 'bin', 'python');
const POSTGRESQL_URL = process.env.DATABASE_URL || 'postgres:///postgres';
const INVALID_URL_MESSAGE =
  'DATABASE_URL must have the form postgres://user:password@host:5432/name, or be unset.';
const MISSING_PACKAGES_MESSAGE =
  "The server's Python packages are missing. Install them with: poetry -C server install";

/** DATABASE_URL selects the PostgreSQL server; `database` replaces its database name. */
function buildEnvironment({ port, database }) {
  const databaseUrl = new URL(POSTGRESQL_URL);
  databaseUrl.pathname = `/${database}`;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    PUBLIC_URL: `http://localhost:${port}`,
    DJANGO_SETTINGS_MODULE: 'dev_settings',
    PYTHONPATH: [SERVER_DIRECTORY, DEV_SERVER_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    // Without cached bytecode, every start compiles Django and its dependencies again.
    PYTHONDONTWRITEBYTECODE: '',
  };
}

/** Resolves with the exit code once the process has ended. Aborting `signal` sends it SIGTERM. */
export async function runProcess(command, args, { signal, ...options }) {
  if (signal.aborted) return 1;
  const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], ...options });
  signal.addEventListener('abort', () => child.kill('SIGTERM'));
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}

/** Returns a controller that aborts on Ctrl-C, SIGTERM or a closed terminal. */
export function createShutdownController() {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller;
}

function isPostgresqlUrl(url) {
  return URL.canParse(url) && ['postgres:', 'postgresql:'].includes(new URL(url).protocol);
}

async function hasServerPackages(signal) {
  if (!existsSync(PYTHON)) return false;
  const args = ['-c', 'import corsheaders, django, psycopg, uvicorn'];
  return (await runProcess(PYTHON, args, { signal, stdio: 'ignore' })) === 0;
}

/** Creates, migrates and seeds the database. On failure, prints what to do and returns false. */
export async function prepareServer({ shouldReset = false, shouldSeed = true, signal, ...target }) {
  if (!isPostgresqlUrl(POSTGRESQL_URL)) {
    console.error(INVALID_URL_MESSAGE);
    return false;
  }
  if (!(await hasServerPackages(signal))) {
    if (!signal.aborted) console.error(MISSING_PACKAGES_MESSAGE);
    return false;
  }
  const args = [path.join(DEV_SERVER_DIRECTORY, 'prepare_database.py')];
  if (shouldReset) args.push('--reset');
  if (!shouldSeed) args.push('--no-seed');
  return (await runProcess(PYTHON, args, { signal, env: buildEnvironment(target) })) === 0;
}

/** Serves until `signal` aborts, and resolves with the server's exit code. */
export function runServer({ host, signal, ...target }) {
  const args = [
    ...['-m', 'uvicorn', 'config.asgi:application'],
    ...['--host', host, '--port', String(target.port)],
    ...['--lifespan', 'off', '--log-level', 'warning', '--timeout-graceful-shutdown', '2'],
  ];
  const origin = `http://localhost:${target.port}`;
  console.log(`Community server: ${origin} (moderation queue: ${origin}/admin/)`);
  return runProcess(PYTHON, args, { signal, env: buildEnvironment(target) });
}
