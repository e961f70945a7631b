import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { ADMIN_ENV } from './emulator/config';
import { PROJECT_ID } from './emulator/ports';

/** Documents by their path. */
export type Documents = Record<string, object>;

const APP_NAME = 'emulator-admin';

function adminApp(): App {
  Object.assign(process.env, ADMIN_ENV);
  const running = getApps().find(app => app.name === APP_NAME);
  return running ?? initializeApp({ projectId: PROJECT_ID }, APP_NAME);
}

/** The emulator's database as the operator's console sees it, free of the rules. */
export function adminDb(): Firestore {
  return getFirestore(adminApp());
}

export function adminAuth(): Auth {
  return getAuth(adminApp());
}

/** Exists once the sample data is in. Its `keepsData` is true when the data outlives the run. */
export function stackMarker(): DocumentReference {
  return adminDb().doc('dev/stack');
}

export async function writeDocuments(
  documents: Documents,
  db: Firestore = adminDb(),
): Promise<void> {
  const batch = db.batch();
  for (const [path, data] of Object.entries(documents)) batch.set(db.doc(path), data);
  await batch.commit();
}
