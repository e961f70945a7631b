import { randomUUID } from 'node:crypto';
import { RENTAL_TARIFFS } from '../../dev/sample/rentals';
import type { CommandInput } from '@domain/commands';
import { rentalVehicleSchema } from '@domain/rental/availability';
import { HALF_HOUR } from '@domain/shared/time';
import type { Actor, Rider } from './support/actors';
import type { World } from './support/world';

/** Books a sample vessel for two hours, from the next half-hour by default. */
export async function bookRental(
  world: World,
  rider: Rider,
  name: string,
  overrides: Partial<CommandInput<'confirmRental'>> = {},
): Promise<string> {
  const { docs } = await world.db.collection('vehicles').where('plateOrName', '==', name).get();
  const vehicle = rentalVehicleSchema.parse({ ...docs[0]?.data(), id: docs[0]?.id });
  const { perHourOre, depositOre } = RENTAL_TARIFFS[vehicle.serviceCode];
  const bookingId = randomUUID();
  await rider.call('confirmRental', {
    bookingId,
    stationId: vehicle.stationId,
    vehicleId: vehicle.id,
    start: Math.ceil((await world.now()) / HALF_HOUR) * HALF_HOUR,
    hours: 2,
    declaration: null,
    paymentMethodId: rider.cardId,
    seenPriceOre: perHourOre * 2,
    seenDepositOre: depositOre,
    ...overrides,
  });
  return bookingId;
}

export async function handOverRental(host: Actor, bookingId: string) {
  await host.call('handOverRental', {
    bookingId,
    proof: { idChecked: true },
    licenceChecked: true,
  });
}
