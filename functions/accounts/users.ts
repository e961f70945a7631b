import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { CommandError } from '@domain/errors';
import type { User } from '@domain/account/user';
import type { Source } from '../bookings/store';

export function userRef(db: Firestore, uid: string): DocumentReference {
  return db.doc(`users/${uid}`);
}

export async function findUser({ db, tx }: Source, uid: string): Promise<User | undefined> {
  const [document] = await (tx ?? db).getAll(userRef(db, uid));
  return document?.data() as User | undefined;
}

/** Refuses a sign-in that has no account yet, or has none any more. */
export async function requireUser(source: Source, uid: string): Promise<void> {
  if (!(await findUser(source, uid))) throw new CommandError('not_allowed');
}
