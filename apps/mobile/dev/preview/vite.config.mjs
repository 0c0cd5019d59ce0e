import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import process from 'node:process';
import { fileURLToPath, URL } from 'node:url';
import { defineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' };

/** Reanimated reads the closures that this Babel plugin records. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\/apps\/mobile\/src\/.*\.tsx?$/, code: 'react-native-reanimated' },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: fileURLToPath(new URL('../../node_modules/.vite', import.meta.url)),
  plugins: [workletsPlugin, react()],
  define: { global: 'globalThis', __DEV__: 'true', 'process.env': '{}' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: { minify: false, rolldownOptions: { moduleTypes } },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PREVIEW_PORT ?? 5173),
    strictPort: true,
    proxy: {
      '/api': {
        target: process.env.SERVER_URL ?? 'http://127.0.0.1:3000',
        rewrite: (path) => path.slice('/api'.length),
      },
    },
  },
});
