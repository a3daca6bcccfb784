import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the preview and serves it on a free port, unless PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'homerounds-preview-'));
  await build({ logLevel: 'error', build: { outDir } });
  const server = await preview({ build: { outDir }, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];

  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
