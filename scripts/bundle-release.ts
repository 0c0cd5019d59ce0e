import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { parseReleaseConfig } from '../apps/mobile/src/native/release-config';

const ROOT_DIRECTORY = resolve(import.meta.dirname, '..');
const APP_DIRECTORY = join(ROOT_DIRECTORY, 'apps/mobile');
const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');
const REACT_NATIVE_CLI_PATH = join(ROOT_DIRECTORY, 'node_modules/react-native/cli.js');
const HERMESC_PATH = join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const REQUIRED_SOURCE = 'apps/mobile/src/App.tsx';
const FORBIDDEN_SOURCE_PATTERN =
  /^(apps|packages)\/[^/]+\/(dev|test)\/|^apps\/server\/|node_modules\/(react-native-web|react-dom)\//;

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function buildBundle(platform: string, bundlePath: string): void {
  const args = [
    ...['bundle', '--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
    // As in a native build, where hermesc does the minifying.
    ...[
      '--minify',
      'false',
      '--bundle-output',
      bundlePath,
      '--sourcemap-output',
      `${bundlePath}.map`,
    ],
  ];
  execFileSync(process.execPath, [REACT_NATIVE_CLI_PATH, ...args], {
    cwd: APP_DIRECTORY,
    stdio: 'inherit',
  });
}

function verifyBundleSources(sourceMapPath: string): number {
  const sources = (readJson(sourceMapPath) as { sources: string[] }).sources.map((source) =>
    relative(ROOT_DIRECTORY, resolve(APP_DIRECTORY, source)),
  );
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`${sourceMapPath} does not list ${REQUIRED_SOURCE}, so it cannot be checked`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists forbidden sources:\n${forbiddenSources.join('\n')}`);
  }
  return sources.length;
}

parseReleaseConfig(readJson(join(APP_DIRECTORY, 'release-config.json')));
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of ['ios', 'android']) {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  const moduleCount = verifyBundleSources(`${bundlePath}.map`);
  execFileSync(HERMESC_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const megabytes = (statSync(bytecodePath).size / 2 ** 20).toFixed(1);
  console.log(`${platform}: ${moduleCount} modules, ${megabytes} MB of Hermes bytecode`);
}
