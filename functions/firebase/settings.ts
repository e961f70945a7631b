import { z } from 'zod';
import type { Seller } from '@domain/account/receipt';
import type { SmtpSettings } from '../mail/smtp';

const text = z.string('is missing').trim().min(1, { error: 'is missing', abort: true });

const settingsSchema = z.object({
  SMTP_URL: text.pipe(
    z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  ),
  MAIL_FROM: text.includes('@', 'must hold an email address'),
  OPERATOR_EMAIL: z
    .string()
    .trim()
    .default('')
    .pipe(
      z.union([z.literal(''), z.email('must be an email address')], 'must be an email address'),
    ),
  SELLER_NAME: text,
  SELLER_ADDRESS: text,
  SELLER_ORGANISATION_NUMBER: text,
});

/** Throws an error that names each setting at fault, and never its value. */
export function readSettings(environment: Record<string, string | undefined>): {
  smtp: SmtpSettings;
  seller: Seller;
  operatorEmail: string | null;
} {
  const { data, error } = settingsSchema.safeParse(environment);
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join()} ${message}`);
    throw new Error(`The server cannot start: ${faults.join('; ')}. See docs/server.md.`);
  }
  return {
    smtp: { url: data.SMTP_URL, from: data.MAIL_FROM },
    operatorEmail: data.OPERATOR_EMAIL || null,
    seller: {
      name: data.SELLER_NAME,
      address: data.SELLER_ADDRESS,
      organisationNumber: data.SELLER_ORGANISATION_NUMBER,
    },
  };
}
