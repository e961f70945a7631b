import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { vehicleSchema, type RideCode, type Vehicle } from '@domain/booking/fleet';
import { canTakeRide, type TravelParty } from '@domain/ride/party';
import { parseDocument, parseDocuments } from '../core/documents';
import type { Reader } from '../fleet/fleet';

const PAGE_SIZE = 5;

/** The vehicle, if it belongs to `driverId` and can take `ride`. */
export function parseUsableVehicle(
  reader: Reader,
  document: DocumentSnapshot | undefined,
  driverId: string,
  ride: TravelParty & { serviceCode: RideCode },
): Vehicle | null {
  const vehicle = parseDocument(reader, vehicleSchema, document);
  return vehicle?.driverId === driverId && canTakeRide(vehicle, ride) ? vehicle : null;
}

async function hasVehicleFor(
  reader: Reader,
  serviceCode: RideCode,
  party: TravelParty,
): Promise<boolean> {
  let query = reader.db
    .collection('vehicles')
    .where('serviceCode', '==', serviceCode)
    .where('seats', '>=', party.passengers)
    .limit(PAGE_SIZE);
  // A query can test only one element of an array.
  if (party.needs.length > 0) query = query.where('features', 'array-contains', party.needs[0]);

  for (;;) {
    const page = await query.get();
    const vehicles = parseDocuments(reader, vehicleSchema, page);
    if (vehicles.some(vehicle => canTakeRide(vehicle, { ...party, serviceCode }))) return true;
    if (page.size < PAGE_SIZE) return false;
    query = query.startAfter(page.docs.at(-1)).limit(4 * page.size);
  }
}

/** Why no vehicle of the fleet, online or not, can carry `party`. Null when one can. */
export async function validateParty(
  reader: Reader,
  serviceCode: RideCode,
  { passengers, needs }: TravelParty,
): Promise<'too_many_passengers' | 'needs_unmet' | null> {
  const [hasSeats, hasFeatures] = await Promise.all([
    passengers === 1 || hasVehicleFor(reader, serviceCode, { passengers, needs: [] }),
    needs.length === 0 || hasVehicleFor(reader, serviceCode, { passengers, needs }),
  ]);
  if (!hasSeats) return 'too_many_passengers';
  return hasFeatures ? null : 'needs_unmet';
}
