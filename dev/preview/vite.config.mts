import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig, transformWithEsbuild, type Plugin, type ProxyOptions } from 'vite';
import { rnw } from 'vite-plugin-rnw';

import { getPorts } from '../stack/ports';

const previewDirectory = import.meta.dirname;
const rootDirectory = path.resolve(previewDirectory, '../..');
const ports = getPorts();

// Vite's proxy leaves the browser's request open when the API disconnects during a response.
const propagateDisconnects: ProxyOptions['configure'] = proxy =>
  proxy.on('proxyRes', (apiResponse, _request, response) =>
    apiResponse.on('error', () => response.destroy()),
  );

// The proxy keeps the API on the preview's origin, so the server needs no CORS configuration.
const server = {
  host: '127.0.0.1',
  port: ports.preview,
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${ports.api}`,
      rewrite: (url: string) => url.slice(4),
      configure: propagateDisconnects,
    },
    '/mail/': {
      target: `http://127.0.0.1:${ports.mailHttp}`,
      rewrite: (url: string) => url.slice(5),
    },
  },
};

// NativeWind ships one CommonJS file with JSX. The automatic JSX runtime would add an import to
// it, and Rollup would then treat it as an ES module.
const commonJsJsxPlugin: Plugin = {
  name: 'commonjs-jsx',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('react-native-css-interop/dist/doctor.js')
      ? transformWithEsbuild(code, id, { loader: 'jsx', jsx: 'transform' })
      : null,
};

// In a browser only the app's own worklets need the plugin; skipping packages shortens the build.
function getBabelOptions(id: string) {
  return { plugins: id.includes('/node_modules/') ? [] : ['react-native-worklets/plugin'] };
}

export default defineConfig({
  root: previewDirectory,
  plugins: [commonJsJsxPlugin, rnw({ jsxImportSource: 'nativewind', babel: getBabelOptions })],
  // Vite's default adds `jsnext:main`, a second copy of moment that its locale files do not reach.
  resolve: { mainFields: ['browser', 'module'] },
  css: { postcss: { plugins: [tailwindcss(path.join(rootDirectory, 'tailwind.config.js'))] } },
  define: { USES_FAKE_MODEL: JSON.stringify((process.env.MODEL_NAME ?? 'fake') === 'fake') },
  server,
  preview: server,
  build: {
    outDir: path.join(rootDirectory, '.data/preview'),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rollupOptions: {
      treeshake: false,
      input: ['index.html', 'app.html'].map(name => path.join(previewDirectory, name)),
    },
  },
});
