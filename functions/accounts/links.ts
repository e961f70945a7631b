import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { VERIFICATION_COOLDOWN_MS } from '@domain/account/signIn';
import { commands, type CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { HOUR } from '@domain/shared/time';
import { limitRef, recordRateLimitUse, type RateLimit } from '../core/limits';
import { findLogin } from '../core/logins';
import type { Caller, JobHandler, Visitor } from '../core/module';
import type { Services } from '../core/services';
import { transact, type TransactionContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { sendWithRetries } from '../jobs/retries';
import { composeMail } from '../mail/compose';
import { buildLinkContent } from './linkContent';

const LINKS_TO_ONE_EMAIL: RateLimit = { max: 5, windowMs: HOUR };
const VERIFICATION_COOLDOWN: RateLimit = { max: 1, windowMs: VERIFICATION_COOLDOWN_MS };
/** A mobile network puts many people behind one address. */
const RESETS_FROM_ONE_IP: RateLimit = { max: 60, windowMs: HOUR };

function getResetRequests(db: Firestore): CollectionReference {
  return db.collection('passwordResets');
}

/** Counts one use against each limit, by key. If one of them refuses, none is counted. */
async function consumeRateLimits(
  context: TransactionContext,
  limits: Record<string, RateLimit>,
): Promise<void> {
  const counters = await Promise.all(
    Object.entries(limits).map(async ([key, limit]) => ({
      counter: await context.tx.get(limitRef(context.db, key)),
      limit,
    })),
  );
  for (const { counter, limit } of counters) recordRateLimitUse(context, counter, limit);
}

/** The Admin SDK has no code for Authentication's throttling, and reports it as an internal error. */
function rethrowLinkError(error: unknown): never {
  const isThrottled =
    error instanceof Error && error.message.includes('TOO_MANY_ATTEMPTS_TRY_LATER');
  throw isThrottled ? new CommandError('rate_limited') : error;
}

export async function sendVerification(
  services: Services,
  { uid }: Caller,
  { language }: CommandRequest<'sendVerification'>,
): Promise<null> {
  const login = await findLogin(services, { uid });
  if (!login?.email) throw new CommandError('signed_out');
  if (login.emailVerified) return null;

  const { email } = login;
  await transact(services, context =>
    consumeRateLimits(context, {
      [`verify:${email}`]: LINKS_TO_ONE_EMAIL,
      [`verifyCooldown:${uid}`]: VERIFICATION_COOLDOWN,
    }),
  );
  const link = await services.auth.generateEmailVerificationLink(email).catch(rethrowLinkError);
  const mail = composeMail(
    { name: '', address: email },
    buildLinkContent('verify', link, language),
  );
  await services.mailer.send(mail).catch((error: unknown) => {
    services.log.warn('A verification mail was not sent.', error);
    throw new CommandError('mail_not_sent');
  });
  return null;
}

/** Only stores the request, so that neither the answer nor its delay tells who has an account. */
export async function sendPasswordReset(
  services: Services,
  { ip }: Visitor,
  request: CommandRequest<'sendPasswordReset'>,
): Promise<null> {
  await transact(services, async context => {
    await consumeRateLimits(context, {
      [`resetFrom:${ip}`]: RESETS_FROM_ONE_IP,
      [`reset:${request.email}`]: LINKS_TO_ONE_EMAIL,
    });
    const ref = getResetRequests(context.db).doc();
    context.tx.create(ref, request);
    enqueue(context, { kind: 'mailPasswordReset', requestId: ref.id });
  });
  return null;
}

export const mailPasswordReset: JobHandler<'mailPasswordReset'> = async (services, job) => {
  const document = await getResetRequests(services.db).doc(job.requestId).get();
  if (!document.exists) return;
  const { email, language } = commands.sendPasswordReset.input.parse(document.data());
  await sendWithRetries(services, job, async () => {
    if (!(await findLogin(services, { email }))) return;
    const link = await services.auth.generatePasswordResetLink(email);
    await services.mailer.send(
      composeMail({ name: '', address: email }, buildLinkContent('reset', link, language)),
    );
  });
  await document.ref.delete();
};
