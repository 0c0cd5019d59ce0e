// Bundles the server, then assembles dist/ in the repository's root: a directory that runs on any
// machine after `npm ci`.
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { build, type Metafile, type Plugin } from 'esbuild';

const SERVER_DIRECTORY = resolve(import.meta.dirname, '..');
const REPOSITORY_DIRECTORY = resolve(SERVER_DIRECTORY, '../..');
const RELEASE_DIRECTORY = join(REPOSITORY_DIRECTORY, 'dist');
/** As deep as src/infrastructure, whose relative path to migrations/ then still holds. */
const BUNDLE_PATH = 'apps/server/dist/bundle';

/** The workspaces' manifests let `npm ci` install the versions in the lock file. */
const RELEASE_PATHS = [
  BUNDLE_PATH,
  '.env.example',
  'package-lock.json',
  'apps/server/migrations',
  'apps/server/package.json',
  'apps/mobile/package.json',
  'packages/contract/package.json',
  'packages/csv/package.json',
  'packages/valuation/package.json',
];

/** Our own packages are TypeScript source and get bundled; all others load from node_modules. */
const externalDependenciesPlugin: Plugin = {
  name: 'external-dependencies',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^[@a-z]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@worthrobe/')
        ? undefined
        : { path, external: true },
    );
  },
};

async function bundleServer(): Promise<Metafile> {
  const sourcePaths = await readdir(join(SERVER_DIRECTORY, 'src'), { recursive: true });
  const entryPaths = [
    'main.ts',
    'cli.ts',
    ...sourcePaths.filter((path) => path.endsWith('.worker.ts')),
  ];
  const { metafile } = await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: entryPaths.map((path) => join(SERVER_DIRECTORY, 'src', path)),
    entryNames: '[name]',
    outdir: BUNDLE_PATH,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    metafile: true,
    plugins: [externalDependenciesPlugin],
  });
  return metafile;
}

function assertSourceOnly({ inputs }: Metafile): void {
  const unexpectedPaths = Object.keys(inputs).filter(
    (path) => !/^(apps\/server|packages\/\w+)\/src\//.test(path),
  );
  if (unexpectedPaths.length > 0) {
    throw new Error(`The bundle has inputs outside src/: ${unexpectedPaths.join(', ')}`);
  }
}

async function assembleRelease(): Promise<void> {
  await mkdir(RELEASE_DIRECTORY);
  for (const path of RELEASE_PATHS) {
    await cp(join(REPOSITORY_DIRECTORY, path), join(RELEASE_DIRECTORY, path), { recursive: true });
  }

  const manifest = JSON.parse(
    await readFile(join(REPOSITORY_DIRECTORY, 'package.json'), 'utf8'),
  ) as {
    scripts: { start: string };
  };
  const { start } = manifest.scripts;
  const scripts = { start, admin: start.replace('main.js', 'cli.js') };
  await writeFile(
    join(RELEASE_DIRECTORY, 'package.json'),
    JSON.stringify({ ...manifest, scripts }, null, 2),
  );
}

await rm(join(REPOSITORY_DIRECTORY, BUNDLE_PATH), { recursive: true, force: true });
await rm(RELEASE_DIRECTORY, { recursive: true, force: true });
assertSourceOnly(await bundleServer());
await assembleRelease();
console.log(
  'Built dist/. In a copy of it, run `npm ci --omit=dev --workspace apps/server`, then `npm start`.',
);
