import { transformAsync } from '@babel/core';
import { realpathSync } from 'node:fs';
import path from 'node:path';
import sirv from 'sirv';
import { defineConfig, type Connect, type Plugin } from 'vite';

const project = path.resolve(import.meta.dirname, '../..');

// React Native libraries ship their browser halves as `.web.*` files, and JSX in `.js` files.
const endings = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const extensions = [...endings.map(ending => `.web${ending}`), ...endings];
const moduleTypes = { '.js': 'jsx' } as const;

/** Without Reanimated's Babel plugin, animations freeze and give no error. */
function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.(tsx?|js)$/, exclude: [/node_modules\/(?!@gorhom)/, /\.cache/] },
        code: 'react-native-reanimated',
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          cwd: project,
          configFile: false,
          babelrc: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

/** Serves what phones have as assets. Most tiles of open sea are left out of the pack. */
function mapPack(): Plugin {
  const files = sirv(path.join(project, 'geo/pack/app'), { dev: true, etag: true });
  function serve({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use('/map', (request, response) =>
      files(request, response, () => {
        // A 404 for each of them would fill the console with errors.
        response.writeHead(/\/\d+\/\d+\/\d+\.pbf$/.test(request.url ?? '') ? 204 : 404).end();
      }),
    );
  }
  return { name: 'map-pack', configureServer: serve, configurePreviewServer: serve };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
    'process.env.JEST_WORKER_ID': 'undefined',
  };

  return {
    root: import.meta.dirname,
    cacheDir: path.join(project, '.cache/vite'),
    appType: 'mpa',
    plugins: [worklets(), mapPack()],
    define: {
      ...define,
      'process.env.FJORDVEI_PORT_OFFSET': JSON.stringify(process.env.FJORDVEI_PORT_OFFSET ?? '0'),
    },
    resolve: {
      extensions,
      tsconfigPaths: true,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets()],
        moduleTypes,
        resolve: { extensions },
        transform: { define },
      },
    },
    server: { fs: { allow: [project, realpathSync(path.join(project, 'node_modules'))] } },
    build: {
      outDir: path.join(project, '.cache/browser'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // 'use client' means nothing outside a React server.
      rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
    },
  };
});
