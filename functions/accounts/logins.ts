import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import type { Services } from '../core/services';

/** What Firebase Authentication knows now. A caller's token can be up to an hour behind. */
export async function findLogin(
  { auth }: Services,
  who: UserIdentifier,
): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([who]);
  return users.find(login => !login.disabled);
}
