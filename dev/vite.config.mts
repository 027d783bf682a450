import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';
import svgr from 'vite-plugin-svgr';

const resolvePath = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

// Libraries ship their browser implementations as `.web` files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const define = { __DEV__: 'true', global: 'globalThis' };

/** Runs the worklets Babel plugin, as Metro does, over the app's and the libraries' code that uses Reanimated. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  async transform(code, id) {
    const isSource = /\.[jt]sx?$/.test(id) && !id.includes('/.vite/');
    if (!isSource || !/['"]worklet['"]|react-native-(reanimated|worklets)/.test(code)) return null;
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      compact: false,
      sourceMaps: true,
      parserOpts: { plugins: /\.tsx?$/.test(id) ? ['jsx', 'typescript'] : ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result?.code ?? code, map: result?.map };
  },
};

export default defineConfig({
  root: resolvePath('.'),
  plugins: [svgr({ include: '**/*.svg' }), workletsPlugin],
  define,
  resolve: { extensions, alias: { 'react-native': 'react-native-web', '@': resolvePath('../src') } },
  optimizeDeps: {
    include: ['react/jsx-runtime', 'react-native-svg'],
    rolldownOptions: {
      resolve: { extensions },
      plugins: [workletsPlugin],
      transform: { define },
      moduleTypes: { '.js': 'jsx' },
    },
  },
});
