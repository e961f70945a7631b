import type { Ride } from '@domain/booking/booking';
import { shifted, type Point } from '@domain/shared/geometry';
import type { Stop } from '@domain/shared/places';
import { roll } from './dice';
import type { Town } from './town';

export function chooseStopBeyond(point: Point, label: string): Stop {
  return { ...shifted(point, roll(1500, 3000), roll(-1000, 1000)), label };
}

/** The rider looks at the price of a change, and agrees to it. */
export async function requestChange(
  town: Town,
  bookingId: string,
  change: Partial<Pick<Ride, 'dropoff' | 'scheduledFor'>>,
): Promise<void> {
  const { riderId } = town.seen(bookingId);
  const { result } = await town.send(riderId, 'quoteRide', { bookingId, ...change });
  const option = result?.options[0];
  if (!option?.available) return;
  const seenPriceOre = option.fare.totalOre;
  town.agreedQuotes.push({ bookingId, priceOre: seenPriceOre });
  town.server.count(`story: ride's ${Object.keys(change)} to be changed`);
  await town.send(riderId, 'changeRide', { bookingId, ...change, seenPriceOre });
}

export function requestNewDestination(town: Town, bookingId: string): Promise<void> {
  const dropoff = chooseStopBeyond(town.seen<Ride>(bookingId).dropoff, 'New destination');
  return requestChange(town, bookingId, { dropoff });
}
