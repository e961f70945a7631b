import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { SetupError } from '../../scripts/command';
import { buildDevFunctions } from '../../scripts/functions/dev';
import { fromRoot } from '../../scripts/root';
import {
  ADMIN_ENV,
  configureCli,
  FUNCTIONS_DIRECTORY,
  portsFor,
  type EmulatorName,
} from './config';
import { PORTS, PROJECT_ID, urlOf } from './ports';
import { requireFreePorts, requireProgram } from './prerequisites';
import { startProxy } from './proxy';

export interface EmulatorOptions {
  only: readonly EmulatorName[];
  /** Accounts and documents are read from this directory at the start, and saved to it at the end. */
  dataDir?: string;
  /** Runs up to four calls at a time, each in its own process. Otherwise they run one at a time. */
  parallel?: boolean;
  /**
   * Runs all functions in one process, which a debugger can attach to. In this mode the emulator
   * occasionally delivers a request to the function that ran before.
   */
  inspect?: boolean;
  /** Rebuilds and reloads the functions when their source changes. */
  watch?: boolean;
  /** Hides the operator's extracts from the functions, so that tests get the same answers anywhere. */
  withoutAreas?: boolean;
  /** For tests that bypass the rules or load their own. The emulator compiles them for each project. */
  withoutRules?: boolean;
  /** Gets the functions' logs and the emulators' warnings. */
  onOutput?(line: string): void;
}

export interface Emulators {
  /** Settles when they have ended, for whatever reason. */
  ended: Promise<unknown>;
  stop(): Promise<void>;
}

const READY_LINE = 'All emulators ready';
/** The functions' own logs start with `>`, and the emulators' warnings with `⚠`. */
const NOTEWORTHY_LINE = /^(>|⚠|Error)/;
const ROUTINE_LINE =
  /verification passed|Debugger|inspector|drop support for Java|"node" version|signal: SIGINT/;

export async function checkEmulatorsCanStart(only: readonly EmulatorName[]): Promise<void> {
  requireProgram('firebase', 'Install it with `npm install -g firebase-tools@14`.');
  requireProgram('java', 'Install Java 17 or later, which the Firestore emulator runs on.');
  await requireFreePorts(portsFor(only));
}

/** Starts the emulators and points this process's firebase-admin at them. They end when it does. */
export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  await checkEmulatorsCanStart(options.only);

  // The emulators accept writes while they export, and lose them. So when the data is kept, clients
  // connect through proxies in this process, which close before the export starts.
  const isProxied = options.dataDir !== undefined;
  const workDir = mkdtempSync(path.join(tmpdir(), 'fjordvei-'));
  const stopWatching = await buildFunctions(workDir, options);
  const supervisor = fork(
    fromRoot('dev/emulator/supervisor.cjs'),
    [workDir, ...startArguments(options)],
    {
      env: {
        ...configureCli(workDir, { isProxied, withoutRules: options.withoutRules }),
        FUNCTIONS_EMULATOR_PARALLEL: options.parallel ? '4' : '1',
      },
      execArgv: [],
      detached: true,
      stdio: ['ignore', 'pipe', 'ignore', 'ipc'],
    },
  );
  const ended = once(supervisor, 'exit').finally(stopWatching);

  await untilReady(supervisor.stdout!, options.onOutput);
  supervisor.send({
    processIds: await emulatorProcessIds(),
    saveArguments: saveArguments(options),
  });
  const stopProxies = isProxied ? await startProxies(options.only) : undefined;
  Object.assign(process.env, ADMIN_ENV);
  return {
    ended,
    async stop() {
      stopProxies?.();
      if (supervisor.connected) supervisor.disconnect();
      await ended;
    },
  };
}

async function startProxies(names: readonly EmulatorName[]): Promise<() => void> {
  const stops = await Promise.all(
    names.map(name => startProxy(PORTS[name], PORTS[`${name}Internal`])),
  );
  return () => stops.forEach(stop => stop());
}

async function buildFunctions(
  workDir: string,
  { only, watch, withoutAreas }: EmulatorOptions,
): Promise<(() => Promise<void>) | undefined> {
  if (!only.includes('functions')) return undefined;
  try {
    return await buildDevFunctions(path.join(workDir, FUNCTIONS_DIRECTORY), {
      watch,
      withoutAreas,
    });
  } catch (error) {
    rmSync(workDir, { recursive: true });
    throw error;
  }
}

function startArguments({ only, dataDir, inspect }: EmulatorOptions): string[] {
  const args = ['emulators:start', '--project', PROJECT_ID, '--only', only.join(',')];
  if (inspect) args.push('--inspect-functions', String(PORTS.inspector));
  if (dataDir && existsSync(path.join(dataDir, 'firebase-export-metadata.json'))) {
    args.push('--import', dataDir);
  }
  return args;
}

function saveArguments({ dataDir }: EmulatorOptions): string[] | undefined {
  return dataDir ? ['emulators:export', dataDir, '--project', PROJECT_ID, '--force'] : undefined;
}

function untilReady(
  output: NodeJS.ReadableStream,
  onOutput: EmulatorOptions['onOutput'],
): Promise<void> {
  return new Promise((resolve, reject) => {
    const startUp: string[] = [];
    let ready = false;
    createInterface({ input: output })
      .on('line', coloured => {
        const line = stripVTControlCharacters(coloured);
        if (ready) {
          if (NOTEWORTHY_LINE.test(line) && !ROUTINE_LINE.test(line)) onOutput?.(line);
          return;
        }
        startUp.push(line);
        ready = line.includes(READY_LINE);
        if (ready) resolve();
      })
      .on('close', () => {
        const cause = startUp.find(line => line.startsWith('Error:')) ?? startUp.join('\n');
        reject(new SetupError(`The Firebase emulators did not start. ${cause}`));
      });
  });
}

async function emulatorProcessIds(): Promise<number[]> {
  const response = await fetch(`${urlOf('hub')}/emulators`);
  const running = (await response.json()) as Record<string, { pid?: number }>;
  return Object.values(running).flatMap(({ pid }) => (pid ? [pid] : []));
}
