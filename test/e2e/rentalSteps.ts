import { randomUUID } from 'node:crypto';
import { RENTAL_TARIFFS } from '../../dev/sample/rentals';
import type { CommandInput } from '@domain/commands';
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
  const { perHourOre, depositOre } = RENTAL_TARIFFS[docs[0].get('serviceCode')];
  const bookingId = randomUUID();
  await rider.call('confirmRental', {
    bookingId,
    stationId: docs[0].get('stationId'),
    vehicleId: docs[0].id,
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
