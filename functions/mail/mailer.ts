import { createTransport } from 'nodemailer';
import { SECOND } from '@domain/shared/time';

export interface Mail {
  to: { name: string; address: string };
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail server took the mail. */
  send(mail: Mail): Promise<void>;
}

export interface SmtpSettings {
  /** Such as `smtps://user:password@mail.example.no:465`. */
  url: string;
  /** Such as `Fjordvei <kvittering@example.no>`. */
  from: string;
}

/** Nodemailer waits for minutes by default, which would outlast the job that sends the mail. */
const PATIENCE = 10 * SECOND;

export function smtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport(
    {
      url,
      // A password never travels in the clear.
      requireTLS: new URL(url).password !== '',
      connectionTimeout: PATIENCE,
      greetingTimeout: PATIENCE,
      socketTimeout: 2 * PATIENCE,
    },
    { from },
  );
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
