import type { Services } from '../core/services';
import { sendWithRetries, type RunningJob } from '../jobs/retries';
import { composeMail, type EmailContent } from './compose';

/** About a day of retries, since the operator has no other way to learn what the mail says. */
const MAX_TRIES = 30;

/** Mails the operator from a job. Without `OPERATOR_EMAIL` it does nothing. */
export async function mailOperator(
  services: Services,
  job: RunningJob,
  content: EmailContent,
): Promise<void> {
  const { operatorEmail, seller, mailer } = services;
  if (!operatorEmail) return;
  const mail = composeMail({ name: seller.name, address: operatorEmail }, content);
  await sendWithRetries(services, job, () => mailer.send(mail), MAX_TRIES);
}
