import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { SECOND } from '@domain/shared/time';
import type { Mailer } from '../core/mailer';

export interface SmtpSettings {
  /** Such as `smtps://user:password@mail.example.no:465`. */
  url: string;
  /** Such as `Fjordvei <kvittering@example.no>`. */
  from: string;
}

/** Nodemailer waits for minutes by default, which would outlast the job that sends the mail. */
const TIMEOUT_MS = 10 * SECOND;

function getSenderDomain(from: string): string | undefined {
  const [sender] = parseAddresses(from, { flatten: true });
  const domain = sender?.address?.split('@').pop();
  return domain && domainToASCII(domain);
}

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport(
    {
      url,
      // The default greeting on a host with no full name is [127.0.0.1], which servers take for spam.
      name: getSenderDomain(from),
      // A password never travels in the clear.
      requireTLS: new URL(url).password !== '',
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: 2 * TIMEOUT_MS,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
