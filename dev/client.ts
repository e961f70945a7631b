import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase, type FirebaseClient, type FirebaseSetup } from '@/services/firebase';
import { FIREBASE_OPTIONS, HOST, PORTS, REGION } from './emulator/ports';

interface EmulatorSetup extends Pick<FirebaseSetup, 'persistence' | 'name'> {
  /** Where the emulators are, as this device sees them. */
  host?: string;
}

/** The app's own Firebase client, pointed at the emulators. */
export function connectToEmulators({ host = HOST, ...setup }: EmulatorSetup): FirebaseClient {
  const client = connectFirebase({ ...setup, options: FIREBASE_OPTIONS, region: REGION });
  connectAuthEmulator(client.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(client.db, host, PORTS.firestore);
  connectFunctionsEmulator(client.functions, host, PORTS.functions);
  return client;
}
