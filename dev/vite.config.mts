// Serves the preview. The only alias is react-native to react-native-web.

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';
import { LIVE_FEED_PROXIES } from './server/liveFeeds.mts';
import { servePreviewData } from './server/servePreviewData.mts';

// These select the libraries' own web files; the app has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.mts',
  '.ts',
  '.tsx',
  '.json',
];

/** Without it a bottom sheet opens, but its backdrop ignores presses. */
const compileWorklets: Plugin = {
  name: 'compile-worklets',
  transform: {
    filter: { id: /@gorhom\/bottom-sheet\/lib\/module\/.*\.js$/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../build/vite-cache',
  envDir: '..',
  plugins: [compileWorklets, react(), servePreviewData()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    entries: ['index.html'],
    rolldownOptions: { plugins: [compileWorklets], resolve: { extensions } },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
  server: { host: '127.0.0.1', proxy: LIVE_FEED_PROXIES },
  preview: { host: '127.0.0.1' },
}));
