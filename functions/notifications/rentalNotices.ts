import { hasEnded, PARTIES, type Booking, type Party, type Rental } from '@domain/booking/booking';
import { getBookedPoolKey } from '@domain/rental/availability';
import type { RENTAL_NOTICE_EVENTS } from '@domain/rental/booking';
import { calculateDepositOre } from '@domain/rental/deposit';
import { formatRentalName } from '@domain/rental/names';
import { isOverdue } from '@domain/rental/terms';
import { formats } from '@domain/shared/format';
import type { Language } from '@domain/shared/language';
import {
  notifyWhen,
  type NoticeDefinition,
  type NoticeDefinitions,
  type NoticeFacts,
} from './definition';

interface RentalFacts extends NoticeFacts {
  /** Without the bikes' numbers, which can change until hand-over. */
  name: string;
  start: string;
  returnBy: string;
  deposit: string;
}

function buildRentalFacts(facts: NoticeFacts): RentalFacts {
  const { booking, language } = facts;
  if (booking.kind !== 'rental') throw new Error(`Booking ${booking.id} is not a rental.`);
  return {
    ...facts,
    name: booking.serviceCode === 'bike_rental' ? formatRentalName(booking) : facts.vehicle,
    start: formats[language].dateTime(booking.scheduledFor),
    returnBy: formats[language].time(booking.endsAt),
    deposit: formats[language].money(calculateDepositOre(booking)),
  };
}

function defineText(
  texts: Record<Language, (facts: RentalFacts) => [string, string]>,
): NoticeDefinition['text'] {
  return {
    en: facts => texts.en(buildRentalFacts(facts)),
    nb: facts => texts.nb(buildRentalFacts(facts)),
  };
}

/** A `getRecipients` for a change that can happen to one rental more than once. */
function notifyOnEach(
  parties: readonly Party[],
  isChange: (before: Rental, after: Rental) => boolean,
): NoticeDefinition['getRecipients'] {
  return (before, after) =>
    before.kind === 'rental' && after.kind === 'rental' && isChange(before, after)
      ? parties.map(party => ({ party, userId: before[`${party}Id`], occurrence: after.updatedAt }))
      : [];
}

function isOpen(booking: Booking): boolean {
  return !hasEnded(booking);
}

function isDelayed(booking: Booking): boolean {
  return booking.kind === 'rental' && isOpen(booking) && booking.delay === 'waiting';
}

function isWithdrawn(booking: Booking): boolean {
  return booking.kind === 'rental' && isOpen(booking) && booking.isWithdrawn;
}

function isAwaitingHandOver(booking: Booking): boolean {
  return booking.state === 'confirmed' && !isWithdrawn(booking);
}

function isCancelledByRenter({ kind, state, cancelReason }: Booking): boolean {
  return kind === 'rental' && state === 'cancelled_by_rider' && cancelReason === null;
}

function hasNewTerms(before: Rental, after: Rental): boolean {
  return (['scheduledFor', 'endsAt', 'quantity'] as const).some(key => before[key] !== after[key]);
}

function hasNewPool(before: Rental, after: Rental): boolean {
  return (
    before.stationId !== after.stationId || getBookedPoolKey(before) !== getBookedPoolKey(after)
  );
}

export const rentalNotices: NoticeDefinitions<typeof RENTAL_NOTICE_EVENTS> = {
  new_rental: {
    getRecipients(before, after) {
      if (after.state !== 'confirmed') return [];
      if (after.state !== before.state) return [{ party: 'driver' }];
      return after.driverId === before.driverId
        ? []
        : [{ party: 'driver', occurrence: after.updatedAt }];
    },
    isCurrent: isOpen,
    mail: 'always',
    text: defineText({
      en: ({ summary, name }) => ['New rental', `${summary}. ${name} is booked.`],
      nb: ({ summary, name }) => ['Ny utleie', `${summary}. ${name} er bestilt.`],
    }),
  },
  rental_confirmed: {
    getRecipients: notifyWhen('rider', ({ state }) => state === 'confirmed'),
    isCurrent: isOpen,
    mail: 'only',
    calendar: true,
    text: defineText({
      en: ({ summary, name, returnBy, amount, deposit }) => [
        'Rental confirmed',
        `${summary}. ${name}, until ${returnBy}. You pay ${amount} at return, and ${deposit} is held as a deposit. Your pickup code is in the app, under Trips.`,
      ],
      nb: ({ summary, name, returnBy, amount, deposit }) => [
        'Leien er bekreftet',
        `${summary}. ${name}, til ${returnBy}. Du betaler ${amount} ved levering, og ${deposit} er reservert som depositum. Hentekoden finner du i appen, under Turer.`,
      ],
    }),
  },
  rental_updated: {
    getRecipients: notifyOnEach(
      ['rider'],
      (before, after) =>
        after.state === 'confirmed' && (hasNewTerms(before, after) || hasNewPool(before, after)),
    ),
    isCurrent: isOpen,
    mail: 'only',
    calendar: true,
    text: defineText({
      en: ({ summary, name, returnBy, amount, deposit }) => [
        'Your rental is changed',
        `${summary}. ${name}, until ${returnBy}. You pay ${amount} at return, and the deposit is ${deposit}. Your pickup code is the same.`,
      ],
      nb: ({ summary, name, returnBy, amount, deposit }) => [
        'Leien din er endret',
        `${summary}. ${name}, til ${returnBy}. Du betaler ${amount} ved levering, og depositumet er ${deposit}. Hentekoden er den samme.`,
      ],
    }),
  },
  rental_changed: {
    getRecipients: notifyOnEach(['driver'], hasNewTerms),
    isCurrent: isOpen,
    mail: 'always',
    text: defineText({
      en: ({ summary, name, returnBy }) => [
        'Rental changed',
        `It is now: ${summary}. ${name}, until ${returnBy}.`,
      ],
      nb: ({ summary, name, returnBy }) => [
        'Utleien er endret',
        `Nå gjelder: ${summary}. ${name}, til ${returnBy}.`,
      ],
    }),
  },
  rental_reminder: {
    isCurrent: (booking, now) => isAwaitingHandOver(booking) && now < (booking.scheduledFor ?? 0),
    mail: 'always',
    text: defineText({
      en: ({ summary, name }) => [
        'Your rental starts soon',
        `${summary}. ${name}. Have your pickup code ready.`,
      ],
      nb: ({ summary, name }) => [
        'Leien din starter snart',
        `${summary}. ${name}. Ha hentekoden klar.`,
      ],
    }),
  },
  rental_cancelled: {
    getRecipients: notifyWhen('rider', isCancelledByRenter),
    isCurrent: () => true,
    mail: 'only',
    text: defineText({
      en: ({ booking, summary, amount }) => [
        'You cancelled your rental',
        `${summary}. ${booking.finalOre ? `The fee is ${amount}.` : 'You have not been charged.'}`,
      ],
      nb: ({ booking, summary, amount }) => [
        'Du har avbestilt leien',
        `${summary}. ${booking.finalOre ? `Gebyret er ${amount}.` : 'Du er ikke belastet.'}`,
      ],
    }),
  },
  rental_swapped: {
    getRecipients: notifyOnEach(
      ['driver'],
      (before, after) => before.driverId === after.driverId && hasNewPool(before, after),
    ),
    isCurrent: isOpen,
    mail: 'always',
    text: defineText({
      en: ({ summary, name }) => [
        'A renter has swapped',
        `${summary}. The renter takes ${name} instead.`,
      ],
      nb: ({ summary, name }) => [
        'En leietaker har byttet',
        `${summary}. Leietakeren tar ${name} i stedet.`,
      ],
    }),
  },
  // The former host is told nothing of the new station or vehicle.
  rental_swapped_away: {
    getRecipients: notifyOnEach(['driver'], (before, after) => before.driverId !== after.driverId),
    isCurrent: () => true,
    mail: 'always',
    text: defineText({
      en: ({ service, start }) => [
        'A renter has swapped',
        `${service}, ${start}. The renter has moved to another host, and is not coming.`,
      ],
      nb: ({ service, start }) => [
        'En leietaker har byttet',
        `${service}, ${start}. Leietakeren er flyttet til en annen vert, og kommer ikke.`,
      ],
    }),
  },
  rental_withdrawn: {
    getRecipients: notifyOnEach(
      PARTIES,
      (before, after) => isWithdrawn(after) && !isWithdrawn(before),
    ),
    isCurrent: isWithdrawn,
    mail: 'always',
    text: defineText({
      en: ({ party, summary, name }) => [
        'The rental is no longer available',
        `${summary}. We can no longer offer ${name}. ${party === 'rider' ? 'Under Trips you' : 'The renter'} can choose another, or cancel at no cost.`,
      ],
      nb: ({ party, summary, name }) => [
        'Leien er ikke lenger tilgjengelig',
        `${summary}. Vi kan ikke lenger tilby ${name}. ${party === 'rider' ? 'Under Turer kan du' : 'Leietakeren kan'} velge noe annet, eller avbestille gratis.`,
      ],
    }),
  },
  rental_restored: {
    getRecipients: notifyOnEach(
      PARTIES,
      (before, after) =>
        isWithdrawn(before) && isAwaitingHandOver(after) && !hasNewPool(before, after),
    ),
    isCurrent: isAwaitingHandOver,
    mail: 'always',
    text: defineText({
      en: ({ summary, name }) => [
        'The rental is back on',
        `${summary}. ${name} can be collected after all.`,
      ],
      nb: ({ summary, name }) => [
        'Leien går som planlagt',
        `${summary}. ${name} kan hentes likevel.`,
      ],
    }),
  },
  delayed: {
    getRecipients: notifyOnEach(
      ['rider'],
      (before, after) => isDelayed(after) && !isDelayed(before),
    ),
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
