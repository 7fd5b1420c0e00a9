// Serves a production build of the preview on a free loopback port.

import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const CONFIG_PATH = path.join(__dirname, '../../dev/vite.config.mts');

export interface PreviewServer {
  baseURL: string;
  close(): Promise<void>;
}

export async function servePreviewBuild(): Promise<PreviewServer> {
  // Vite is an ES module, and this file is compiled to CommonJS.
  const { build, preview } = await import('vite');
  const outDir = fs.mkdtempSync(path.join(os.tmpdir(), 'pegwise-preview-'));
  const config = {
    configFile: CONFIG_PATH,
    logLevel: 'error' as const,
    build: { outDir },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);
  return {
    baseURL: server.resolvedUrls?.local[0] ?? '',
    async close() {
      await server.close();
      fs.rmSync(outDir, { recursive: true });
    },
  };
}
