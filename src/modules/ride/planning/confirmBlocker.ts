import { scheduleProblem } from '@domain/ride/schedule';

export type QuoteStatus = 'priced' | 'pricing' | 'no_price' | 'no_service';

/** Why Confirm is disabled: something that it waits for, or a refusal that the server would give. */
export type ConfirmBlocker =
  | { waitsFor: Exclude<QuoteStatus, 'priced'> | 'offline' | 'no_card' }
  | {
      errorCode:
        'payments_not_set_up' | 'payment_due' | 'ride_in_progress' | 'too_soon' | 'too_far_ahead';
    };

export interface ConfirmConditions {
  isOnline: boolean;
  quoteStatus: QuoteStatus;
  hasCardVendor: boolean;
  hasCard: boolean;
  hasPaymentDue: boolean;
  hasLiveRide: boolean;
  scheduledFor: number | null;
  now: number;
}

export function findConfirmBlocker(conditions: ConfirmConditions): ConfirmBlocker | null {
  const { quoteStatus, scheduledFor, now } = conditions;
  if (!conditions.isOnline) return { waitsFor: 'offline' };
  if (quoteStatus !== 'priced') return { waitsFor: quoteStatus };
  if (!conditions.hasCardVendor) return { errorCode: 'payments_not_set_up' };
  if (conditions.hasPaymentDue) return { errorCode: 'payment_due' };
  if (scheduledFor === null && conditions.hasLiveRide) return { errorCode: 'ride_in_progress' };
  const scheduleError = scheduledFor !== null && scheduleProblem(scheduledFor, now);
  if (scheduleError) return { errorCode: scheduleError };
  return conditions.hasCard ? null : { waitsFor: 'no_card' };
}
