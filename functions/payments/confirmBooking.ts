import { bookingSchema, MAX_OPEN_BOOKINGS, type Booking } from '@domain/booking/booking';
import type { TransitionResult } from '@domain/commands/booking';
import { CommandError } from '@domain/errors';
import { createAdmissionQueue } from '../core/admissionQueue';
import { hashRequest } from '../core/requestHash';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { parseUser, userRef } from '../users/users';
import { beginAttempt, finishAttempt, type Promote } from './attempts';
import { ledgerIn, ledgerRef } from './bills';
import { cardRefs, listOpenOrUnpaidBookings, presentCard } from './cards';
import { fullCover, type Bill } from './ledger';
import { cardVendor } from '../core/paymentService';
import { parseBooking, bookingRef } from '../bookings/store';

interface ConfirmRequest {
  bookingId: string;
  paymentMethodId: string;
  seenPriceOre: number;
}

/** About this many first steps keep one CPU busy while they wait for Firestore. */
const MAX_CONCURRENT_FIRST_STEPS = 8;
const MAX_SLOT_MS = 250;
const admit = createAdmissionQueue(MAX_CONCURRENT_FIRST_STEPS, MAX_SLOT_MS);

const UNTOUCHED = {
  state: 'requested',
  finalOre: null,
  card: null,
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
  draft(): Promise<Draft<B>>;
  /** Throws if the booking conflicts with the rider's other open ones, concurrent Confirms included. */
  checkConflicts?(draft: Draft<B>, openBookings: Booking[]): void;
  /**
   * Takes the booking's locks, and may read first. It resolves to the booking if it changed any
   * field. The module's rollback gives the locks up.
   */
  reserve(context: TransactionContext, booking: B): void | Promise<B>;
  /** Moves the booking on from `requested`, once it has all its holds. */
  promote: Promote<B>;
}

function validateDraft<B extends Booking>(
  draft: Draft<B>,
  others: Booking[],
  { seenPriceOre }: ConfirmRequest,
  steps: ConfirmSteps<B>,
): void {
  const openBookings = others.filter(other => other.paymentStatus !== 'due');
  steps.checkConflicts?.(draft, openBookings);
  if (openBookings.length < others.length) throw new CommandError('payment_due');
  if (openBookings.length >= MAX_OPEN_BOOKINGS) throw new CommandError('too_many_bookings');
  if (draft.quoteOre !== seenPriceOre) throw new CommandError('price_changed', draft.quoteOre);
}

/** Step one. For a repeat, it resolves to the stored bill. */
function createRequestedBooking<B extends Booking>(
  services: Services,
  riderId: string,
  request: ConfirmRequest,
  steps: ConfirmSteps<B>,
): Promise<Bill> {
  const requestHash = hashRequest(request);
  const { bookingId: id, paymentMethodId } = request;
  // A refusal waits until we know that this is no repeat, which its own booking could block.
  const drafting = Promise.allSettled([steps.draft()]);

  return transact(services, async (context): Promise<Bill> => {
    const { db, tx, now } = context;
    const documentRead = tx.getAll(
      ...cardRefs(db, riderId, paymentMethodId),
      bookingRef(db, id),
      ledgerRef(db, id),
      userRef(db, riderId),
    );
    const [documents, others, [draft]] = await Promise.all([
      documentRead,
      listOpenOrUnpaidBookings(db, riderId, documentRead),
      drafting,
    ]);
    const [bookingDocument, ledgerDocument, userDocument] = documents.slice(-3);
    const existing = parseBooking(bookingDocument);
    const ledger = ledgerIn(ledgerDocument, existing ?? { id, riderId });
    const user = parseUser(userDocument);
    if (!user || ledger.riderId !== riderId) throw new CommandError('not_allowed');
    if (existing) {
      const isRepeat = ledger.requestHash === null || ledger.requestHash === requestHash;
      if (isRepeat) return { booking: existing, ledger };
      throw new CommandError(
        existing.state === 'requested' ? 'payment_timeout' : 'request_conflict',
      );
    }
    if (draft.status === 'rejected') throw draft.reason;
    validateDraft(draft.value, others, request, steps);

    const rider = { name: user.name, phone: user.phone };
    const known = { id, riderId, rider, paymentMethodId, createdAt: now, updatedAt: now };
    const drafted = bookingSchema.parse({ ...draft.value, ...UNTOUCHED, ...known }) as B;
    const booking = (await steps.reserve(context, drafted)) ?? drafted;
    const card = presentCard(context, riderId, documents);
    tx.create(bookingRef(db, id), booking);
    ledger.requestHash = requestHash;
    return beginAttempt(
      context,
      { booking, ledger },
      { kind: 'confirm' },
      card,
      fullCover(booking),
    );
  });
}

/**
 * Confirm, in three steps: commit the booking as `requested`, authorise, promote. It ends as one
 * booking with all its holds, or as neither. A repeat with the same content joins the first call
 * or gets its result. One with other content is refused.
 */
export async function confirmBooking<B extends Booking>(
  services: Services,
  { uid: riderId }: Pick<Caller, 'uid'>,
  request: ConfirmRequest,
  steps: ConfirmSteps<B>,
): Promise<TransitionResult> {
  cardVendor(services);
  const bill = await admit(() => createRequestedBooking(services, riderId, request, steps));
  if (bill.booking.state !== 'requested') return { state: bill.booking.state };
  const { booking } = await finishAttempt(services, bill.ledger, steps.promote);
  return { state: booking.state };
}
