import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import type { User } from '@domain/account/user';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';
import { findLogin } from '../core/logins';
import { getErasureRef } from './erasure';
import { rolesOf } from './roles';
import { userRef } from '../users/users';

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
    const [existing, erasure] = await context.tx.getAll(
      userRef(context.db, uid),
      getErasureRef(context.db, uid),
    );
    if (existing?.exists) return;
    if (erasure?.exists) throw new CommandError('signed_out');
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
