import { createHash, randomUUID } from 'node:crypto';
import type { Firestore, Query } from 'firebase-admin/firestore';
import type { Booking } from '@domain/booking/booking';
import type { CommandRequest } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { HOUR } from '@domain/shared/time';
import { paymentMethodSchema, type PaymentMethod } from '@domain/account/user';
import { requireUser } from '../users/users';
import { consumeRateLimit, type RateLimit } from '../core/limits';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact, type TransactionContext } from '../core/transact';
import { cardVendor } from '../core/paymentService';

const MAX_CARDS = 10;
const CARDS_ADDED: RateLimit = { max: 20, windowMs: HOUR };
export const UNSETTLED: Booking['paymentStatus'][] = [
  'pending',
  'held',
  'needs_card',
  'settling',
  'due',
];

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

function ownCard(cards: PaymentMethod[], id: string): PaymentMethod {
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

  const card = await transact(services, async context => {
    const cards = await readCards(context, userId);
    const known = cards.find(each => each.providerId === providerId);
    if (known || cards.length >= MAX_CARDS) return known;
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
  if (card) return card;
  await tellVendor(services, 'remove', { userId, providerId });
  throw new CommandError('too_many_cards');
}

export async function setDefaultCard(
  services: Services,
  { uid }: Caller,
  { paymentMethodId }: CommandRequest<'setDefaultCard'>,
): Promise<null> {
  const card = await transact(services, async context => {
    const cards = await readCards(context, uid);
    const chosen = ownCard(cards, paymentMethodId);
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
  const { card, heir } = await transact(services, async context => {
    const cards = await readCards(context, uid);
    const card = ownCard(cards, paymentMethodId);
    const { docs } = await context.tx.get(unsettledBookings(context.db, uid));
    // A payment due is settled with any card, so it holds on to none.
    const inUse = docs.some(
      booking =>
        booking.get('paymentMethodId') === card.id && booking.get('paymentStatus') !== 'due',
    );
    if (inUse) throw new CommandError('card_in_use');

    context.tx.delete(context.db.doc(`paymentMethods/${card.id}`));
    const others = cards.filter(other => other !== card);
    const heir = card.isDefault ? others[0] : undefined;
    if (heir) markDefault(context, others, heir);
    return { card, heir };
  });
  await tellVendor(services, 'remove', card);
  if (heir) await tellVendor(services, 'setDefault', heir);
  return null;
}

/** Goes by the vendor's own list, which also holds any card whose removal it missed. */
export async function forgetCardsAtVendor({ payments }: Services, userId: string): Promise<void> {
  if (!payments) return;
  for (const { providerId } of await payments.listMethods(userId)) {
    await payments.remove({ key: randomUUID(), userId, providerId });
  }
}
