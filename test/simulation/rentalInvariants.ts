import { hasEnded, type Booking, type Rental } from '@domain/booking/booking';
import { getHeldSpan, overlaps, type Span } from '@domain/rental/period';
import type { VehicleSpan } from '@domain/rental/pool';
import { listVehicleIds } from '@domain/rental/vehicles';
import { HALF_HOUR, stepsBetween } from '@domain/shared/time';

/** A host's block, and the time for which it was in force. */
export interface PlacedBlock extends VehicleSpan {
  lifetime: Span;
}

/** Each version of an open rental, and the time for which it was the latest. */
function listOpenVersions(versions: Booking[]): { rental: Rental; lifetime: Span }[] {
  return versions.flatMap((rental, index) => {
    if (rental.kind !== 'rental' || hasEnded(rental)) return [];
    const until = versions[index + 1]?.updatedAt ?? Infinity;
    return [{ rental, lifetime: { from: rental.updatedAt, until } }];
  });
}

/** The time for which each version of a rental held each half-hour of each vehicle, and the vehicle itself. */
export function listVehicleUses(versions: Booking[]) {
  return listOpenVersions(versions).flatMap(({ rental, lifetime }) => {
    const { from, until } = getHeldSpan(rental);
    const held = stepsBetween(from, until, HALF_HOUR).map(at => `at ${new Date(at).toISOString()}`);
    if (rental.state === 'active') held.push('handed over');
    return listVehicleIds(rental).flatMap(vehicleId =>
      held.map(part => ({ bookingId: rental.id, of: `${vehicleId} ${part}`, ...lifetime })),
    );
  });
}

export const RENTAL_INVARIANTS = {
  *'Every rental had as many vehicles as it was priced for'({ history }) {
    for (const { rental } of [...history.values()].flatMap(listOpenVersions)) {
      const vehicleCount = new Set(listVehicleIds(rental)).size;
      if (vehicleCount !== rental.quantity)
        yield `${rental.id}: ${vehicleCount} of ${rental.quantity}`;
    }
  },

  *'No rental held a vehicle in a time that its host had blocked'({ history, blocks }) {
    for (const { rental, lifetime } of [...history.values()].flatMap(listOpenVersions)) {
      for (const block of blocks) {
        const meetsBlock =
          listVehicleIds(rental).includes(block.vehicleId) && overlaps(getHeldSpan(rental), block);
        if (meetsBlock && overlaps(lifetime, block.lifetime))
          yield `${rental.id}: ${block.vehicleId}`;
      }
    }
  },
};
