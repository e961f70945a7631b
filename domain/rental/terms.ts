import type { Rental } from '../booking/booking';
import { CANCEL_FEE_ORE } from '../booking/cancellation';
import { sumOfLines, type Fare, type FareLine } from '../booking/fare';
import type { ServiceType } from '../booking/fleet';
import { HOUR, MINUTE, stepsBetween } from '../shared/time';
import { endOf, hoursProblem, MAX_HOURS, overlaps, type PeriodProblem, type Span } from './period';
import { takesBackAt, type OpeningHours } from './station';

const HAND_OVER_EARLY_MS = 30 * MINUTE;
const NO_SHOW_AFTER_MS = 30 * MINUTE;
export const LATE_GRACE_MS = 15 * MINUTE;

interface Extras {
  lateHours?: number;
  depositKeptOre?: number;
}

export function rentalFare(
  { perHourOre }: Pick<ServiceType, 'perHourOre'>,
  hours: number,
  { lateHours = 0, depositKeptOre = 0 }: Extras = {},
): Fare {
  const lines: FareLine[] = [{ kind: 'hours', amountOre: perHourOre * hours, quantity: hours }];
  if (lateHours > 0) {
    lines.push({ kind: 'late_hours', amountOre: perHourOre * lateHours, quantity: lateHours });
  }
  if (depositKeptOre > 0) lines.push({ kind: 'deposit_kept', amountOre: depositKeptOre });
  return { totalOre: sumOfLines(lines), lines };
}

/**
 * Free until the start, and for a rider who was kept waiting. A rental without a card, or never
 * collected by its end, lapses free, and cancelling cannot cost more than doing nothing.
 */
export function rentalCancelFeeOre(
  rental: Pick<Rental, 'scheduledFor' | 'endsAt' | 'delay' | 'paymentStatus'>,
  now: number,
): number {
  const excused = rental.delay !== null || rental.paymentStatus === 'needs_card';
  return excused || now <= rental.scheduledFor || now >= rental.endsAt ? 0 : CANCEL_FEE_ORE;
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

/** Why the rental cannot grow to `hours` in all, whether or not the time is free. */
export function extensionProblem(
  { scheduledFor }: Pick<Rental, 'scheduledFor'>,
  hours: number,
  openingHours: OpeningHours | null,
  now: number,
): PeriodProblem | 'extension_too_short' | null {
  const wrongLength = hoursProblem(hours);
  if (wrongLength) return wrongLength;
  const end = endOf({ start: scheduledFor, hours });
  if (end <= now) return 'extension_too_short';
  return takesBackAt(openingHours, end) ? null : 'closed_at_return';
}

/** The lengths, in hours in all, that a rental can be extended to. */
export function possibleLengths(
  rental: Pick<Rental, 'scheduledFor' | 'rentalHours' | 'endsAt'>,
  taken: readonly Span[],
  openingHours: OpeningHours | null,
  now: number,
): number[] {
  return stepsBetween(rental.rentalHours + 1, MAX_HOURS + 1, 1).filter(hours => {
    const added = { from: rental.endsAt, until: endOf({ start: rental.scheduledFor, hours }) };
    const free = !taken.some(span => overlaps(span, added));
    return free && extensionProblem(rental, hours, openingHours, now) === null;
  });
}
