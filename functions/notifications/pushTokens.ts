import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';
import { MAX_PUSH_TOKENS, pushTokenSchema, type PushToken } from '@domain/account/notice';
import type { CommandRequest } from '@domain/commands';
import { requireUser, userRef } from '../users/users';
import type { Services } from '../core/services';
import type { Caller, Visitor } from '../core/module';
import { transact, type Source } from '../core/transact';

interface StoredToken {
  token: string;
  ref: DocumentReference;
}

function getTokenCollection(db: Firestore, userId: string): CollectionReference {
  return userRef(db, userId).collection('pushTokens');
}

/** The user's latest `MAX_PUSH_TOKENS` tokens, newest first. */
export async function listPushTokens({ db, tx }: Source, userId: string): Promise<StoredToken[]> {
  const query = getTokenCollection(db, userId).orderBy('updatedAt', 'desc').limit(MAX_PUSH_TOKENS);
  const { docs } = await (tx ? tx.get(query) : query.get());
  return docs.map(document => ({
    token: pushTokenSchema.parse(document.data()).token,
    ref: document.ref,
  }));
}

/** A command, because security rules cannot count. At the limit, it replaces the oldest token. */
export async function savePushToken(
  services: Services,
  { uid }: Caller,
  { token }: CommandRequest<'savePushToken'>,
): Promise<null> {
  await transact(services, async context => {
    const { db, tx, now } = context;
    const [tokens] = await Promise.all([listPushTokens(context, uid), requireUser(context, uid)]);
    const replaced = tokens.find(stored => stored.token === token) ?? tokens[MAX_PUSH_TOKENS - 1];
    const ref = replaced?.ref ?? getTokenCollection(db, uid).doc();
    tx.set(ref, { token, updatedAt: now } satisfies PushToken);
  });
  return null;
}

/** The device has signed out by now. Its proof is the token, which only it and the user know. */
export async function forgetPushToken(
  { db }: Services,
  _visitor: Visitor,
  { userId, token }: CommandRequest<'forgetPushToken'>,
): Promise<null> {
  const { docs } = await getTokenCollection(db, userId).where('token', '==', token).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  return null;
}
