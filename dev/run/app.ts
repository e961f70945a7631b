import { once } from 'node:events';
import { createServer, get, type IncomingMessage, type Server } from 'node:http';
import connect from 'connect';
import sirv from 'sirv';
import { SetupError } from '../../scripts/command';
import { fromRoot } from '../../scripts/root';
import { HOST, PORTS, urlOf } from '../emulator/ports';
import { BROWSER_ENTRY, loadBrowserConfig, type ProgressListener } from './metro';
import { getReleaseBundle } from './releaseBundle';

/** `live` is Metro's dev server, which reloads the page on each edit. `built` is a release build. */
export type AppMode = 'live' | 'built';

export const APP_URL = `http://localhost:${PORTS.app}`;

const BUNDLE_PATH = `/${BROWSER_ENTRY}.bundle`;
const TILE_PATH = /\/\d+\/\d+\/\d+\.pbf$/;

/** What Metro does not bundle: the page, and what phones have as native assets. */
const STATIC_DIRECTORIES = [
  ['/', 'dev/browser/public'],
  ['/fonts', 'src/assets/fonts'],
  ['/fonts', 'node_modules/@react-native-vector-icons/ionicons/fonts'],
  ['/sounds', 'src/assets/sounds'],
  ['/maplibre', 'node_modules/maplibre-gl/dist'],
  ['/map', 'geo/pack/app'],
] as const;

/** Serves the browser preview. Resolves once its bundle is compiled. */
export async function serveApp(
  mode: AppMode,
  onProgress?: ProgressListener,
): Promise<{ stop(): Promise<void> }> {
  const app = createPageMiddleware(mode);
  const server = createServer(app);
  let stopMetro: (() => unknown) | undefined;
  if (mode === 'live') stopMetro = await attachMetro(app, server, onProgress);
  else app.use(BUNDLE_PATH, serveScript(await getReleaseBundle(onProgress)));

  async function stop(): Promise<void> {
    server.close();
    server.closeAllConnections();
    await stopMetro?.();
  }

  await once(server.listen(PORTS.app, HOST), 'listening');
  if (!(await isBundleServed())) {
    await stop();
    throw new SetupError('The app did not compile. Fix the error above, and run it again.');
  }
  return { stop };
}

function createPageMiddleware(mode: AppMode): connect.Server {
  const app = connect();
  for (const [route, directory] of STATIC_DIRECTORIES) {
    app.use(route, sirv(fromRoot(directory), { dev: true, etag: true }));
  }
  // The pack omits most tiles of open sea. A 404 for each would fill the console with errors.
  app.use('/map', (request, response) => {
    response.writeHead(TILE_PATH.test(request.url ?? '') ? 204 : 404).end();
  });
  app.use('/environment.js', serveScript(createEnvironmentScript(mode)));
  return app;
}

/** Metro does not inline `process.env`, so one bundle serves every set of ports. */
function createEnvironmentScript(mode: AppMode): string {
  const env = { FJORDVEI_PORT_OFFSET: process.env.FJORDVEI_PORT_OFFSET };
  const script = `window.process = ${JSON.stringify({ env })};`;
  return mode === 'live' ? `import '/liveReload.js';\n${script}` : script;
}

function serveScript(code: string): connect.SimpleHandleFunction {
  const body = Buffer.from(code);
  return (_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/javascript; charset=utf-8' }).end(body);
  };
}

async function attachMetro(
  app: connect.Server,
  server: Server,
  onProgress?: ProgressListener,
): Promise<() => unknown> {
  const { createConnectMiddleware } = await import('metro');
  const metro = await createConnectMiddleware(await loadBrowserConfig(onProgress), { watch: true });
  app.use(metro.middleware as connect.NextHandleFunction);
  metro.attachHmrServer(server);
  return metro.end;
}

/** Uses `http.get`, because `fetch` times out after 5 minutes and a cold compile can take longer. */
async function isBundleServed(): Promise<boolean> {
  const request = get(`${urlOf('app')}${BUNDLE_PATH}?platform=web`);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  response.resume();
  return response.statusCode === 200;
}
