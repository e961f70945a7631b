/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-fjordvei';
export const REGION = 'europe-west1';
export const HOST = '127.0.0.1';

/** The emulators accept any key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' };

// In the browser, the page supplies `process.env`.
const offset = Number(process.env.FJORDVEI_PORT_OFFSET ?? 0);
if (!Number.isInteger(offset) || offset < 0 || offset > 20_000) {
  throw new Error('FJORDVEI_PORT_OFFSET must be a whole number from 0 to 20000, such as 100.');
}

/** No two end in the same two digits, so sets that are whole hundreds apart never collide. */
export const PORTS = {
  app: 5173 + offset,
  auth: 9011 + offset,
  firestore: 9012 + offset,
  firestoreWebsocket: 9013 + offset,
  functions: 9014 + offset,
  eventarc: 9015 + offset,
  tasks: 9016 + offset,
  hub: 9017 + offset,
  logging: 9018 + offset,
  inspector: 9019 + offset,
  // Where the emulators listen when a proxy holds their public ports.
  authInternal: 9021 + offset,
  firestoreInternal: 9022 + offset,
  functionsInternal: 9024 + offset,
  smtp: 9025 + offset,
  inbox: 9026 + offset,
};

export type PortName = keyof typeof PORTS;

export function urlOf(service: PortName): string {
  return `http://${HOST}:${PORTS[service]}`;
}
