import { DAY, MINUTE } from '../shared/time';

export const MIN_AHEAD_MS = 30 * MINUTE;
const MAX_AHEAD_MS = 30 * DAY;
/** A scheduled ride looks for its driver this long before its time. */
export const SEARCH_LEAD_MS = 15 * MINUTE;

/** Why a ride cannot be scheduled for that time, or null when it can. */
export function scheduleProblem(
  scheduledFor: number,
  now: number,
): 'too_soon' | 'too_far_ahead' | null {
  if (scheduledFor - now < MIN_AHEAD_MS) return 'too_soon';
  return scheduledFor - now > MAX_AHEAD_MS ? 'too_far_ahead' : null;
}
