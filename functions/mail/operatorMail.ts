import type { Services } from '../core/services';
import { sendWithRetries, type RunningJob } from '../jobs/retries';
import { composeMail, type EmailContent } from './compose';

/** Mails the operator from a job. Without `OPERATOR_EMAIL` it does nothing. */
export async function mailOperator(
  services: Services,
  job: RunningJob,
  content: EmailContent,
): Promise<void> {
  const { operatorEmail, seller, mailer } = services;
  if (!operatorEmail) return;
  const mail = composeMail({ name: seller.name, address: operatorEmail }, content);
  await sendWithRetries(services, job, () => mailer.send(mail));
}
