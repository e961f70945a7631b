import { RIDE_CODES, rideCodeSchema, type ServiceType } from '@domain/booking/fleet';
import type { CommandRequest, CommandResult } from '@domain/commands';
import type { RidePlan } from '@domain/ride/change';
import type { RideOption } from '@domain/ride/quote';
import { requireOwnedBooking } from '../bookings/store';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { activeTariffs } from '../fleet/fleet';
import { priceChange, requireValidChange } from './change';
import { findNearestDrivers, type Candidate } from './nearest';
import { createTripPricer, type Pricing } from './pricing';
import { validateParty } from './vehicles';

type Request = CommandRequest<'quoteRide'>;

function buildOption(
  { code, capacity }: ServiceType,
  pricing: Pricing,
  passengers: number,
  nearest?: Candidate,
): RideOption {
  const serviceCode = rideCodeSchema.parse(code);
  if ('reason' in pricing) return { serviceCode, capacity, available: false, ...pricing };
  const { pickup, stops, dropoff, path, estimated } = pricing;
  return {
    serviceCode,
    capacity: Math.max(capacity, passengers),
    available: true,
    fare: { totalOre: pricing.quoteOre, lines: pricing.fareLines },
    pickup,
    stops,
    dropoff,
    distanceM: pricing.estDistanceM,
    durationS: pricing.estDurationS,
    path,
    estimated,
    etaS: nearest ? 60 * Math.max(1, Math.ceil(nearest.toPickupS / 60)) : null,
  };
}

async function quoteNewRide(
  services: Services,
  { uid }: Caller,
  trip: Extract<Request, { pickup: object }>,
): Promise<RideOption[]> {
  const { passengers, needs } = trip;
  const [tariffs, priceTrip] = await Promise.all([
    activeTariffs(services, RIDE_CODES),
    createTripPricer(services, trip, RIDE_CODES),
  ]);
  const rows = await Promise.all(
    tariffs.map(async tariff => {
      const serviceCode = rideCodeSchema.parse(tariff.code);
      const pricing = priceTrip(tariff);
      const reason = 'reason' in pricing ? null : await validateParty(services, serviceCode, trip);
      return { tariff, serviceCode, pricing: reason ? { reason, instead: null } : pricing };
    }),
  );

  const demands = rows.flatMap(({ serviceCode, pricing }) =>
    'reason' in pricing || trip.scheduledFor !== null
      ? []
      : { ...pricing, serviceCode, passengers, needs },
  );
  const drivers = await findNearestDrivers(services, demands, { excludedDriverIds: [uid] });
  return rows.map(({ tariff, serviceCode, pricing }) =>
    buildOption(tariff, pricing, passengers, drivers.get(serviceCode)),
  );
}

async function quoteChange(
  services: Services,
  caller: Caller,
  change: Partial<RidePlan> & { bookingId: string },
): Promise<RideOption[]> {
  const ride = await requireOwnedBooking(services, caller, 'rider', change.bookingId, 'ride');
  requireValidChange(ride, change, services.clock.now());
  return [buildOption(ride.tariff, await priceChange(services, ride, change), ride.passengers)];
}

export async function quoteRide(
  services: Services,
  caller: Caller,
  request: Request,
): Promise<CommandResult<'quoteRide'>> {
  const options = await ('pickup' in request
    ? quoteNewRide(services, caller, request)
    : quoteChange(services, caller, request));
  return { options };
}
