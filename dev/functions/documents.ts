/** The stand-ins keep their state in these documents, since each function runs in its own process. */
export const DEV_CLOCK = 'dev/clock';
export const DEV_PAYMENT_PLAN = 'dev/paymentPlan';
export const DEV_PAYMENT_CALLS = 'devPaymentCalls';
export const DEV_PUSHES = 'devPushes';

export interface DevClock {
  /** Added to the real time. */
  offsetMs: number;
}

export type PaymentAction =
  'addMethod' | 'setDefault' | 'remove' | 'authorise' | 'capture' | 'release';

/** A call can time out before it has had its effect, or after. */
export type PaymentOutcome = 'approve' | 'decline' | 'timeout_before' | 'timeout_after';

/** The outcomes of the coming calls, each used once. A call with none is approved. */
export type PaymentPlan = Partial<Record<PaymentAction, PaymentOutcome[]>>;

/** What the vendor did: one for each idempotency key, however often that was sent. */
export interface PaymentCall {
  key: string;
  action: PaymentAction;
  approved: boolean;
  at: number;
  userId?: string;
  providerId?: string;
  holdId?: string;
  amountOre?: number;
}

export interface DevPush {
  tokens: string[];
  title: string;
  body: string;
  data: Record<string, string>;
  at: number;
}

/** A card with these last digits can be added, and is declined whenever it is used. */
export const DECLINED_LAST4 = '0002';

/** A token that the payment stand-in accepts. It also serves as a sample card's `providerId`. */
export function devCardToken(brand: string, last4: string): string {
  return `dev:${brand}:${last4}`;
}
