import { hasEnded, type Rental } from '@domain/booking/booking';
import { handOverFrom, isOverdue } from '@domain/rental/terms';
import { dayOf } from '@domain/shared/time';

const PARTS = ['overdue', 'ready', 'out', 'today', 'coming', 'ended'] as const;
type AgendaPart = (typeof PARTS)[number];

type Timed = Pick<Rental, 'state' | 'scheduledFor' | 'endsAt'>;

function partOf(rental: Timed, now: number): AgendaPart | null {
  if (rental.state === 'requested') return null;
  if (hasEnded(rental)) return 'ended';
  if (rental.state === 'active') return isOverdue(rental, now) ? 'overdue' : 'out';
  if (now >= handOverFrom(rental)) return 'ready';
  return dayOf(rental.scheduledFor) === dayOf(now) ? 'today' : 'coming';
}

/** A host's rentals, the most pressing first. */
export function agendaOf<R extends Timed>(
  rentals: readonly R[],
  now: number,
): { part: AgendaPart; rentals: R[] }[] {
  const dueAt = (rental: R): number =>
    rental.state === 'active' ? rental.endsAt : rental.scheduledFor;
  const sorted = [...rentals].sort((a, b) => dueAt(a) - dueAt(b));
  return PARTS.map(part => ({
    part,
    rentals: sorted.filter(rental => partOf(rental, now) === part),
  })).filter(group => group.rentals.length > 0);
}

export type Task = 'handOver' | 'takeBack' | 'cancel' | 'noShow';

/** What the host does next with a rental, or null if it is too early or the rental has ended. */
export function getNextTask(rental: Timed, now: number): 'handOver' | 'takeBack' | null {
  if (rental.state === 'active') return 'takeBack';
  return partOf(rental, now) === 'ready' ? 'handOver' : null;
}
