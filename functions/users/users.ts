import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { CommandError } from '@domain/errors';
import { userSchema, type User } from '@domain/account/user';
import type { Source } from '../core/transact';

export function userRef(db: Firestore, uid: string): DocumentReference {
  return db.doc(`users/${uid}`);
}

export function parseUser(document: DocumentSnapshot | undefined): User | undefined {
  return document?.exists ? userSchema.parse(document.data()) : undefined;
}

export async function findUser({ db, tx }: Source, uid: string): Promise<User | undefined> {
  const [document] = await (tx ?? db).getAll(userRef(db, uid));
  return parseUser(document);
}

/** Refuses a sign-in that has no account yet, or has none any more. */
export async function requireUser(source: Source, uid: string): Promise<void> {
  if (!(await findUser(source, uid))) throw new CommandError('not_allowed');
}
