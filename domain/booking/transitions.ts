import type { Booking, BookingState } from './booking';

/** A rental's host counts as its driver. `system` is the server acting on a rule or a timer. */
export type Actor = 'rider' | 'driver' | 'system' | 'operator';

type Moves = Partial<Record<BookingState, readonly Actor[]>>;

const beforePickup: Moves = {
  cancelled_by_rider: ['rider'],
  cancelled_by_driver: ['driver', 'system', 'operator'],
};

/** Kind, then the state moved from, then the state moved to, then who may. */
const TRANSITIONS: Record<Booking['kind'], Partial<Record<BookingState, Moves>>> = {
  ride: {
    requested: { scheduled: ['system'], searching: ['system'] },
    scheduled: {
      searching: ['system'],
      no_driver: ['system'],
      cancelled_by_rider: ['rider', 'system'],
      cancelled_by_driver: ['operator'],
    },
    searching: {
      accepted: ['driver'],
      no_driver: ['system'],
      cancelled_by_rider: ['rider'],
      cancelled_by_driver: ['operator'],
    },
    // A driver who is already at the pickup may arrive before the first position has gone out.
    accepted: { driver_arriving: ['driver'], arrived: ['driver'], ...beforePickup },
    driver_arriving: { arrived: ['driver'], ...beforePickup },
    arrived: { in_progress: ['driver'], ...beforePickup },
    in_progress: {
      completed: ['driver'],
      cancelled_by_rider: ['rider'],
      cancelled_by_driver: ['system', 'operator'],
    },
  },
  rental: {
    requested: { confirmed: ['system'] },
    confirmed: {
      active: ['driver'],
      cancelled_by_rider: ['rider', 'driver', 'system'],
      cancelled_by_driver: ['driver', 'system', 'operator'],
    },
    active: { completed: ['driver'], cancelled_by_driver: ['operator'] },
  },
};

export function canTransition(
  { kind, state }: Pick<Booking, 'kind' | 'state'>,
  to: BookingState,
  actor: Actor,
): boolean {
  return TRANSITIONS[kind][state]?.[to]?.includes(actor) ?? false;
}
