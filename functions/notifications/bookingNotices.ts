import type { BOOKING_NOTICE_EVENTS } from '@domain/account/notice';
import type { Booking } from '@domain/booking/booking';
import { formats } from '@domain/shared/format';
import { cancellationNotice } from './cancellationNotice';
import { notifyWhen, type NoticeDefinitions, type NoticeFacts } from './definition';

function needsCard({ paymentStatus }: Booking): boolean {
  return paymentStatus === 'needs_card';
}

function isPaymentDue({ paymentStatus }: Booking): boolean {
  return paymentStatus === 'due';
}

/** Unlike `summary`, this also dates a ride that was booked for now. */
function describePastTrip({ booking, service, language }: NoticeFacts): string {
  const { pickup, dropoff, scheduledFor, createdAt } = booking;
  const places = dropoff ? `${pickup.label} – ${dropoff.label}` : pickup.label;
  return `${service}, ${places}, ${formats[language].dateTime(scheduledFor ?? createdAt)}`;
}

function isReceiptSent({ receiptStatus }: Booking): boolean {
  return receiptStatus === 'sent';
}

export const bookingNotices: NoticeDefinitions<typeof BOOKING_NOTICE_EVENTS> = {
  cancelled: cancellationNotice,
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
  payment_due: {
    getRecipients: notifyWhen('rider', isPaymentDue),
    isCurrent: isPaymentDue,
    mail: 'always',
    text: {
      en: facts => [
        'A trip is unpaid',
        `${describePastTrip(facts)}. ${formats.en.money(facts.booking.dueOre)} is left to pay. Settle it under Trips before you book again.`,
      ],
      nb: facts => [
        'En tur er ikke betalt',
        `${describePastTrip(facts)}. ${formats.nb.money(facts.booking.dueOre)} gjenstår. Gjør opp under Turer før du bestiller igjen.`,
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
