import { addDays, dayOf, norwegianClock, startOfDay } from '../shared/time';

const DAYS_PER_WEEK = 7;

/** The jobs that ended in a period with a fare or a fee. */
export interface WorkTotal {
  jobCount: number;
  amountOre: number;
}

export interface WorkSummary {
  today: WorkTotal;
  week: WorkTotal;
  /** Null shows as "New". */
  rating: number | null;
}

/** The last Monday at 00:00 Norwegian time that is not after `instant`. */
export function getWeekStart(instant: number): number {
  const daysSinceMonday = (norwegianClock(instant).day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return startOfDay(addDays(dayOf(instant), -daysSinceMonday));
}
