import { fromRoot } from '../../scripts/root';
import { HOST, PORTS } from '../emulator/ports';

/** `live` reloads on each edit. `built` is the optimised build, which loads faster. */
export type AppMode = 'live' | 'built';

export const APP_URL = `http://localhost:${PORTS.app}`;

export async function serveApp(mode: AppMode): Promise<{ stop(): Promise<void> }> {
  const { build, createServer, preview } = await import('vite');
  const address = { host: HOST, port: PORTS.app, strictPort: true };
  const config = {
    configFile: fromRoot('dev/browser/vite.config.mts'),
    logLevel: 'error' as const,
    clearScreen: false,
    server: address,
    preview: address,
    // The build holds the emulators' ports, so each set of ports has its own.
    build: { outDir: fromRoot(`.cache/browser-${PORTS.app}`) },
  };
  const server =
    mode === 'live'
      ? await createServer(config).then(created => created.listen())
      : await build(config).then(() => preview(config));
  return { stop: () => server.close() };
}
