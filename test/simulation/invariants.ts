import type { Receipt } from '@domain/account/receipt';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { sumOfLines } from '@domain/booking/fare';
import { overlaps, type Span } from '@domain/rental/period';
import type { Ledger } from '../../functions/payments/ledger';
import { listVehicleUses, RENTAL_INVARIANTS } from './rentalInvariants';
import { gatherRideEvidence, RIDE_INVARIANTS } from './rideInvariants';
import type { Town } from './town';

/** Nothing may be left in these once the day is over. */
const TEMPORARY = ['jobs', 'offers', 'driverLocks', 'riderLocks', 'slots', 'pickupCodes'];

interface Use extends Span {
  bookingId: string;
  of: string;
}

/** What the day left behind: in Firestore, at the card vendor and at the mail server. */
export async function gatherEvidence(town: Town) {
  const { server, agreements, blocks } = town;
  const byBooking = async <Data extends { bookingId: string }>(collection: string) =>
    new Map((await server.all<Data>(collection)).map(data => [data.bookingId, data]));
  const leftOver = await Promise.all(TEMPORARY.map(name => server.db.collectionGroup(name).get()));
  return {
    ...(await gatherRideEvidence(town)),
    bookings: await server.all<Booking>('bookings'),
    ledgers: await byBooking<Ledger>('ledgers'),
    receipts: await byBooking<Receipt>('receipts'),
    leftOver: leftOver.flatMap(({ docs }) => docs.map(({ ref }) => ref.path)),
    bankHolds: new Map(server.bank.holds().map(hold => [hold.holdId, hold])),
    mails: server.mails,
    history: server.history,
    errors: server.errors,
    agreements,
    blocks,
  };
}
export type Evidence = Awaited<ReturnType<typeof gatherEvidence>>;

function holdsOf(ledger?: Ledger) {
  return ledger?.attempts.flatMap(({ holds }) => holds) ?? [];
}

/** A booking's money. What was captured is the vendor's word, not the server's. */
export function moneyOf(
  { ledgers, receipts, bankHolds, history }: Evidence,
  { id, dueOre }: Booking,
) {
  const ledger = ledgers.get(id);
  const lastDue = history.get(id)?.findLast(({ paymentStatus }) => paymentStatus === 'due');
  return {
    capturedOre: holdsOf(ledger).reduce(
      (sum, { holdId }) => sum + (bankHolds.get(holdId)?.capturedOre ?? 0),
      0,
    ),
    dueOre,
    waivedOre: ledger?.waived ? (lastDue?.dueOre ?? 0) : 0,
    receiptsOre: receipts.get(id)?.totalOre ?? 0,
  };
}

function* clashes(uses: Use[]): Generator<string> {
  const latest = new Map<string, Use>();
  for (const use of uses
    .filter(({ from, until }) => from < until)
    .sort((a, b) => a.from - b.from)) {
    const other = latest.get(use.of);
    if (other && other.bookingId !== use.bookingId && overlaps(other, use)) {
      yield `${use.of}: both ${other.bookingId} and ${use.bookingId}`;
    }
    if (!other || use.until > other.until) latest.set(use.of, use);
  }
}

/** The time for which each version of a ride tied up a driver, by an offer or a job. */
function driverUses(versions: Booking[]): Use[] {
  return versions.flatMap((ride, index) => {
    const of =
      ride.kind === 'ride' && !hasEnded(ride) && (ride.driverId ?? ride.search?.offer?.driverId);
    const until = versions[index + 1]?.updatedAt ?? Infinity;
    return of ? [{ bookingId: ride.id, of, from: ride.updatedAt, until }] : [];
  });
}

/** Each yields a line for every case that breaks it. */
const INVARIANTS: Record<string, (evidence: Evidence) => Iterable<string>> = {
  *'Every booking has ended, and its payment and receipt have come to rest'({ bookings }) {
    for (const { id, state, paymentStatus, receiptStatus } of bookings) {
      const atRest =
        ['paid', 'released', 'due'].includes(paymentStatus) && receiptStatus !== 'queued';
      if (!hasEnded({ state }) || !atRest)
        yield `${id}: ${state}, payment ${paymentStatus}, receipt ${receiptStatus}`;
    }
  },

  'No driver had two offers or jobs at once': ({ history }) =>
    clashes([...history.values()].flatMap(driverUses)),

  'No vehicle was booked or handed over twice': ({ history }) =>
    clashes([...history.values()].flatMap(listVehicleUses)),

  *'Every hold at the vendor was captured or released exactly once'({ bankHolds }) {
    for (const { holdId, userId, state, amountOre, capturedOre } of bankHolds.values()) {
      if (state === 'open' || state === 'ended twice' || capturedOre > amountOre) {
        yield `${holdId} of ${userId}: ${state}, ${capturedOre} of ${amountOre} øre captured`;
      }
    }
  },

  *'The ledgers agree with the vendor'({ ledgers, bankHolds }) {
    const unexplained = new Set(bankHolds.keys());
    for (const ledger of ledgers.values()) {
      for (const { holdId, status, capturedOre } of holdsOf(ledger)) {
        const {
          state = 'declined',
          capturedOre: taken = 0,
          userId = ledger.riderId,
        } = bankHolds.get(holdId) ?? {};
        unexplained.delete(holdId);
        if (state !== status || taken !== capturedOre || userId !== ledger.riderId) {
          yield `${ledger.bookingId}: ${status} with ${capturedOre} øre, but ${state} with ${taken} øre from ${userId} at the vendor`;
        }
      }
    }
    for (const holdId of unexplained) yield `${holdId} is in no ledger`;
  },

  *'Money captured, due and waived equals the receipts'(evidence) {
    for (const booking of evidence.bookings) {
      const money = moneyOf(evidence, booking);
      const owed = [
        money.capturedOre + money.dueOre + money.waivedOre,
        sumOfLines(booking.fareLines),
        booking.finalOre,
      ];
      if (owed.some(ore => ore !== money.receiptsOre)) {
        yield `${booking.id}: ${JSON.stringify({ finalOre: booking.finalOre, ...money })}`;
      }
    }
  },

  *'Every rider was charged what they had agreed to'({ bookings, agreements }) {
    for (const { id, state, finalOre } of bookings) {
      const { priceOre, feeOre } = agreements.get(id);
      const [least, most] =
        state === 'completed' ? priceOre : [0, state === 'cancelled_by_rider' ? feeOre : 0];
      if (finalOre < least || finalOre > most)
        yield `${id}: ${state} for ${finalOre} øre, not ${least} to ${most}`;
    }
  },

  *'Receipt numbers have no gap and no repeat'({ receipts }) {
    const numbers = [...receipts.values()].map(({ number }) => number).sort((a, b) => a - b);
    for (const [index, number] of numbers.entries()) {
      const previous = numbers[index - 1] ?? 0;
      if (number !== previous + 1) yield `${number} follows ${previous}`;
    }
  },

  *'Every receipt shown as sent reached the mail server'({ receipts, mails }) {
    for (const { number, status, sentTo } of receipts.values()) {
      const mailed = mails.some(
        ({ to, subject }) => to.address === sentTo && subject.startsWith(`Receipt ${number}:`),
      );
      if (status === 'sent' && !mailed) yield `receipt ${number}`;
    }
  },

  *'No job, offer, lock, slot, pickup code or phone number is left'({ leftOver, bookings }) {
    yield* leftOver;
    for (const { id, rider, driver, visibleToDriver } of bookings) {
      if (rider.phone || driver?.phone || visibleToDriver) yield `${id} was not redacted`;
    }
  },

  ...RIDE_INVARIANTS,
  ...RENTAL_INVARIANTS,

  'The server logged no error': ({ errors }) => errors,
};

/** For each invariant, the cases that break it. */
export function judge(evidence: Evidence): [invariant: string, cases: string[]][] {
  return Object.entries(INVARIANTS).map(([name, check]) => [name, [...new Set(check(evidence))]]);
}
