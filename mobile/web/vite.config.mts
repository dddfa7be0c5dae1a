import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

import { slimFonts } from './slimFonts.mts';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig(({ mode }) => {
  const isDemo = mode === 'demo';
  const twins = [...(isDemo ? ['.demo.ts'] : []), '.web.tsx', '.web.ts', '.web.js'];

  return {
    base: '/app/',
    plugins: [
      slimFonts(here('../App')),
      // Keeps the portal's own files, so that it opens with no network. The app saves the data itself.
      VitePWA({
        injectRegister: 'script-defer',
        workbox: {
          globPatterns: ['**/*.{html,js,css,svg,woff2}'],
          skipWaiting: true,
          clientsClaim: true,
          inlineWorkboxRuntime: true,
        },
        manifest: {
          name: 'Beehive Scale',
          short_name: 'Beehive Scale',
          description: 'Weights, daily yield and alerts from your hive scales',
          theme_color: '#F8B132',
          icons: [{ src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' }],
        },
      }),
    ],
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
      chunkSizeWarningLimit: 1500,
      reportCompressedSize: false,
      rolldownOptions: {
        // React Native libraries ship JSX in .js files.
        moduleTypes: { '.js': 'jsx' },
        checks: { moduleLevelDirective: false },
      },
    },
  };
});
