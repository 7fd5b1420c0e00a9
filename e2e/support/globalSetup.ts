// Serves the production build at PREVIEW_BUILD_URL for the whole test run.

import { servePreviewBuild } from './servePreviewBuild';

export default async function startBuildServer(): Promise<() => Promise<void>> {
  const server = await servePreviewBuild();
  process.env.PREVIEW_BUILD_URL = server.baseURL;
  return server.close;
}
