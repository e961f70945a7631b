import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import type { Caller } from './module';
import type { Services } from './services';

/** What Firebase Authentication knows now. A caller's token can be up to an hour behind. */
export async function findLogin(
  { auth }: Services,
  who: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([who]);
  return users.find(login => !login.disabled);
}

/** True after a password reset, and when the login was disabled or deleted. */
export async function isSessionRevoked(
  services: Services,
  { uid, signedInAt }: Caller,
): Promise<boolean> {
  const login = await findLogin(services, { uid });
  if (!login) return true;
  const validSince = login.tokensValidAfterTime;
  return validSince !== undefined && signedInAt < Date.parse(validSince);
}
