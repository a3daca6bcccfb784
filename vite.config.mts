import { defineConfig } from 'vite';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
// Libraries ship their browser implementation as `*.web.js`.
const extensions = [
  ...SOURCE_EXTENSIONS.map((extension) => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
// React Native libraries publish JSX in `.js` files and import native-only exports.
const rolldownOptions = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

export default defineConfig(({ mode }) => ({
  root: 'dev',
  cacheDir: '../node_modules/.vite',
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    rolldownOptions: { ...rolldownOptions, resolve: { extensions } },
  },
  build: { outDir: '../dist/preview', emptyOutDir: true, rolldownOptions },
  server: { port: 5173, strictPort: true },
}));
