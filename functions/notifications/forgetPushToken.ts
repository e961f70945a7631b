import type { CommandRequest } from '@domain/commands';
import { userRef } from '../users/users';
import type { Services } from '../core/services';
import type { Visitor } from '../core/module';

/** The device has signed out by now. Its proof is the token, which only it and the user know. */
export async function forgetPushToken(
  { db }: Services,
  _visitor: Visitor,
  { userId, token }: CommandRequest<'forgetPushToken'>,
): Promise<null> {
  const { docs } = await userRef(db, userId)
    .collection('pushTokens')
    .where('token', '==', token)
    .get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
  return null;
}
