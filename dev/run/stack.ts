import { ensurePack } from '@geo/build/ensurePack';
import {
  checkEmulatorsCanStart,
  startEmulators,
  type EmulatorOptions,
  type Emulators,
} from '../emulator/launcher';
import { requireFreePorts } from '../emulator/prerequisites';
import { adminDb, stackMarker } from '../admin';
import { startFleet } from '../fleet';
import { startJobPoller } from '../functions/poller';
import { startConsoleListener } from '../functions/consoleListener';
import { startMailServer } from '../mail/server';
import { addSampleData } from '../sample';
import { serveApp, type AppMode } from './app';

export interface StackOptions extends Omit<EmulatorOptions, 'only'> {
  app?: AppMode;
  fleet?: boolean;
  onProgress?(step: string): void;
}

export type Stack = Emulators;

const EMULATORS = ['auth', 'firestore', 'functions'] as const;

/** Starts the whole product on this machine: for `npm run dev`, browser tests and benchmarks. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  const { app, fleet, onProgress, ...emulatorOptions } = options;
  await checkEmulatorsCanStart(EMULATORS);
  await requireFreePorts(app ? ['app', 'smtp', 'inbox'] : ['smtp', 'inbox']);

  const running: { stop(): unknown }[] = [];
  async function stop(): Promise<void> {
    for (const part of running.splice(0).reverse()) await part.stop();
  }

  try {
    onProgress?.('Preparing the map, places and routes');
    await ensurePack({ report: onProgress });
    running.push(await startMailServer());

    if (app) onProgress?.('Compiling the app, which takes a few minutes the first time');
    const appStarted = app && serveApp(app, onProgress).then(server => running.push(server));
    // Metro works while the emulators start. Its failure is thrown by the `await` below.
    appStarted?.catch(() => {});

    onProgress?.('Starting the Firebase emulators');
    const emulators = await startEmulators({ ...emulatorOptions, only: EMULATORS });
    running.push(emulators);

    const marker = stackMarker();
    if (!(await marker.get()).exists) {
      onProgress?.('Adding sample data');
      await addSampleData();
      await marker.set({ keepsData: options.dataDir !== undefined });
    }
    running.push({ stop: startJobPoller(adminDb()) });
    // Tests remove and add all the sample data, many times over.
    const changeTypes =
      app === 'live' ? (['added', 'modified', 'removed'] as const) : (['modified'] as const);
    running.push({ stop: startConsoleListener(adminDb(), changeTypes) });

    if (fleet) {
      onProgress?.('Putting the simulated drivers online');
      running.push(await startFleet());
    }
    await appStarted;
    return { ended: emulators.ended, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
