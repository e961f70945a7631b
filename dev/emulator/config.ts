import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fromRoot } from '../../scripts/root';
import { HOST, PORTS, PROJECT_ID, type PortName } from './ports';

export type EmulatorName = 'auth' | 'firestore' | 'functions';

/** Where the functions' dev build goes, inside the emulators' directory. */
export const FUNCTIONS_DIRECTORY = 'functions';

const PORTS_OF: Record<EmulatorName, PortName[]> = {
  auth: ['auth', 'authInternal'],
  firestore: ['firestore', 'firestoreInternal', 'firestoreWebsocket'],
  functions: ['functions', 'functionsInternal', 'eventarc', 'tasks', 'inspector'],
};

export function portsFor(emulators: readonly EmulatorName[]): PortName[] {
  return [...emulators.flatMap(name => PORTS_OF[name]), 'hub', 'logging'];
}

/** Points firebase-admin at the emulators, and stops it looking for Google's metadata server. */
export const ADMIN_ENV = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};

function writeJson(file: string, value: unknown): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(value));
}

/** Writes the CLI's settings into a private directory, and returns the environment that uses them. */
export function configureCli(
  workDir: string,
  { isProxied, withoutRules }: { isProxied: boolean; withoutRules?: boolean },
): NodeJS.ProcessEnv {
  const at = (name: PortName) => ({ host: HOST, port: PORTS[name] });
  const getAddress = (name: EmulatorName) => at(isProxied ? `${name}Internal` : name);
  writeJson(path.join(workDir, 'firebase.json'), {
    firestore: withoutRules ? {} : { rules: fromRoot('firestore.rules') },
    functions: { source: FUNCTIONS_DIRECTORY },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: PORTS.firestoreWebsocket },
      functions: getAddress('functions'),
      eventarc: at('eventarc'),
      tasks: at('tasks'),
      hub: at('hub'),
      logging: at('logging'),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  writeJson(path.join(workDir, 'configstore', 'firebase-tools.json'), {
    usage: false,
    motd: { fetched: Date.now() },
  });
  return {
    JAVA_TOOL_OPTIONS: '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1',
    ...process.env,
    // Together with the settings above, these keep the CLI from calling anything beyond loopback.
    XDG_CONFIG_HOME: workDir,
    CI: 'true',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    METADATA_SERVER_DETECTION: 'none',
    // The CLI finds its running emulators through a file here, so each set needs its own.
    TMPDIR: workDir,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
