import type { CommandRequest, CommandResult } from '@domain/commands';
import { RIDE_CODES } from '@domain/booking/fleet';
import type { Services } from '../core/services';
import type { Caller } from '../core/module';
import { nearestDrivers, QUOTE_RINGS_M } from './nearest';
import { priceTrip } from './pricing';

export async function quoteRide(
  services: Services,
  { uid }: Caller,
  trip: CommandRequest<'quoteRide'>,
): Promise<CommandResult<'quoteRide'>> {
  const rows = await priceTrip(services, trip, RIDE_CODES);
  const needs = rows.flatMap(({ tariff, option }) =>
    option.available ? [{ tariff, option, pickup: option.pickup }] : [],
  );
  const drivers = await nearestDrivers(services, needs, QUOTE_RINGS_M, [uid]);
  for (const need of needs) need.option.etaS = drivers.get(need)?.toPickupS ?? null;
  return { options: rows.map(({ option }) => option) };
}
