import { commands, type CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { HOUR } from '@domain/shared/time';
import { consumeRateLimit, type RateLimit } from '../core/limits';
import type { Services } from '../core/services';
import type { Caller, Visitor } from '../core/module';
import { composeMail } from '../mail/compose';
import { linkLetter } from './linkLetters';
import { findLogin } from '../core/logins';

export const RESET_REQUESTS = 'passwordResets';

const LINKS_TO_ONE_EMAIL: RateLimit = { max: 5, windowMs: HOUR };
/** A mobile network puts many people behind one address. */
const RESETS_FROM_ONE_IP: RateLimit = { max: 60, windowMs: HOUR };

export async function sendVerification(
  services: Services,
  { uid }: Caller,
  { language }: CommandRequest<'sendVerification'>,
): Promise<null> {
  const login = await findLogin(services, { uid });
  if (!login?.email) throw new CommandError('signed_out');
  if (login.emailVerified) return null;

  await consumeRateLimit(services, `verify:${login.email}`, LINKS_TO_ONE_EMAIL);
  const link = await services.auth.generateEmailVerificationLink(login.email);
  const mail = composeMail(
    { name: '', address: login.email },
    linkLetter('verify', link, language),
  );
  await services.mailer.send(mail).catch((error: unknown) => {
    services.log.warn('A verification mail was not sent.', error);
    throw new CommandError('mail_not_sent');
  });
  return null;
}

/** Only notes the request, so that neither the answer nor its delay tells who has an account. */
export async function sendPasswordReset(
  services: Services,
  { ip }: Visitor,
  request: CommandRequest<'sendPasswordReset'>,
): Promise<null> {
  await consumeRateLimit(services, `resetFrom:${ip}`, RESETS_FROM_ONE_IP);
  await consumeRateLimit(services, `reset:${request.email}`, LINKS_TO_ONE_EMAIL);
  await services.db.collection(RESET_REQUESTS).add(request);
  return null;
}

export async function answerResetRequest(services: Services, id: string): Promise<void> {
  const document = await services.db.collection(RESET_REQUESTS).doc(id).get();
  if (!document.exists) return;
  const { email, language } = commands.sendPasswordReset.input.parse(document.data());
  await document.ref.delete();
  if (!(await findLogin(services, { email }))) return;
  const link = await services.auth.generatePasswordResetLink(email);
  await services.mailer.send(
    composeMail({ name: '', address: email }, linkLetter('reset', link, language)),
  );
}
