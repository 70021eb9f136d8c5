import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';

const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const JSX_MODULES =
  /\/(dev|src|node_modules\/react-native-(?!web\/)[^/]+)\/(?!.*node_modules).*\.js$/;
const apiUrl = process.env.SHILA_API_URL ?? 'http://127.0.0.1:8080';
const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// React Native code keeps JSX in .js files, which Vite does not expect.
const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: JSX_MODULES },
    handler: (code, id) =>
      transformWithOxc(code, id, {
        lang: 'jsx',
        jsx: { runtime: 'automatic' },
      }),
  },
};

// Proxying everything but the preview's own files spares the API a CORS policy.
const proxy = {
  '/socket.io/': { target: apiUrl, ws: true },
  '^/(?!@|assets/|device/|preview/|logins\\.json)': {
    target: apiUrl,
    bypass: request =>
      request.url === '/' || request.headers.accept?.includes('text/html')
        ? '/index.html'
        : undefined,
  },
};

export default defineConfig({
  root: resolvePath('.'),
  cacheDir: resolvePath('../.cache/vite'),
  clearScreen: false,
  logLevel: 'warn',
  plugins: [jsxInJsPlugin],
  define: {
    __DEV__: true,
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
  },
  resolve: {
    alias: [
      {
        find: /^react-native$/,
        replacement: resolvePath('preview/reactNative.js'),
      },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
    },
  },
  build: { chunkSizeWarningLimit: Infinity, emptyOutDir: true, minify: false },
  server: { host: '127.0.0.1', strictPort: true, proxy },
});
