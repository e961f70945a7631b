import type { Booking } from '@domain/booking/booking';
import { calculateChargeLimitOre, getDepositKeptOre } from '@domain/booking/chargeLimit';
import { holdsIn, isSettlementHold, MAX_TRIES, shouldRetry, type Bill, type Hold } from './ledger';

export interface Share {
  hold: Hold;
  /** What to capture of the hold. With 0 it is released. */
  amountOre: number;
}

function captured(holds: Hold[]): number {
  return holds.reduce((sum, hold) => sum + hold.capturedOre, 0);
}

export function getUnpaidOre({ booking, ledger }: Bill): number {
  return ledger.waived ? 0 : (booking.finalOre ?? 0) - captured(holdsIn(ledger, 'captured'));
}

/** How what an ended booking still owes would fall on those holds, oldest first. */
function spread(bill: Bill, holds: Hold[]): Share[] {
  const deposit = getDepositKeptOre(bill.booking);
  const owed = { price: (bill.booking.finalOre ?? 0) - deposit, deposit, rest: Infinity };
  for (const hold of holdsIn(bill.ledger, 'captured')) owed[hold.purpose] -= hold.capturedOre;

  let unpaid = getUnpaidOre(bill);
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

/** One capture at a time: while its outcome is unknown, the next could charge the rider twice. */
export function findNextCapture(bill: Bill): Share | undefined {
  return shares(bill).find(({ amountOre }) => amountOre > 0);
}

/** What may still be charged without asking the rider. */
export function chargeableOre(bill: Bill): number {
  const { booking, ledger } = bill;
  const cardRefuses = ledger.attempts.some(({ holds }) =>
    holds.some(hold => hold.declinedCaptures >= MAX_TRIES),
  );
  if (cardRefuses || !shouldRetry(ledger, 'rest')) return 0;
  const limitOre = calculateChargeLimitOre(booking);
  return Math.max(
    0,
    Math.min(getUnpaidOre(bill), limitOre - captured(holdsIn(ledger, 'captured'))),
  );
}

/** Where the payment of an ended booking stands. */
export function getPaymentStatus(bill: Bill): Pick<Booking, 'paymentStatus' | 'dueOre'> {
  // The rider's own payment counts only once its capture has been tried, which may be declined.
  const nextHold = findNextCapture(bill)?.hold;
  if (nextHold?.failedCaptures === 0 && isSettlementHold(bill.ledger, nextHold)) {
    return { paymentStatus: 'due', dueOre: getUnpaidOre(bill) };
  }

  const pending = shares(bill);
  const hopeful = holdsIn(bill.ledger, 'held').filter(hold => hold.failedCaptures < MAX_TRIES);
  const coveredOre = spread(bill, hopeful).reduce((sum, share) => sum + share.amountOre, 0);
  const dueOre = getUnpaidOre(bill) - coveredOre;
  const stuck = hopeful.length < pending.length;
  const working = pending.some(share => share.amountOre > 0) || chargeableOre(bill) > 0;

  if (dueOre > 0 && (stuck || !working)) return { paymentStatus: 'due', dueOre };
  if (dueOre > 0 || pending.length > 0) return { paymentStatus: 'settling', dueOre: 0 };
  const paid = holdsIn(bill.ledger, 'captured').length > 0;
  return { paymentStatus: paid ? 'paid' : 'released', dueOre: 0 };
}
