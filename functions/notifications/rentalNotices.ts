import { hasEnded, type Booking } from '@domain/booking/booking';
import type { RENTAL_NOTICE_EVENTS } from '@domain/rental/booking';
import { isOverdue } from '@domain/rental/terms';
import { notifyWhen, type NoticeDefinitions } from './definition';

function isDelayed(booking: Booking): boolean {
  return booking.kind === 'rental' && booking.delay === 'waiting';
}

export const rentalNotices: NoticeDefinitions<typeof RENTAL_NOTICE_EVENTS> = {
  new_rental: {
    getRecipients(before, after) {
      const isNewToHost = after.state !== before.state || after.driverId !== before.driverId;
      return after.state === 'confirmed' && isNewToHost ? [{ party: 'driver' }] : [];
    },
    isCurrent: booking => !hasEnded(booking),
    mail: 'always',
    text: {
      en: ({ summary, vehicle }) => ['New rental', `${summary}. ${vehicle} is booked.`],
      nb: ({ summary, vehicle }) => ['Ny utleie', `${summary}. ${vehicle} er bestilt.`],
    },
  },
  delayed: {
    getRecipients: notifyWhen('rider', isDelayed),
    isCurrent: isDelayed,
    text: {
      en: ({ summary }) => [
        'Your rental is not back yet',
        `${summary}. The previous renter is late. Under Trips you can choose another, or cancel at no cost.`,
      ],
      nb: ({ summary }) => [
        'Det du har leid, er ikke tilbake',
        `${summary}. Forrige leietaker er sen. Under Turer kan du velge noe annet, eller avbestille gratis.`,
      ],
    },
  },
  overdue: {
    isCurrent: (booking, now) => booking.kind === 'rental' && isOverdue(booking, now),
    text: {
      en: ({ vehicle }) => ['The rental is overdue', `${vehicle} is now due back.`],
      nb: ({ vehicle }) => ['Leietiden er ute', `${vehicle} skal leveres nå.`],
    },
  },
};
