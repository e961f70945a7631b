import { expect, it } from 'vitest';
import { HOUR, MINUTE } from '@domain/shared/time';
import { findConfirmBlocker, type ConfirmBlocker, type ConfirmConditions } from './confirmBlocker';

const READY: ConfirmConditions = {
  isOnline: true,
  quoteStatus: 'priced',
  hasCardVendor: true,
  hasCard: true,
  hasPaymentDue: false,
  hasLiveRide: false,
  scheduledFor: null,
  now: 0,
};

it.each<[Partial<ConfirmConditions>, ConfirmBlocker | null]>([
  [{}, null],
  [{ isOnline: false, quoteStatus: 'pricing' }, { waitsFor: 'offline' }],
  [{ quoteStatus: 'no_service' }, { waitsFor: 'no_service' }],
  [{ hasCard: false }, { waitsFor: 'no_card' }],
  [{ hasCard: false, hasCardVendor: false }, { errorCode: 'payments_not_set_up' }],
  [{ hasPaymentDue: true }, { errorCode: 'payment_due' }],
  [{ hasLiveRide: true }, { errorCode: 'ride_in_progress' }],
  [{ hasLiveRide: true, scheduledFor: HOUR }, null],
  [{ scheduledFor: 12 * MINUTE }, { errorCode: 'too_soon' }],
])('with %o, Confirm is blocked by %o', (conditions, expected) => {
  expect(findConfirmBlocker({ ...READY, ...conditions })).toEqual(expected);
});
