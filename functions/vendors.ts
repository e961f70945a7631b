import type { Providers } from './core/services';

/** The secrets that the vendors' adapters read from `process.env`, such as an API key. */
export const VENDOR_SECRETS: string[] = [];

/**
 * The one place where a card vendor and a push vendor plug in. Without the first, nothing can be
 * booked and the app says so. Without the second, events show in the app.
 */
export function vendors(): Pick<Providers, 'payments' | 'push'> {
  return { payments: null, push: null };
}
