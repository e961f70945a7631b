import type { Booking } from '@domain/booking/booking';
import { calculateChargeLimitOre, getDepositKeptOre } from '@domain/booking/chargeLimit';
import { holdsIn, MAX_TRIES, shouldRetry, type Bill, type Hold } from './ledger';

export interface Share {
  hold: Hold;
  /** What to capture of the hold. With 0 it is released. */
  amountOre: number;
}

function captured(holds: Hold[]): number {
  return holds.reduce((sum, hold) => sum + hold.capturedOre, 0);
}

function unpaidOre({ booking, ledger }: Bill): number {
  return ledger.waived ? 0 : (booking.finalOre ?? 0) - captured(holdsIn(ledger, 'captured'));
}

/** How what an ended booking still owes would fall on those holds, oldest first. */
function spread(bill: Bill, holds: Hold[]): Share[] {
  const deposit = getDepositKeptOre(bill.booking);
  const owed = { price: (bill.booking.finalOre ?? 0) - deposit, deposit, rest: Infinity };
  for (const hold of holdsIn(bill.ledger, 'captured')) owed[hold.purpose] -= hold.capturedOre;

  let unpaid = unpaidOre(bill);
  return holds.map(hold => {
    const amountOre = Math.min(hold.amountOre, owed[hold.purpose], unpaid);
    owed[hold.purpose] -= amountOre;
    unpaid -= amountOre;
    return { hold, amountOre };
  });
}

/** What each hold may be needed for. None counts on another, whose capture could yet fail. */
export function shares(bill: Bill): Share[] {
  return holdsIn(bill.ledger, 'held').flatMap(hold => spread(bill, [hold]));
}

/** What may still be charged without asking the rider. */
export function chargeableOre(bill: Bill): number {
  const { booking, ledger } = bill;
  const cardRefuses = ledger.attempts.some(({ holds }) =>
    holds.some(hold => hold.declinedCaptures >= MAX_TRIES),
  );
  if (cardRefuses || !shouldRetry(ledger, 'rest')) return 0;
  const limitOre = calculateChargeLimitOre(booking);
  return Math.max(0, Math.min(unpaidOre(bill), limitOre - captured(holdsIn(ledger, 'captured'))));
}

/** Where the payment of an ended booking stands. */
export function getPaymentStatus(bill: Bill): Pick<Booking, 'paymentStatus' | 'dueOre'> {
  const pending = shares(bill);
  const hopeful = holdsIn(bill.ledger, 'held').filter(hold => hold.failedCaptures < MAX_TRIES);
  const coveredOre = spread(bill, hopeful).reduce((sum, share) => sum + share.amountOre, 0);
  const dueOre = unpaidOre(bill) - coveredOre;
  const stuck = hopeful.length < pending.length;
  const working = pending.some(share => share.amountOre > 0) || chargeableOre(bill) > 0;

  if (dueOre > 0 && (stuck || !working)) return { paymentStatus: 'due', dueOre };
  if (dueOre > 0 || pending.length > 0) return { paymentStatus: 'settling', dueOre: 0 };
  const paid = holdsIn(bill.ledger, 'captured').length > 0;
  return { paymentStatus: paid ? 'paid' : 'released', dueOre: 0 };
}
