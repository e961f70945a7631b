import type { z } from 'zod';
import type { Rental } from '../booking/booking';
import { idSchema } from '../shared/fields';
import { rentalCodeSchema, vehicleSchema, type Vehicle } from '../booking/fleet';
import { addDays, halfHoursOn, HOUR, startOfDay } from '../shared/time';
import { vehicleDetailFields } from './details';
import { mayOperate } from './licence';
import {
  countPeakOverlap,
  MAX_HOURS,
  overlaps,
  spanOf,
  validatePeriod,
  type Period,
  type Span,
} from './period';
import type { OpeningTimes } from './station';
import { listVehicleIds } from './vehicles';

/** A vehicle that can be rented out. The licence rule needs a boat's length and engine. */
export const rentalVehicleSchema = vehicleSchema
  .extend({ ...vehicleDetailFields, serviceCode: rentalCodeSchema, stationId: idSchema })
  .superRefine((vehicle, context) => {
    for (const field of ['lengthM', 'horsepower'] as const) {
      if (vehicle.serviceCode !== 'bike_rental' && vehicle[field] === null) {
        context.addIssue({ code: 'custom', path: [field], message: 'A rental boat needs this' });
      }
    }
  });
export type RentalVehicle = z.infer<typeof rentalVehicleSchema>;

/** A vehicle as riders browse it. Nothing in `taken` tells whose the times are. */
export interface Listing extends RentalVehicle {
  host: { name: string; photoUrl: string; rating: number | null };
  taken: Span[];
  /** The part of `taken` that the host has blocked, which cannot move to another bike. */
  blocked: Span[];
}

/** One card: a boat, or a station's identical bikes. */
export interface Group {
  key: string;
  vehicles: [Listing, ...Listing[]];
}

/** A day's availability covers every rental that starts on that day or the next. */
export function availabilityWindow(day: string): Span {
  return { from: startOfDay(day), until: startOfDay(addDays(day, 2)) + MAX_HOURS * HOUR };
}

/** Joins spans that touch, so that nobody can tell where one rental ends and the next begins. */
export function mergeSpans(spans: readonly Span[]): Span[] {
  const merged: Span[] = [];
  for (const { from, until } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && from <= last.until) last.until = Math.max(last.until, until);
    else merged.push({ from, until });
  }
  return merged;
}

/**
 * How many of one pool's `vehicles` can be rented for `span`, once other renters are moved. It is exact
 * in a pool without blocks, and otherwise never too low. The server's `planPool` decides.
 */
export function countAvailable(vehicles: readonly Listing[], span: Span): number {
  const takenSpans = vehicles.flatMap(({ taken }) => taken);
  const unblocked = vehicles.filter(({ blocked }) => !blocked.some(block => overlaps(block, span)));
  return Math.min(unblocked.length, vehicles.length - countPeakOverlap(takenSpans, span));
}

/** A replacement is of the same kind, and asks no more of the renter than they have declared. */
export function canReplace(vehicle: RentalVehicle, { serviceCode, declaration }: Rental): boolean {
  return vehicle.serviceCode === serviceCode && mayOperate(vehicle, declaration);
}

/** Equal for a station's identical bikes. A boat is a pool of one. */
export function getPoolKey(vehicle: Omit<Vehicle, 'active' | 'features'>): string {
  const { id, serviceCode, driverId, model, colour, seats, electric } = vehicle;
  if (serviceCode !== 'bike_rental') return id;
  const appearance = `${model}/${colour}`.normalize().toLowerCase().replace(/\s+/g, ' ');
  return [driverId, appearance, seats, electric].join('/');
}

export function getBookedPoolKey({ vehicle, vehicleId, driverId }: Rental): string {
  return getPoolKey({ ...vehicle, id: vehicleId, driverId });
}

export function groupIdentical(vehicles: readonly Listing[]): Group[] {
  const groups = new Map<string, Group>();
  for (const vehicle of vehicles) {
    const key = getPoolKey(vehicle);
    const group = groups.get(key);
    if (group) group.vehicles.push(vehicle);
    else groups.set(key, { key, vehicles: [vehicle] });
  }
  return [...groups.values()];
}

/** The vehicles of `fleet` that can serve `rental`: its own as they are now, and identical ones. */
export function selectPool<V extends RentalVehicle>(fleet: readonly V[], rental: Rental): V[] {
  const bookedKey = getBookedPoolKey(rental);
  const ownKeys = fleet.filter(({ id }) => listVehicleIds(rental).includes(id)).map(getPoolKey);
  // The operator may have corrected the model, or named another host.
  const key = ownKeys.includes(bookedKey) ? bookedKey : (ownKeys[0] ?? bookedKey);
  return fleet.filter(each => each.serviceCode === rental.serviceCode && getPoolKey(each) === key);
}

/** What is known when a rider picks a time: some vehicles' availability for `day`. */
export interface Calendar {
  day: string;
  vehicles: readonly Listing[];
  /** How many identical vehicles the rider needs. */
  quantity: number;
  station: OpeningTimes;
  now: number;
}

export function isBookable(
  { vehicles, quantity, station, now }: Calendar,
  period: Period,
): boolean {
  return (
    validatePeriod(period, station, now) === null &&
    groupIdentical(vehicles).some(
      group => countAvailable(group.vehicles, spanOf(period)) >= quantity,
    )
  );
}

/** The bookable start closest to the wanted one, that day or the next. A tie goes to the later. */
export function nearestFreeStart(calendar: Calendar, wanted: Period): number | null {
  const away = (start: number): number => Math.abs(start - wanted.start);
  const nearest = [...halfHoursOn(calendar.day), ...halfHoursOn(addDays(calendar.day, 1))]
    .sort((a, b) => away(a) - away(b) || b - a)
    .find(start => isBookable(calendar, { start, hours: wanted.hours }));
  return nearest ?? null;
}
