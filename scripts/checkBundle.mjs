// Builds the production iOS bundle and fails if it contains a module from dev/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist/ios';
// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.evenkeel.example',
      EXPO_PUBLIC_CONTACT_EMAIL: 'help@evenkeel.example',
    },
  },
);

const sources = readdirSync(OUTPUT_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.map'))
  .flatMap(
    (fileName) => JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, 'utf8')).sources,
  );
const devSources = sources.filter((source) => source.startsWith('/dev/'));

if (!sources.includes('/index.ts')) throw new Error('The source map does not list /index.ts');
if (devSources.length > 0) throw new Error(`The iOS bundle contains ${devSources.join(', ')}`);
console.log(`The iOS bundle has ${sources.length} modules, none from dev/.`);
