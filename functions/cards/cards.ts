import { createHash, randomUUID } from 'node:crypto';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { MAX_CARDS } from '@domain/account/card';
import { bookingSchema, type Booking } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { HOUR } from '@domain/shared/time';
import { paymentMethodSchema, type PaymentMethod } from '@domain/account/user';
import { findUser, requireUser } from '../users/users';
import { consumeRateLimit, type RateLimit } from '../core/limits';
import type { Services } from '../core/services';
import type { Caller, JobHandler } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { cardVendor } from '../core/paymentService';

const CARDS_ADDED: RateLimit = { max: 20, windowMs: HOUR };
const UNSETTLED: Booking['paymentStatus'][] = ['pending', 'held', 'needs_card', 'settling', 'due'];

export function cardsOf(db: Firestore, uid: string): Query {
  return db.collection('paymentMethods').where('userId', '==', uid);
}

/** The rider's open bookings, and the ended ones whose money has not come to rest. */
export function unsettledBookings(db: Firestore, uid: string): Query {
  return db
    .collection('bookings')
    .where('riderId', '==', uid)
    .where('paymentStatus', 'in', UNSETTLED);
}

async function readCards({ db, tx }: TransactionContext, uid: string): Promise<PaymentMethod[]> {
  const { docs } = await tx.get(cardsOf(db, uid));
  return docs.map(document => paymentMethodSchema.parse(document.data()));
}

function requireCard(cards: PaymentMethod[], id: string): PaymentMethod {
  const card = cards.find(each => each.id === id);
  if (!card) throw new CommandError('not_found');
  return card;
}

function markDefault(
  { db, tx }: TransactionContext,
  cards: PaymentMethod[],
  chosen: PaymentMethod,
): void {
  for (const { id } of cards)
    tx.update(db.doc(`paymentMethods/${id}`), { isDefault: id === chosen.id });
}

/** Our own list decides what can be charged, so a vendor that fails here is only logged. */
async function tellVendor(
  services: Services,
  action: 'setDefault' | 'remove',
  card: Pick<PaymentMethod, 'userId' | 'providerId'>,
): Promise<void> {
  const { userId, providerId } = card;
  try {
    await services.payments?.[action]({ key: randomUUID(), userId, providerId });
  } catch (error) {
    services.log.warn(`The card vendor did not confirm ${action} for user ${userId}.`, error);
  }
}

export async function addCard(
  services: Services,
  { uid: userId }: Caller,
  { token }: CommandRequest<'addCard'>,
): Promise<PaymentMethod> {
  const vendor = cardVendor(services);
  await requireUser(services, userId);
  await consumeRateLimit(services, `addCard:${userId}`, CARDS_ADDED);
  // The same token makes the same key, so a repeated call adds no second card.
  const key = createHash('sha256').update(`${userId}:${token}`).digest('hex');
  const { providerId, brand, last4 } = await vendor
    .addMethod({ key, userId, token })
    .catch((error: unknown) => {
      if (error instanceof CommandError) throw error;
      services.log.warn('The card vendor did not answer addMethod.', error);
      throw new CommandError('payment_timeout');
    });

  const result = await transact(services, async context => {
    const [cards, user] = await Promise.all([
      readCards(context, userId),
      findUser(context, userId),
    ]);
    // The account may have been deleted while the vendor was asked.
    if (!user) return 'not_allowed';
    const known = cards.find(each => each.providerId === providerId);
    if (known) return known;
    if (cards.length >= MAX_CARDS) return 'too_many_cards';
    const ref = context.db.collection('paymentMethods').doc();
    const added: PaymentMethod = {
      id: ref.id,
      userId,
      providerId,
      brand,
      last4,
      isDefault: cards.length === 0,
    };
    context.tx.create(ref, added);
    return added;
  });
  if (typeof result !== 'string') return result;
  await tellVendor(services, 'remove', { userId, providerId });
  throw new CommandError(result);
}

export async function setDefaultCard(
  services: Services,
  { uid }: Caller,
  { paymentMethodId }: CommandRequest<'setDefaultCard'>,
): Promise<null> {
  const card = await transact(services, async context => {
    const cards = await readCards(context, uid);
    const chosen = requireCard(cards, paymentMethodId);
    markDefault(context, cards, chosen);
    return chosen;
  });
  await tellVendor(services, 'setDefault', card);
  return null;
}

export async function removeCard(
  services: Services,
  { uid }: Caller,
  { paymentMethodId }: CommandRequest<'removeCard'>,
): Promise<null> {
  const removal = await transact(services, async context => {
    const { db, tx } = context;
    const [document, cards, { docs }] = await Promise.all([
      tx.get(db.doc(`paymentMethods/${paymentMethodId}`)),
      readCards(context, uid),
      tx.get(unsettledBookings(db, uid)),
    ]);
    // An earlier call, whose reply was lost, has removed it.
    if (!document.exists) return null;
    const card = requireCard(cards, paymentMethodId);
    // A payment due is settled with any card, so it holds on to none.
    const inUse = docs
      .map(booking => bookingSchema.parse(booking.data()))
      .some(booking => booking.paymentMethodId === card.id && booking.paymentStatus !== 'due');
    if (inUse) throw new CommandError('card_in_use');

    tx.delete(document.ref);
    const others = cards.filter(other => other !== card);
    const newDefault = card.isDefault ? others[0] : undefined;
    if (newDefault) markDefault(context, others, newDefault);
    return { card, newDefault };
  });
  if (removal) await tellVendor(services, 'remove', removal.card);
  if (removal?.newDefault) await tellVendor(services, 'setDefault', removal.newDefault);
  return null;
}

/** Goes by the vendor's own list, which also holds any card whose removal it missed. */
export const removeVendorCards: JobHandler<'removeVendorCards'> = async (
  { payments },
  { userId },
) => {
  if (!payments) return;
  for (const { providerId } of await payments.listMethods(userId)) {
    await payments.remove({ key: randomUUID(), userId, providerId });
  }
};
