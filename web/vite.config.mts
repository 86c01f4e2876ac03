import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { ECB_FEED, FEED_RELAY } from '../src/services/ecbFeed';
import { commonFont } from './commonFont';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const feed = new URL(process.env.RATES_URL ?? ECB_FEED);

/** Without this, animations stand still in a production build. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: 'useAnimatedStyle',
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

/**
 * Gesture Handler works without Reanimated, and requires all of it when it is
 * there. The app's gestures use none of it.
 */
const plainGestures: Plugin = {
  name: 'plain-gestures',
  load: {
    filter: { id: /react-native-gesture-handler\/.*\/reanimatedWrapper\.js$/ },
    handler: () => 'export let Reanimated, Worklets;',
  },
};

/** As static hosts do. The browser carries the `#…` over the redirect. */
const viewerSlash: Plugin = {
  name: 'viewer-slash',
  configurePreviewServer({ middlewares }) {
    middlewares.use((request, response, next) => {
      if (/^\/r(\?|$)/.test(request.url ?? '')) {
        response
          .writeHead(302, { location: request.url?.replace('/r', '/r/') })
          .end();
      } else {
        next();
      }
    });
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: './',
  appType: 'mpa',
  plugins: [worklets, plainGestures, commonFont, react(), viewerSlash],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  preview: {
    host: '127.0.0.1',
    strictPort: true,
    proxy: {
      [`/${FEED_RELAY}`]: {
        target: feed.origin,
        changeOrigin: true,
        rewrite: () => feed.pathname + feed.search,
        // Cookies of other sites on this computer's loopback are not the ECB's business.
        configure: proxy =>
          proxy.on('proxyReq', request => request.removeHeader('cookie')),
      },
    },
  },
});
