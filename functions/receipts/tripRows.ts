import { getBookingReference } from '@domain/account/reference';
import type { Booking, Rental, Ride } from '@domain/booking/booking';
import { isOnWater } from '@domain/booking/fleet';
import { translateColour } from '@domain/booking/vehicleColours';
import { serviceName } from '@domain/booking/wording';
import { formatRentalVehicles } from '@domain/rental/names';
import { getReturnTime } from '@domain/rental/terms';
import { formats } from '@domain/shared/format';
import type { Language } from '@domain/shared/language';
import { formatStopLabel, type Stop } from '@domain/shared/places';
import type { Row } from '../mail/compose';

const en = {
  reference: 'Reference',
  service: 'Service',
  from: 'From',
  via: 'Via',
  to: 'To',
  placedByHand: 'placed by hand',
  passengers: 'Passengers',
  station: 'Station',
  bookedFor: 'Booked for',
  start: 'Start',
  end: 'End',
  pickedUp: 'Picked up',
  returned: 'Returned',
  cancelled: 'Cancelled',
  driver: 'Driver',
  skipper: 'Skipper',
  host: 'Host',
  vehicle: 'Vehicle',
  vessel: 'Vessel',
};

const WORDS: Record<Language, typeof en> = {
  en,
  nb: {
    reference: 'Referanse',
    service: 'Tjeneste',
    from: 'Fra',
    via: 'Via',
    to: 'Til',
    placedByHand: 'plassert for hånd',
    passengers: 'Reisende',
    station: 'Utleiested',
    bookedFor: 'Bestilt til',
    start: 'Start',
    end: 'Slutt',
    pickedUp: 'Hentet',
    returned: 'Levert',
    cancelled: 'Avbestilt',
    driver: 'Sjåfør',
    skipper: 'Skipper',
    host: 'Vert',
    vehicle: 'Kjøretøy',
    vessel: 'Fartøy',
  },
};

/** A number is an instant. A fact that is not known gets no row. */
type Fact = [label: keyof typeof en, value: string | number | null | undefined];

function listRideFacts(ride: Ride, language: Language): Fact[] {
  const { pickup, dropoff, passengers, startedAt } = ride;
  function describeStop(stop: Stop, viewer: Stop): string {
    const label = formatStopLabel(stop, viewer);
    return stop.placedByHand ? `${label} (${WORDS[language].placedByHand})` : label;
  }
  return [
    ['from', describeStop(pickup, dropoff)],
    ...ride.stops.map((stop): Fact => ['via', describeStop(stop, pickup)]),
    ['to', describeStop(dropoff, pickup)],
    ['passengers', passengers > 1 ? String(passengers) : null],
    startedAt === null ? ['bookedFor', ride.scheduledFor] : ['start', startedAt],
    ['end', ride.state === 'completed' ? (ride.completedAt ?? ride.endedAt) : null],
  ];
}

function listRentalFacts(rental: Rental): Fact[] {
  return [
    ['station', rental.pickup.label],
    rental.handOver ? ['pickedUp', rental.handOver.at] : ['bookedFor', rental.scheduledFor],
    ['returned', getReturnTime(rental)],
  ];
}

function describeVehicle(booking: Booking, language: Language): string | null {
  if (booking.kind === 'rental' && booking.quantity > 1) return formatRentalVehicles(booking);
  if (!booking.vehicle) return null;
  const { plateOrName, model, colour } = booking.vehicle;
  return [plateOrName, model, translateColour(colour, language)].filter(Boolean).join(', ');
}

/** Where, when and with whom a booking went, for a receipt or a mail to the operator. */
export function buildTripRows(booking: Booking, language: Language): Row[] {
  const isVessel = isOnWater(booking.serviceCode);
  const rideCrew = isVessel ? 'skipper' : 'driver';
  const facts: Fact[] = [
    ['reference', getBookingReference(booking)],
    ['service', serviceName(booking.serviceCode, language)],
    ...(booking.kind === 'ride' ? listRideFacts(booking, language) : listRentalFacts(booking)),
    ['cancelled', booking.state === 'completed' ? null : booking.endedAt],
    [booking.kind === 'ride' ? rideCrew : 'host', booking.driver?.name],
    [isVessel ? 'vessel' : 'vehicle', describeVehicle(booking, language)],
  ];
  return facts.flatMap(([label, value]) => {
    if (!value) return [];
    const text = typeof value === 'number' ? formats[language].dateTime(value) : value;
    return { label: WORDS[language][label], value: text };
  });
}
