import type { Rental } from '@domain/booking/booking';
import type { CommandInput } from '@domain/commands';
import { calculateReturnFare } from '@domain/rental/terms';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { enqueueCommand, getQueuedInputs, useOutbox, type OutboxHandlers } from '@/services/outbox';
import { useHosted } from './store';

type ReturnInput = CommandInput<'takeBackRental'>;

/** The rental as it will be once the server has `input`. */
export function applyReturn(rental: Rental, input: ReturnInput): Rental {
  if (rental.id !== input.bookingId || rental.state !== 'active') return rental;
  const { totalOre, lines } = calculateReturnFare(rental, input);
  return {
    ...rental,
    state: 'completed',
    paymentStatus: 'settling',
    finalOre: totalOre,
    fareLines: lines,
    depositKept: input.depositKept,
    returnedAt: input.returnedAt ?? null,
  };
}

export function dismissRefusedReturn(bookingId: string): void {
  useHosted.setState(({ refusedReturns }) => ({
    refusedReturns: refusedReturns.filter(({ input }) => input.bookingId !== bookingId),
  }));
}

/** Ignores a second return of a rental while the first is queued, as a double tap would send. */
export function enqueueReturn(input: ReturnInput): void {
  const queued = getQueuedInputs(useOutbox.getState().entries, 'takeBackRental');
  if (queued.some(({ bookingId }) => bookingId === input.bookingId)) return;
  dismissRefusedReturn(input.bookingId);
  enqueueCommand('returns', 'takeBackRental', input);
}

export const hostOutboxHandlers: OutboxHandlers = {
  takeBackRental: {
    onSent(input) {
      // The reply can come before the listener's snapshot.
      useHosted.setState(({ rentals }) => ({
        rentals: rentals && rentals.map(rental => applyReturn(rental, input)),
      }));
      showToast(i18n.t('host:takeBack.done'));
    },
    onRefused(input, { code, amountOre }) {
      dismissRefusedReturn(input.bookingId);
      useHosted.setState(({ refusedReturns }) => ({
        refusedReturns: [...refusedReturns, { input, code, amountOre }],
      }));
    },
  },
};
