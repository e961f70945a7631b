import type { z } from 'zod';
import type { Rental } from '../booking/booking';
import { idSchema } from '../shared/fields';
import { rentalCodeSchema, vehicleSchema } from '../booking/fleet';
import { addDays, halfHoursOn, HOUR, startOfDay } from '../shared/time';
import { mayOperate } from './licence';
import { MAX_HOURS, overlaps, periodProblem, spanOf, type Period, type Span } from './period';
import type { OpeningHours } from './station';

/** A vehicle that can be rented out. The licence rule needs a boat's length and engine. */
export const rentalVehicleSchema = vehicleSchema
  .extend({ serviceCode: rentalCodeSchema, stationId: idSchema })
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

export function freeDuring(vehicles: readonly Listing[], span: Span): Listing[] {
  return vehicles.filter(({ taken }) => !taken.some(other => overlaps(other, span)));
}

/** A replacement is of the same kind, and asks no more of the renter than they have declared. */
export function canReplace(vehicle: RentalVehicle, { serviceCode, declaration }: Rental): boolean {
  return vehicle.serviceCode === serviceCode && mayOperate(vehicle, declaration);
}

function groupKey(vehicle: Listing): string {
  const { id, serviceCode, driverId, model, colour, seats, electric } = vehicle;
  if (serviceCode !== 'bike_rental') return id;
  return [driverId, model.toLowerCase(), colour.toLowerCase(), seats, electric].join('/');
}

export function groupIdentical(vehicles: readonly Listing[]): Group[] {
  const groups = new Map<string, Group>();
  for (const vehicle of vehicles) {
    const key = groupKey(vehicle);
    const group = groups.get(key);
    if (group) group.vehicles.push(vehicle);
    else groups.set(key, { key, vehicles: [vehicle] });
  }
  return [...groups.values()];
}

/** What is known when a rider picks a time: some vehicles' availability for `day`. */
export interface Calendar {
  day: string;
  vehicles: readonly Listing[];
  openingHours: OpeningHours | null;
  now: number;
}

export function isBookable({ vehicles, openingHours, now }: Calendar, period: Period): boolean {
  return (
    periodProblem(period, openingHours, now) === null &&
    freeDuring(vehicles, spanOf(period)).length > 0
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
