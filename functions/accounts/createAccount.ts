import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import type { User } from '@domain/account/user';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { transact } from '../core/transact';
import { findLogin } from './logins';
import { rolesOf } from './roles';
import { findUser, userRef } from './users';

export async function createAccount(
  services: Services,
  { uid }: Caller,
  given: CommandRequest<'createAccount'>,
): Promise<null> {
  const login = await findLogin(services, { uid });
  if (!login) throw new CommandError('signed_out');
  const { email, emailVerified } = login;
  if (!email || !emailVerified) throw new CommandError('email_unverified');

  await transact(services, async work => {
    if (await findUser(work, uid)) return;
    const user: User = {
      ...given,
      id: uid,
      authSubject: uid,
      email,
      receiptEmail: email,
      roles: await rolesOf(work, uid),
      textScale: 1,
      createdAt: work.now,
    };
    work.tx.create(userRef(work.db, uid), user);
  });
  return null;
}
