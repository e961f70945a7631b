import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import type { User } from '@domain/account/user';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';
import { findLogin } from '../core/logins';
import { rolesOf } from './roles';
import { findUser, userRef } from '../users/users';

export async function createAccount(
  services: Services,
  { uid }: Caller,
  given: CommandRequest<'createAccount'>,
): Promise<null> {
  const login = await findLogin(services, { uid });
  if (!login) throw new CommandError('signed_out');
  const { email, emailVerified } = login;
  if (!email || !emailVerified) throw new CommandError('email_unverified');

  await transact(services, async context => {
    if (await findUser(context, uid)) return;
    const user: User = {
      ...given,
      id: uid,
      authSubject: uid,
      email,
      receiptEmail: email,
      roles: await rolesOf(context, uid),
      textScale: 1,
      createdAt: context.now,
    };
    context.tx.create(userRef(context.db, uid), user);
  });
  return null;
}
