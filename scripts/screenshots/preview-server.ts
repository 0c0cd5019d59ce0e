import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { build, preview } from 'vite';

const configFile = join(import.meta.dirname, '../../apps/mobile/dev/preview/vite.config.mjs');

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Serves a build on a free port, so that an edit during a run cannot reload a scene. */
export async function startPreviewServer(serverUrl: string): Promise<PreviewServer> {
  process.env.SERVER_URL = serverUrl;
  const outDir = await mkdtemp(join(tmpdir(), 'worthrobe-preview-'));
  const config = {
    configFile,
    logLevel: 'error',
    build: { outDir },
    preview: { port: 0 },
  } as const;
  await build(config);
  const server = await preview(config);
  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async stop() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
