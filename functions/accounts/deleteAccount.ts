import type { Firestore, Query } from 'firebase-admin/firestore';
import { CommandError } from '@domain/errors';
import { queryOpenBookingsOfDriver } from '../bookings/store';
import { cardsOf, forgetCardsAtVendor, UNSETTLED, unsettledBookings } from '../cards/cards';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { transact } from '../core/transact';
import { issueReceipt } from '../receipts/receipts';
import { findLogin } from '../core/logins';
import { userRef } from '../users/users';

function ofRider(db: Firestore, collection: string, uid: string): Query {
  return db.collection(collection).where('riderId', '==', uid).select();
}

/** With no card and no driver profile, nothing new can start while the rest is removed. */
function closeForBusiness(services: Services, uid: string): Promise<void> {
  return transact(services, async ({ db, tx }) => {
    for (const open of [unsettledBookings(db, uid), queryOpenBookingsOfDriver(db, uid)]) {
      if (!(await tx.get(open.limit(1))).empty) throw new CommandError('account_in_use');
    }
    for (const card of (await tx.get(cardsOf(db, uid))).docs) tx.delete(card.ref);
    for (const collection of ['driverProfiles', 'driverStatus', 'ratingWindows']) {
      tx.delete(db.collection(collection).doc(uid));
    }
  });
}

async function eraseHistory(services: Services, uid: string): Promise<void> {
  const { db } = services;
  const bookings = await ofRider(db, 'bookings', uid)
    .select('receiptStatus', 'paymentStatus')
    .get();
  // Another device may have added a card and booked. Deleting that booking would orphan its holds.
  if (bookings.docs.some(booking => UNSETTLED.includes(booking.get('paymentStatus')))) {
    throw new CommandError('account_in_use');
  }
  for (const booking of bookings.docs) {
    if (booking.get('receiptStatus') === 'queued')
      await issueReceipt(services, { bookingId: booking.id });
  }

  const [ratings, receipts] = await Promise.all([
    ofRider(db, 'ratings', uid).get(),
    ofRider(db, 'receipts', uid).get(),
  ]);
  const writer = db.bulkWriter();
  await Promise.all([
    ...[...bookings.docs, ...ratings.docs].map(({ ref }) => writer.delete(ref)),
    ...receipts.docs.map(({ ref }) => writer.update(ref, { sentTo: '' })),
    writer.close(),
  ]);
}

/** The login goes last, so that the user can ask again if a step fails. */
export async function deleteAccount(services: Services, { uid }: Caller): Promise<null> {
  await closeForBusiness(services, uid);
  await forgetCardsAtVendor(services, uid);
  await eraseHistory(services, uid);
  await services.db.recursiveDelete(userRef(services.db, uid));
  if (await findLogin(services, { uid })) await services.auth.deleteUser(uid);
  return null;
}
