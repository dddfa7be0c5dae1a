import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig(({ mode }) => {
  const isDemo = mode === 'demo';
  const twins = [...(isDemo ? ['.demo.ts'] : []), '.web.tsx', '.web.ts', '.web.js'];

  return {
    base: '/app/',
    define: { __DEV__: 'false', global: 'globalThis' },
    resolve: {
      alias: [
        { find: /^react-native$/, replacement: here('reactNative.js') },
        { find: /^App\//, replacement: here('../App/') },
      ],
      extensions: [...twins, '.tsx', '.ts', '.mjs', '.js', '.json'],
    },
    build: {
      outDir: isDemo ? 'dist-demo' : 'dist',
      // The server's content security policy allows no data: fonts.
      assetsInlineLimit: 0,
      reportCompressedSize: false,
      rolldownOptions: {
        // React Native libraries ship JSX in .js files.
        moduleTypes: { '.js': 'jsx' },
        checks: { moduleLevelDirective: false },
      },
    },
  };
});
