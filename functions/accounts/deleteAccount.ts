import { RECENT_SIGN_IN_MS } from '@domain/account/signIn';
import { CommandError } from '@domain/errors';
import { findLogin, isSessionRevoked } from '../core/logins';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { transact } from '../core/transact';
import { findUser } from '../users/users';
import { closeAccount, startErasure } from './erasure';

/** `signedInAt` is by Authentication's clock, so it is compared with real time, not `services.clock`. */
async function requireRecentSignIn(services: Services, caller: Caller): Promise<void> {
  const [user, login, isRevoked] = await Promise.all([
    findUser(services, caller.uid),
    findLogin(services, { uid: caller.uid }),
    isSessionRevoked(services, caller),
  ]);
  const isAlreadyDeleted = !user && !login;
  if (isAlreadyDeleted) return;
  if (login && isRevoked) throw new CommandError('signed_out');
  if (Date.now() - caller.signedInAt > RECENT_SIGN_IN_MS) {
    throw new CommandError('recent_sign_in_required');
  }
}

export async function deleteAccount(services: Services, caller: Caller): Promise<null> {
  await requireRecentSignIn(services, caller);
  const isClosed = await transact(services, context => closeAccount(context, caller.uid));
  if (!isClosed) throw new CommandError('account_in_use');
  await startErasure(services, caller.uid);
  return null;
}
