import { mkdtemp } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';

const configFile = join(import.meta.dirname, '../../apps/mobile/dev/preview/vite.config.mjs');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Returns a temporary directory. Scenes use a build, so that an edit cannot reload one. */
export async function buildPreview(): Promise<string> {
  const outDir = await mkdtemp(join(tmpdir(), 'worthrobe-preview-'));
  await build({ configFile, logLevel: 'error', build: { outDir } });
  return outDir;
}

/** Serves `buildDirectory` on a free port, and proxies its API requests to `serverUrl`. */
export async function startPreviewServer(
  buildDirectory: string,
  serverUrl: string,
): Promise<PreviewServer> {
  const server = await preview({
    configFile,
    logLevel: 'error',
    build: { outDir: buildDirectory },
    server: { proxy: { '/api': { target: serverUrl } } },
    preview: { port: 0 },
  });
  return { url: server.resolvedUrls?.local[0] ?? '', stop: () => server.close() };
}
