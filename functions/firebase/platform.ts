import path from 'node:path';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as log from 'firebase-functions/logger';
import { lazy } from '@geo/lazy';
import { openGeo } from '@geo/open';
import type { Services } from '../core/services';

/** The build puts the pack beside the bundled entry. */
export const PACK_DIRECTORY = path.join(__dirname, 'pack');

/** The services that are the same wherever the functions run. Call it once in a process. */
export function createPlatformServices(): Pick<Services, 'db' | 'auth' | 'log' | 'geo'> {
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    log,
    geo: lazy(() => openGeo(PACK_DIRECTORY)),
  };
}
