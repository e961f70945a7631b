import type { NoticeEvent } from '@domain/account/notice';
import type { Booking } from '@domain/booking/booking';
import { formats } from '@domain/shared/format';
import type { Language } from '@domain/shared/language';
import { serviceName } from '@domain/booking/wording';
import type { Party } from '../bookings/store';

/** The rider's name is omitted, since a host's notice can outlive the rider's account. */
interface Facts {
  /** Such as "Taxi, Aker Brygge, 8 Jan 2027, 14:30". */
  booking: string;
  service: string;
  driver: string;
  vehicle: string;
  amount: string;
}

interface Texts {
  events: Record<NoticeEvent, [title: string, body: string]>;
  /** By `cancelReason`. */
  reasons: Record<string, string>;
  free: string;
  fee: string;
}

const TEXTS: Record<Language, (facts: Facts) => Texts> = {
  en: ({ booking, service, driver, vehicle, amount }) => ({
    events: {
      accepted: ['Ride accepted', `${driver}, ${vehicle}`],
      arrived: ['Ready at the pickup', `Look for ${vehicle}.`],
      cancelled: ['Booking cancelled', `${booking}.`],
      no_driver: ['We found no driver', `${booking}.`],
      needs_card: [
        'Your booking needs another card',
        `${booking}. We could not renew the reservation on your card. Choose another under Trips, or the booking is cancelled at no cost.`,
      ],
      receipt_sent: ['Receipt emailed', `${service}, ${amount}`],
      new_rental: ['New rental', `${booking}. ${vehicle} is booked.`],
      delayed: [
        'Your rental is not back yet',
        `${booking}. The previous renter is late. Under Trips you can choose another, or cancel at no cost.`,
      ],
      overdue: ['The rental is overdue', `${vehicle} is now due back.`],
    },
    reasons: { card_failed: 'We could not reserve the price on your card.' },
    free: 'You have not been charged.',
    fee: `The fee is ${amount}.`,
  }),
  nb: ({ booking, service, driver, vehicle, amount }) => ({
    events: {
      accepted: ['Turen er godtatt', `${driver}, ${vehicle}`],
      arrived: ['Klar på hentestedet', `Se etter ${vehicle}.`],
      cancelled: ['Bestillingen er avlyst', `${booking}.`],
      no_driver: ['Vi fant ingen sjåfør', `${booking}.`],
      needs_card: [
        'Bestillingen trenger et annet kort',
        `${booking}. Vi fikk ikke fornyet reservasjonen på kortet. Velg et annet under Turer, ellers avbestilles den gratis.`,
      ],
      receipt_sent: ['Kvittering på e-post', `${service}, ${amount}`],
      new_rental: ['Ny utleie', `${booking}. ${vehicle} er bestilt.`],
      delayed: [
        'Det du har leid, er ikke tilbake',
        `${booking}. Forrige leietaker er sen. Under Turer kan du velge noe annet, eller avbestille gratis.`,
      ],
      overdue: ['Leietiden er ute', `${vehicle} skal leveres nå.`],
    },
    reasons: { card_failed: 'Vi fikk ikke reservert beløpet på kortet.' },
    free: 'Du er ikke belastet.',
    fee: `Gebyret er ${amount}.`,
  }),
};

function factsOf(booking: Booking, language: Language): Facts {
  const { serviceCode, pickup, scheduledFor, vehicle } = booking;
  const format = formats[language];
  const service = serviceName(serviceCode, language);
  const when = scheduledFor === null ? [] : [format.dateTime(scheduledFor)];
  return {
    service,
    booking: [service, pickup.label, ...when].join(', '),
    driver: booking.driver?.name ?? '',
    vehicle: vehicle ? `${vehicle.model}, ${vehicle.plateOrName}` : '',
    amount: format.money(booking.finalOre ?? booking.quoteOre),
  };
}

export function noticeText(
  event: NoticeEvent,
  booking: Booking,
  reader: Party,
  language: Language,
): { title: string; body: string } {
  const { events, reasons, free, fee } = TEXTS[language](factsOf(booking, language));
  const [title, body] = events[event];
  const calledOff = event === 'cancelled' || event === 'no_driver';
  if (!calledOff || reader === 'driver') return { title, body };
  const sentences = [body, reasons[booking.cancelReason ?? ''], booking.finalOre ? fee : free];
  return { title, body: sentences.filter(Boolean).join(' ') };
}
