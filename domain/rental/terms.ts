import type { Rental } from '../booking/booking';
import { CANCEL_FEE_ORE } from '../booking/cancellation';
import { sumOfLines, type Fare, type FareLine } from '../booking/fare';
import type { ServiceType } from '../booking/fleet';
import { HOUR, MINUTE, stepsBetween } from '../shared/time';
import { countAvailable, type Listing } from './availability';
import {
  endOf,
  hoursProblem,
  MAX_HOURS,
  overlaps,
  validatePeriod,
  type Period,
  type PeriodProblem,
} from './period';
import { takesBackAt, type OpeningTimes } from './station';
import { listVehicleIds } from './vehicles';

export const HAND_OVER_EARLY_MS = 30 * MINUTE;
export const NO_SHOW_AFTER_MS = 30 * MINUTE;
export const LATE_GRACE_MS = 15 * MINUTE;
export const REMINDER_LEAD_MS = 2 * HOUR;

interface Usage {
  hours: number;
  quantity: number;
  lateHours?: number;
  depositKeptOre?: number;
}

export function calculateRentalFare(
  { perHourOre }: Pick<ServiceType, 'perHourOre'>,
  { hours, quantity, lateHours = 0, depositKeptOre = 0 }: Usage,
): Fare {
  const buildLine = (kind: 'hours' | 'late_hours', hourCount: number): FareLine => ({
    kind,
    amountOre: perHourOre * hourCount * quantity,
    quantity: hourCount,
    ...(quantity > 1 && { vehicleCount: quantity }),
  });
  const lines = [buildLine('hours', hours)];
  if (lateHours > 0) lines.push(buildLine('late_hours', lateHours));
  if (depositKeptOre > 0) lines.push({ kind: 'deposit_kept', amountOre: depositKeptOre });
  return { totalOre: sumOfLines(lines), lines };
}

export function calculateReturnFare(
  { tariff, rentalHours: hours, quantity }: Rental,
  { lateHours, depositKept }: { lateHours: number } & Pick<Rental, 'depositKept'>,
): Fare {
  const depositKeptOre = depositKept?.amountOre;
  return calculateRentalFare(tariff, { hours, quantity, lateHours, depositKeptOre });
}

/**
 * Free until the start, and for a rider who was kept waiting or whose vehicle is withdrawn. A rental without
 * a card, or never collected by its end, lapses free, and cancelling cannot cost more than doing nothing.
 */
export function calculateRentalCancelFeeOre(rental: Rental, now: number): number {
  const { scheduledFor, endsAt, delay, isWithdrawn, keepsCancelFee, paymentStatus } = rental;
  const isExcused = delay !== null || isWithdrawn || paymentStatus === 'needs_card';
  const isLate = keepsCancelFee || now > scheduledFor;
  return isLate && !isExcused && now < endsAt ? CANCEL_FEE_ORE : 0;
}

export function handOverFrom({ scheduledFor }: Pick<Rental, 'scheduledFor'>): number {
  return scheduledFor - HAND_OVER_EARLY_MS;
}

export function noShowFrom({ scheduledFor }: Pick<Rental, 'scheduledFor'>): number {
  return scheduledFor + NO_SHOW_AFTER_MS;
}

export function isOverdue(
  { state, endsAt }: Pick<Rental, 'state' | 'endsAt'>,
  now: number,
): boolean {
  return state === 'active' && now >= endsAt;
}

/** When the vehicle came back, or null if the rental was not completed. */
export function getReturnTime({ state, returnedAt, endedAt }: Rental): number | null {
  return state === 'completed' ? (returnedAt ?? endedAt) : null;
}

/** The most a host may add: none within the grace, then every hour started since the end. */
export function chargeableLateHours({ endsAt }: Pick<Rental, 'endsAt'>, now: number): number {
  const lateMs = now - endsAt;
  return lateMs > LATE_GRACE_MS ? Math.ceil(lateMs / HOUR) : 0;
}

/** Why the rental cannot have `period`, whether or not the time is free. Its own start may have passed. */
export function validateNewPeriod(
  { scheduledFor }: Pick<Rental, 'scheduledFor'>,
  period: Period,
  station: OpeningTimes,
  now: number,
): PeriodProblem | 'extension_too_short' | null {
  if (period.start !== scheduledFor) return validatePeriod(period, station, now);
  const wrongLength = hoursProblem(period.hours);
  if (wrongLength) return wrongLength;
  if (endOf(period) <= now) return 'extension_too_short';
  return takesBackAt(station.openingHours, endOf(period)) ? null : 'closed_at_return';
}

/** The lengths, in hours in all, that a rental which is out can be extended to. */
export function listExtensionLengths(
  rental: Rental,
  pool: readonly Listing[],
  station: OpeningTimes,
  now: number,
): number[] {
  const ownBlocks = pool
    .filter(({ id }) => listVehicleIds(rental).includes(id))
    .flatMap(({ blocked }) => blocked);
  return stepsBetween(rental.rentalHours + 1, MAX_HOURS + 1, 1).filter(hours => {
    const period = { start: rental.scheduledFor, hours };
    const added = { from: rental.endsAt, until: endOf(period) };
    return (
      countAvailable(pool, added) >= rental.quantity &&
      !ownBlocks.some(block => overlaps(block, added)) &&
      validateNewPeriod(rental, period, station, now) === null
    );
  });
}
