import type { z } from 'zod';
import { rideSchema } from '@domain/booking/booking';
import { RIDE_CODES, vehicleSchema, type Vehicle } from '@domain/booking/fleet';
import type { CommandRequest, CommandResult } from '@domain/commands';
import { CommandError } from '@domain/errors';
import { canTakeRide } from '@domain/ride/party';
import { MAX_LISTED_PREORDERS, PREORDER_RADIUS_M, type Preorder } from '@domain/ride/reservation';
import { MAX_AHEAD_MS, SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { distanceM, type Point } from '@domain/shared/geometry';
import { DAY, HOUR } from '@domain/shared/time';
import { bookingRef, parseBooking } from '../bookings/store';
import { parseDocuments } from '../core/documents';
import type { Caller } from '../core/module';
import type { Services } from '../core/services';
import { isDriverActive } from '../fleet/fleet';
import { restrictToSquare } from './driverScan';
import { findLastPosition } from './positions';
import { getScheduleRef, parseSchedule } from './schedules';

/** The index is ordered by position, so the soonest rides are found by reading these spans in turn. */
const TIME_WINDOWS_MS = [
  [SEARCH_LEAD_MS, 12 * HOUR],
  [12 * HOUR, 3 * DAY],
  [3 * DAY, MAX_AHEAD_MS],
] as const;
const MAX_READS_PER_WINDOW = 500;
/** About 2 by 1 km. A centre that moved freely would let a driver trilaterate a pickup. */
const CENTRE_GRID_DEGREES = 0.02;

const listedRideSchema = rideSchema.pick({
  id: true,
  riderId: true,
  serviceCode: true,
  scheduledFor: true,
  pickup: true,
  stops: true,
  dropoff: true,
  passengers: true,
  needs: true,
  estDistanceM: true,
  estDurationS: true,
  quoteOre: true,
  reservation: true,
});
type ListedRide = z.infer<typeof listedRideSchema>;

function snapToGrid({ lat, lng }: Point): Point {
  const snap = (degrees: number): number =>
    Math.round(degrees / CENTRE_GRID_DEGREES) * CENTRE_GRID_DEGREES;
  return { lat: snap(lat), lng: snap(lng) };
}

function describeSoonest(services: Services, rides: ListedRide[], vehicles: Vehicle[]): Preorder[] {
  return rides
    .map(ride => ({ ...ride, scheduledFor: ride.scheduledFor ?? 0 }))
    .sort((a, b) => a.scheduledFor - b.scheduledFor)
    .slice(0, MAX_LISTED_PREORDERS)
    .map(ride => ({
      bookingId: ride.id,
      serviceCode: ride.serviceCode,
      scheduledFor: ride.scheduledFor,
      pickupDistrict: services.geo().nameDistrict(ride.pickup),
      dropoffDistrict: services.geo().nameDistrict(ride.dropoff),
      stopCount: ride.stops.length,
      passengers: ride.passengers,
      needs: ride.needs,
      distanceM: ride.estDistanceM,
      durationS: ride.estDurationS,
      fareOre: ride.quoteOre,
      vehicleIds: ride.reservation
        ? [ride.reservation.vehicleId]
        : vehicles.filter(vehicle => canTakeRide(vehicle, ride)).map(({ id }) => id),
    }));
}

async function listOpenRides(
  services: Services,
  driverId: string,
  vehicles: Vehicle[],
  centre: Point,
): Promise<ListedRide[]> {
  const serviceCodes = RIDE_CODES.filter(code => vehicles.some(each => each.serviceCode === code));
  if (serviceCodes.length === 0) return [];
  const scheduled = services.db
    .collection('bookings')
    .where('state', '==', 'scheduled')
    .where('serviceCode', 'in', serviceCodes)
    .select(...Object.keys(listedRideSchema.shape));
  const isOpen = (ride: ListedRide): boolean =>
    !ride.reservation &&
    ride.riderId !== driverId &&
    distanceM(centre, ride.pickup) <= PREORDER_RADIUS_M &&
    vehicles.some(vehicle => canTakeRide(vehicle, ride));

  const now = services.clock.now();
  const rides: ListedRide[] = [];
  for (const [fromMs, untilMs] of TIME_WINDOWS_MS) {
    if (rides.length >= MAX_LISTED_PREORDERS) break;
    const snapshot = await restrictToSquare(scheduled, centre, PREORDER_RADIUS_M, 'pickup.')
      .where('scheduledFor', '>', now + fromMs)
      .where('scheduledFor', '<=', now + untilMs)
      .limit(MAX_READS_PER_WINDOW)
      .get();
    rides.push(...parseDocuments(services, listedRideSchema, snapshot).filter(isOpen));
  }
  return rides;
}

async function listReservedRides({ db }: Services, driverId: string): Promise<ListedRide[]> {
  const bookingIds = [...parseSchedule(await getScheduleRef(db, driverId).get()).keys()];
  if (bookingIds.length === 0) return [];
  const documents = await db.getAll(...bookingIds.map(id => bookingRef(db, id)));
  return documents.map(parseBooking).filter(booking => booking?.kind === 'ride');
}

export async function listPreorders(
  services: Services,
  { uid }: Caller,
  { position }: CommandRequest<'listPreorders'>,
): Promise<CommandResult<'listPreorders'>> {
  const [isActive, vehicleSnapshot, centre, reserved] = await Promise.all([
    isDriverActive(services, uid),
    services.db.collection('vehicles').where('driverId', '==', uid).get(),
    position ?? findLastPosition(services, uid),
    listReservedRides(services, uid),
  ]);
  if (!isActive) throw new CommandError('not_allowed');
  const vehicles = parseDocuments(services, vehicleSchema, vehicleSnapshot);
  const open = centre ? await listOpenRides(services, uid, vehicles, snapToGrid(centre)) : [];
  return {
    open: describeSoonest(services, open, vehicles),
    reserved: describeSoonest(services, reserved, vehicles),
  };
}
