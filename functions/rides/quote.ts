import { RIDE_CODES, rideCodeSchema, type ServiceType } from '@domain/booking/fleet';
import type { CommandRequest, CommandResult } from '@domain/commands';
import type { RidePlan } from '@domain/ride/change';
import type { RideOption } from '@domain/ride/quote';
import { requireOwnedBooking } from '../bookings/store';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { activeTariffs } from '../fleet/fleet';
import { requireValidChange, routeChange } from './change';
import { findNearestDrivers, type Candidate } from './nearest';
import { priceTrip } from './pricing';
import { createTripRouter, type Routing } from './tripRouting';
import { validateParty } from './vehicles';

type Request = CommandRequest<'quoteRide'>;

function buildOption(
  tariff: ServiceType,
  routing: Routing,
  passengers: number,
  nearest?: Candidate,
): RideOption {
  const { code, capacity } = tariff;
  const serviceCode = rideCodeSchema.parse(code);
  if ('reason' in routing) return { serviceCode, capacity, available: false, ...routing };
  const { pickup, stops, dropoff, path, estimated, quoteOre, fareLines } = priceTrip(
    tariff,
    routing,
  );
  return {
    serviceCode,
    capacity: Math.max(capacity, passengers),
    available: true,
    fare: { totalOre: quoteOre, lines: fareLines },
    pickup,
    stops,
    dropoff,
    distanceM: routing.estDistanceM,
    durationS: routing.estDurationS,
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
  const [tariffs, routeTrip] = await Promise.all([
    activeTariffs(services, RIDE_CODES),
    createTripRouter(services, trip, RIDE_CODES),
  ]);
  const rows = await Promise.all(
    tariffs.map(async tariff => {
      const serviceCode = rideCodeSchema.parse(tariff.code);
      const routing = routeTrip(serviceCode);
      const reason = 'reason' in routing ? null : await validateParty(services, serviceCode, trip);
      return { tariff, serviceCode, routing: reason ? { reason, instead: null } : routing };
    }),
  );

  const demands = rows.flatMap(({ serviceCode, routing }) =>
    'reason' in routing || trip.scheduledFor !== null
      ? []
      : { ...routing, serviceCode, passengers, needs },
  );
  const drivers = await findNearestDrivers(services, demands, { excludedDriverIds: [uid] });
  return rows.map(({ tariff, serviceCode, routing }) =>
    buildOption(tariff, routing, passengers, drivers.get(serviceCode)),
  );
}

async function quoteChange(
  services: Services,
  caller: Caller,
  change: Partial<RidePlan> & { bookingId: string },
): Promise<RideOption[]> {
  const ride = await requireOwnedBooking(services, caller, 'rider', change.bookingId, 'ride');
  requireValidChange(ride, change, services.clock.now());
  return [buildOption(ride.tariff, await routeChange(services, ride, change), ride.passengers)];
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
