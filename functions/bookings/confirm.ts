import { bookingSchema, type Booking } from '@domain/booking/booking';
import type { Moved } from '@domain/commands/ride';
import { CommandError } from '@domain/errors';
import type { User } from '@domain/account/user';
import type { Services } from '../core/services';
import type { Caller } from '../core/subject';
import { transact, type Work } from '../core/transact';
import { beginAttempt, finishAttempt } from '../payments/attempts';
import { ledgerIn, ledgerRef } from '../payments/bills';
import { cardRefs, presentCard } from '../payments/cards';
import { fullCover, renewalTime, type Bill } from '../payments/ledger';
import { cardVendor } from '../payments/paymentService';
import { bookingIn, bookingRef } from './store';

interface ConfirmRequest {
  bookingId: string;
  paymentMethodId: string;
  seenPriceOre: number;
}

const UNTOUCHED = {
  state: 'requested',
  finalOre: null,
  paymentIntentId: '',
  paymentStatus: 'pending',
  dueOre: 0,
  cancelReason: null,
  receiptStatus: null,
  isRated: false,
  endedAt: null,
} as const;

/** The fields of a new booking that differ between rides and rentals. */
export type Draft<B extends Booking> = Omit<
  B,
  | keyof typeof UNTOUCHED
  | 'id'
  | 'riderId'
  | 'rider'
  | 'paymentMethodId'
  | 'createdAt'
  | 'updatedAt'
>;

export interface ConfirmSteps<B extends Booking> {
  /** Checks the request and prices it. Its reads are no part of the transaction. */
  draft(ridersOpenBookings: Promise<Booking[]>): Promise<Draft<B>>;
  /** Takes the booking's locks, without reading. The subject's `afterAbandon` gives them up. */
  reserve(work: Work, booking: B): void;
  /** Moves the booking on from `requested`, once it has all its holds. It may read first. */
  promote(work: Work, booking: B): B | Promise<B>;
}

async function openOrUnpaid({ db }: Services, riderId: string): Promise<Booking[]> {
  const { docs } = await db
    .collection('bookings')
    .where('riderId', '==', riderId)
    .where('paymentStatus', 'in', ['held', 'needs_card', 'due'])
    .get();
  return docs.map(document => bookingSchema.parse(document.data()));
}

async function checkedDraft<B extends Booking>(
  services: Services,
  { uid }: Caller,
  { seenPriceOre }: ConfirmRequest,
  steps: ConfirmSteps<B>,
): Promise<Draft<B>> {
  const reading = openOrUnpaid(services, uid);
  const [others, draft] = await Promise.all([reading, steps.draft(reading)]);
  if (others.some(other => other.paymentStatus === 'due')) throw new CommandError('payment_due');
  if (draft.quoteOre !== seenPriceOre) throw new CommandError('price_changed', draft.quoteOre);
  return draft;
}

/**
 * Confirm, in three steps: commit the booking as `requested`, authorise, promote. It ends as one
 * booking with all its holds, or as neither. A repeat joins the first call or gets its result.
 */
export async function confirmBooking<B extends Booking>(
  services: Services,
  caller: Caller,
  request: ConfirmRequest,
  steps: ConfirmSteps<B>,
): Promise<Moved> {
  cardVendor(services);
  const { uid: riderId } = caller;
  const { bookingId: id, paymentMethodId } = request;
  // A refusal waits until we know that this is no repeat, which its own booking could block.
  const drafting = Promise.allSettled([checkedDraft(services, caller, request, steps)]);

  const bill = await transact(services, async (work): Promise<Bill> => {
    const { db, tx, now } = work;
    const [bookingDocument, ledgerDocument, userDocument, ...cardDocuments] = await tx.getAll(
      bookingRef(db, id),
      ledgerRef(db, id),
      db.doc(`users/${riderId}`),
      ...cardRefs(db, riderId, paymentMethodId),
    );
    const [draft] = await drafting;
    const existing = bookingIn(bookingDocument);
    const ledger = ledgerIn(ledgerDocument, existing ?? { id, riderId });
    const user = userDocument?.data() as User | undefined;
    if (!user || ledger.riderId !== riderId) throw new CommandError('not_allowed');
    if (existing) return { booking: existing, ledger };
    if (draft.status === 'rejected') throw draft.reason;

    const card = presentCard(work, riderId, cardDocuments);
    const rider = { name: user.name, phone: user.phone };
    const known = { id, riderId, rider, paymentMethodId, createdAt: now, updatedAt: now };
    const booking = bookingSchema.parse({ ...draft.value, ...UNTOUCHED, ...known }) as B;
    tx.create(bookingRef(db, id), booking);
    steps.reserve(work, booking);
    ledger.renewAt = renewalTime(booking, now);
    return beginAttempt(work, { booking, ledger }, 'confirm', card, fullCover(booking));
  });

  if (bill.booking.state !== 'requested') return { state: bill.booking.state };
  const { state } = await finishAttempt(services, bill.ledger, steps.promote);
  return { state };
}
