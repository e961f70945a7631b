import type { BOOKING_NOTICE_EVENTS } from '@domain/account/notice';
import type { Booking } from '@domain/booking/booking';
import { notifyWhen, type NoticeDefinitions, type NoticeFacts, type Recipient } from './definition';

/** Whoever cancelled is not told. */
function getCancellationRecipients(before: Booking, after: Booking): Recipient[] {
  const { state, cancelReason, driverId } = after;
  const isCancelled = state === 'cancelled_by_rider' || state === 'cancelled_by_driver';
  if (!isCancelled || state === before.state) return [];
  const isImposed = cancelReason === 'operator' || cancelReason === 'driver_silent';
  const recipients: Recipient[] = [];
  if (state === 'cancelled_by_driver' || cancelReason !== null) recipients.push({ party: 'rider' });
  if (driverId && (state === 'cancelled_by_rider' || isImposed))
    recipients.push({ party: 'driver' });
  return recipients;
}

function describeCancellation({ booking, party, language, summary, amount }: NoticeFacts): string {
  if (party === 'driver') return `${summary}.`;
  const { cardFailed, free, fee } = {
    en: {
      cardFailed: 'We could not reserve the price on your card.',
      free: 'You have not been charged.',
      fee: `The fee is ${amount}.`,
    },
    nb: {
      cardFailed: 'Vi fikk ikke reservert beløpet på kortet.',
      free: 'Du er ikke belastet.',
      fee: `Gebyret er ${amount}.`,
    },
  }[language];
  const reason = booking.cancelReason === 'card_failed' ? [cardFailed] : [];
  return [`${summary}.`, ...reason, booking.finalOre ? fee : free].join(' ');
}

function needsCard({ paymentStatus }: Booking): boolean {
  return paymentStatus === 'needs_card';
}

function isReceiptSent({ receiptStatus }: Booking): boolean {
  return receiptStatus === 'sent';
}

export const bookingNotices: NoticeDefinitions<typeof BOOKING_NOTICE_EVENTS> = {
  cancelled: {
    getRecipients: getCancellationRecipients,
    isCurrent: () => true,
    mail: 'if_scheduled',
    text: {
      en: facts => ['Booking cancelled', describeCancellation(facts)],
      nb: facts => ['Bestillingen er avlyst', describeCancellation(facts)],
    },
  },
  needs_card: {
    getRecipients: notifyWhen('rider', needsCard),
    isCurrent: needsCard,
    mail: 'if_scheduled',
    text: {
      en: ({ summary }) => [
        'Your booking needs another card',
        `${summary}. We could not renew the reservation on your card. Choose another under Trips, or the booking is cancelled at no cost.`,
      ],
      nb: ({ summary }) => [
        'Bestillingen trenger et annet kort',
        `${summary}. Vi fikk ikke fornyet reservasjonen på kortet. Velg et annet under Turer, ellers avbestilles den gratis.`,
      ],
    },
  },
  receipt_sent: {
    getRecipients: notifyWhen('rider', isReceiptSent),
    isCurrent: isReceiptSent,
    text: {
      en: ({ service, amount }) => ['Receipt emailed', `${service}, ${amount}`],
      nb: ({ service, amount }) => ['Kvittering på e-post', `${service}, ${amount}`],
    },
  },
};
