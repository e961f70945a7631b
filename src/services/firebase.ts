import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

export interface FirebaseSetup {
  options: FirebaseOptions;
  region: string;
  persistence: Persistence;
  /** Needed only to hold several clients in one process. */
  name?: string;
}

export function connectFirebase(setup: FirebaseSetup): FirebaseClient {
  const app = initializeApp(setup.options, setup.name);
  return {
    auth: initializeAuth(app, { persistence: setup.persistence }),
    db: initializeFirestore(app, { localCache: memoryLocalCache() }),
    functions: getFunctions(app, setup.region),
  };
}
