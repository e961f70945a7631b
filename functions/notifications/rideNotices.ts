import { hasEnded, hasJustEnded, type Booking, type Ride } from '@domain/booking/booking';
import type { RIDE_NOTICE_EVENTS } from '@domain/ride/booking';
import { ONLINE_LEAD_MS } from '@domain/ride/reservation';
import { SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { formats } from '@domain/shared/format';
import { MINUTE } from '@domain/shared/time';
import { notifyWhen, type NoticeDefinitions, type NoticeFacts, type Recipient } from './definition';

const SEARCH_LEAD_MINUTES = SEARCH_LEAD_MS / MINUTE;
const ONLINE_LEAD_MINUTES = ONLINE_LEAD_MS / MINUTE;

function asRide(booking: Booking): Ride | undefined {
  return booking.kind === 'ride' ? booking : undefined;
}

function isOpen(booking: Booking): boolean {
  return !hasEnded(booking);
}

function isScheduled({ state }: Booking): boolean {
  return state === 'scheduled';
}

function isReserved(booking: Booking): boolean {
  return isOpen(booking) && Boolean(asRide(booking)?.reservation);
}

function needsDriver(booking: Booking): boolean {
  return isOpen(booking) && !booking.driverId && !isReserved(booking);
}

function hasReplacementFailed(booking: Booking): boolean {
  const status = asRide(booking)?.replacement?.status;
  return status === 'declined' || status === 'failed';
}

function wasChanged(before: Booking, after: Booking): boolean {
  return asRide(before)?.changeCount !== asRide(after)?.changeCount;
}

function getChangeRecipients(before: Booking, after: Booking): Recipient[] {
  const ride = asRide(after);
  const userId = ride?.driverId ?? ride?.reservation?.driverId;
  if (!ride || !userId || !wasChanged(before, after)) return [];
  return [{ party: 'driver', userId, occurrence: ride.changeCount }];
}

/** A recipient for one reservation of `booking`, which can be reserved several times. */
function listReservationRecipient(booking: Booking, party: Recipient['party']): Recipient[] {
  const reservation = asRide(booking)?.reservation;
  if (!reservation) return [];
  const userId = party === 'driver' ? reservation.driverId : booking.riderId;
  return [{ party, userId, occurrence: reservation.reservedAt }];
}

/** `summary` without the address, which a driver learns only from the offer. */
function summarizeForDriver({ booking, service, language }: NoticeFacts): string {
  if (booking.scheduledFor === null) return service;
  return `${service}, ${formats[language].dateTime(booking.scheduledFor)}`;
}

function describeReservation({ booking, language }: NoticeFacts): string {
  const reservation = asRide(booking)?.reservation;
  if (!reservation) {
    return {
      en: `No driver is promised yet. We tell you if one reserves the ride, and otherwise search ${SEARCH_LEAD_MINUTES} minutes before.`,
      nb: `Ingen sjåfør er lovet ennå. Vi sier fra hvis noen reserverer turen, og leter ellers ${SEARCH_LEAD_MINUTES} minutter før.`,
    }[language];
  }
  const { driver, vehicle } = reservation;
  const reservedBy = { en: 'Reserved by', nb: 'Reservert av' }[language];
  return `${reservedBy} ${driver.name}, ${vehicle.model}, ${vehicle.plateOrName}.`;
}

function describePreorder(facts: NoticeFacts): string {
  return `${facts.summary}. ${describeReservation(facts)}`;
}

function describeConfirmation(facts: NoticeFacts): string {
  const ride = asRide(facts.booking);
  const route = ride ? [...ride.stops, ride.dropoff].map(({ label }) => label).join(' – ') : '';
  const to = { en: 'To', nb: 'Til' }[facts.language];
  return `${facts.summary}. ${to} ${route}, ${facts.amount}. ${describeReservation(facts)}`;
}

function describeReminder(facts: NoticeFacts): string {
  if (facts.party === 'rider') return describePreorder(facts);
  const condition = {
    en: `Be online ${ONLINE_LEAD_MINUTES} minutes before, or your reservation lapses.`,
    nb: `Vær pålogget ${ONLINE_LEAD_MINUTES} minutter før, ellers faller reservasjonen bort.`,
  }[facts.language];
  return `${summarizeForDriver(facts)}. ${condition}`;
}

function describeFailedReplacement({ booking, summary, language }: NoticeFacts): string {
  const { declined, failed, advice } = {
    en: {
      declined: 'Your card was declined for the new ride.',
      failed: 'We could not book a new ride.',
      advice: 'You have not been charged. Please book again.',
    },
    nb: {
      declined: 'Kortet ble avvist for den nye turen.',
      failed: 'Vi fikk ikke bestilt en ny tur.',
      advice: 'Du er ikke belastet. Bestill på nytt.',
    },
  }[language];
  const isDeclined = asRide(booking)?.replacement?.status === 'declined';
  return `${summary}. ${isDeclined ? declined : failed} ${advice}`;
}

export const rideNotices: NoticeDefinitions<typeof RIDE_NOTICE_EVENTS> = {
  accepted: {
    getRecipients: notifyWhen('rider', ({ state }) => state === 'accepted'),
    isCurrent: isOpen,
    text: {
      en: ({ driver, vehicle }) => ['Ride accepted', `${driver}, ${vehicle}`],
      nb: ({ driver, vehicle }) => ['Turen er godtatt', `${driver}, ${vehicle}`],
    },
  },
  arrived: {
    getRecipients: notifyWhen('rider', ({ state }) => state === 'arrived'),
    isCurrent: ({ state }) => state === 'arrived',
    text: {
      en: ({ vehicle }) => ['Ready at the pickup', `Look for ${vehicle}.`],
      nb: ({ vehicle }) => ['Klar på hentestedet', `Se etter ${vehicle}.`],
    },
  },
  no_driver: {
    getRecipients: notifyWhen('rider', ({ state }) => state === 'no_driver'),
    isCurrent: () => true,
    mail: 'if_scheduled',
    text: {
      en: ({ summary }) => ['We found no driver', `${summary}. You have not been charged.`],
      nb: ({ summary }) => ['Vi fant ingen sjåfør', `${summary}. Du er ikke belastet.`],
    },
  },
  ride_changed: {
    getRecipients: getChangeRecipients,
    isCurrent: isOpen,
    text: {
      en: facts => ['The rider changed the trip', `${summarizeForDriver(facts)}, ${facts.amount}`],
      nb: facts => ['Passasjeren endret turen', `${summarizeForDriver(facts)}, ${facts.amount}`],
    },
  },
  replacement_failed: {
    getRecipients: notifyWhen('rider', hasReplacementFailed),
    isCurrent: () => true,
    mail: 'always',
    text: {
      en: facts => ['No other driver is coming', describeFailedReplacement(facts)],
      nb: facts => ['Det kommer ingen ny sjåfør', describeFailedReplacement(facts)],
    },
  },
  ride_scheduled: {
    getRecipients: (before, after) =>
      isScheduled(after) && (!isScheduled(before) || wasChanged(before, after))
        ? [{ party: 'rider' }]
        : [],
    isCurrent: isScheduled,
    mail: 'only',
    calendar: true,
    text: {
      en: facts => ['Your ride is booked', describeConfirmation(facts)],
      nb: facts => ['Turen er bestilt', describeConfirmation(facts)],
    },
  },
  ride_reminder: {
    isCurrent: isScheduled,
    mail: 'always',
    text: {
      en: facts => ['Reminder: your ride is soon', describeReminder(facts)],
      nb: facts => ['Påminnelse: turen din er snart', describeReminder(facts)],
    },
  },
  reserved: {
    getRecipients: (before, after) =>
      isReserved(after) && !isReserved(before) ? listReservationRecipient(after, 'rider') : [],
    isCurrent: isReserved,
    mail: 'always',
    text: {
      en: facts => ['A driver has reserved your ride', describePreorder(facts)],
      nb: facts => ['En sjåfør har reservert turen', describePreorder(facts)],
    },
  },
  unreserved: {
    getRecipients: (before, after) =>
      needsDriver(after) ? listReservationRecipient(before, 'rider') : [],
    isCurrent: needsDriver,
    mail: 'always',
    text: {
      en: ({ summary }) => [
        'Your ride is no longer reserved',
        `${summary}. Your booking stands, and we will look for another driver.`,
      ],
      nb: ({ summary }) => [
        'Turen er ikke lenger reservert',
        `${summary}. Bestillingen gjelder fortsatt, og vi vil lete etter en annen sjåfør.`,
      ],
    },
  },
  reservation_ended: {
    getRecipients: (before, after) =>
      hasJustEnded(before, after) ? listReservationRecipient(after, 'driver') : [],
    isCurrent: () => true,
    mail: 'always',
    text: {
      en: facts => [
        'Your reservation has ended',
        `${summarizeForDriver(facts)}. ${isOpen(facts.booking) ? 'The ride was changed, or you or your vehicle were not available.' : 'The ride is off.'}`,
      ],
      nb: facts => [
        'Reservasjonen er falt bort',
        `${summarizeForDriver(facts)}. ${isOpen(facts.booking) ? 'Turen ble endret, eller du eller kjøretøyet var ikke tilgjengelig.' : 'Turen blir ikke noe av.'}`,
      ],
    },
  },
};
