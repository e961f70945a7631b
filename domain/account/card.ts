import type { PaymentMethod } from './user';

type CardSummary = Pick<PaymentMethod, 'brand' | 'last4'>;

export const MAX_CARDS = 10;

/** Vendors give the brand in lower case. */
export function formatCardBrand({ brand }: CardSummary): string {
  return `${brand.charAt(0).toUpperCase()}${brand.slice(1)}`;
}

export function formatCardNumber({ last4 }: CardSummary): string {
  return `••\u00A0${last4}`;
}

/** Such as "Visa •• 4242". */
export function formatCard(card: CardSummary): string {
  return `${formatCardBrand(card)} ${formatCardNumber(card)}`;
}
