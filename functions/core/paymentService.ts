import { CommandError } from '@domain/errors';

export interface Card {
  providerId: string;
  brand: string;
  last4: string;
}

/** A call repeated with the same key has no further effect, and gets the first call's answer. */
interface Keyed {
  key: string;
}

interface CardCall extends Keyed {
  userId: string;
  providerId: string;
}

/**
 * What a card vendor's adapter provides. A definite no is `CommandError('card_declined')`. Any other
 * rejection means that the outcome is unknown, and the call is repeated with the same key.
 * Each call gives up within 10 seconds.
 */
export interface PaymentService {
  listMethods(userId: string): Promise<Card[]>;
  addMethod(call: Keyed & { userId: string; token: string }): Promise<Card>;
  setDefault(call: CardCall): Promise<void>;
  remove(call: CardCall): Promise<void>;
  authorise(call: CardCall & { amountOre: number }): Promise<{ holdId: string }>;
  /**
   * Takes all or part of a hold, and frees the rest of it. Declines an `amountOre` above the hold's,
   * and a hold that has lapsed, been released or been captured.
   */
  capture(call: Keyed & { holdId: string; amountOre: number }): Promise<void>;
  /** Also resolves when the hold has lapsed or is gone for another reason. */
  release(call: Keyed & { holdId: string }): Promise<void>;
}

export function cardVendor({ payments }: { payments: PaymentService | null }): PaymentService {
  if (!payments) throw new CommandError('payments_not_set_up');
  return payments;
}
