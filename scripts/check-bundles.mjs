// Exports the release bundles and fails if one holds a module from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/release';
const PLATFORMS = ['ios', 'android'];
const DEV_MODULE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

function listBundleSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
// Expo ships no Hermes compiler for Linux on Arm.
const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
execFileSync(
  'npx',
  [
    'expo',
    'export',
    ...platformArguments,
    ...bytecodeArguments,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  },
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.some((source) => /^\/?src\/app\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/app/App.tsx`);
  }
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) throw new Error(`The ${platform} bundle holds ${devModules.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
