import { hasEnded, type Ride } from '@domain/booking/booking';
import { between, shifted } from '@domain/shared/geometry';
import { SEARCH_LEAD_MS } from '@domain/ride/schedule';
import { MINUTE, SECOND } from '@domain/shared/time';
import { drive } from '../server/harness/drive';
import { AKER_BRYGGE, NESODDTANGEN } from '../server/harness/flatGeo';
import { chance, pick, roll, weighted } from './dice';
import { somewhereInTown } from './drivers';
import { awaitTheDay, book, cancel, lookBack, mayBeCalledOff, NEXT_WEEK_MS } from './rider';
import type { Town } from './town';

async function chooseRide(town: Town, riderId: string) {
  const serviceCode = weighted({ taxi: 14, limo: 2, boat: 2, yacht: 1 });
  const start = somewhereInTown();
  const trip = ['boat', 'yacht'].includes(serviceCode)
    ? { pickup: AKER_BRYGGE, dropoff: NESODDTANGEN }
    : {
        pickup: { ...start, label: 'Pickup' },
        dropoff: { ...shifted(start, roll(1500, 4000), roll(-1000, 1000)), label: 'Destination' },
      };
  const { result } = await town.send(riderId, 'quoteRide', trip);
  const option = result?.options.find(row => row.serviceCode === serviceCode);
  if (!option?.available) return undefined;

  const ahead = { now: null, today: roll(7, 12) * 5 * MINUTE, nextWeek: NEXT_WEEK_MS }[
    weighted({ now: 15, today: 3, nextWeek: 2 })
  ];
  const scheduledFor = ahead && town.server.now + ahead;
  return { ...trip, serviceCode, scheduledFor, note: '', seenPriceOre: option.fare.totalOre };
}

/** Plays each driver who is asked. Some answer in the very tick in which the offer expires. */
async function answerOffers(town: Town, id: string): Promise<void> {
  const asked = new Set<string>();
  while (['scheduled', 'searching'].includes(town.seen(id).state)) {
    const offer = town.seen<Ride>(id).search?.offer;
    if (!offer || asked.has(offer.id)) {
      await town.time.sleep();
      continue;
    }
    asked.add(offer.id);
    const answer = weighted({ acceptOffer: 6, declineOffer: 2, none: 1 });
    if (answer === 'none') continue;
    await town.time.sleep(pick([0, 0, 0, 0, 15, 15, 15, 30]) * SECOND);
    await town.send(offer.driverId, answer, { offerId: offer.id });
  }
}

async function carry(town: Town, ride: Ride): Promise<void> {
  const { id: bookingId, pickup, dropoff } = ride;
  const agreement = town.agreements.get(bookingId);
  const [quoteOre] = agreement.priceOre;
  const way = weighted({ 'as booked': 15, 'with a detour': 3, 'cut short': 1, 'with no track': 1 });
  const points = {
    'as booked': [pickup, dropoff],
    'with a detour': [pickup, shifted(pickup, 0, roll(1500, 4000)), pickup, dropoff],
    'cut short': [pickup, between(pickup, dropoff, 0.5)],
    'with no track': [],
  }[way];
  if (way === 'with a detour') agreement.priceOre = [quoteOre + 1, 6 * quoteOre];
  if (way === 'cut short') agreement.priceOre = [ride.tariff.minFareOre, quoteOre];
  town.server.count(`story: trip driven ${way}`);

  const phoneClock = { now: town.server.now };
  const track = drive(phoneClock, ...points);
  await town.time.until(phoneClock.now);
  await town.insist(ride.driverId, 'completeTrip', { bookingId, track });
}

async function abandonRider(town: Town, { id, driverId, serviceCode }: Ride): Promise<void> {
  town.server.count('story: driver went silent');
  await town.drivers.silence(driverId, serviceCode);
  if (chance(0.5)) town.time.spawn(town.server.now + 35 * MINUTE, () => cancel(town, id));
}

async function doJob(town: Town, ride: Ride): Promise<void> {
  const { id: bookingId, driverId, pickup } = ride;
  const confirmedFar = chance(0.05);
  const position = confirmedFar ? shifted(pickup, 600, 0) : pickup;
  const steps = [
    () => town.send(driverId, 'markOnTheWay', { bookingId }),
    () => town.insist(driverId, 'markArrived', { bookingId, position, confirmedFar }),
    () => town.insist(driverId, 'startTrip', { bookingId, position: pickup }),
    () => carry(town, ride),
  ];
  for (const step of steps) {
    if (chance(0.008)) return abandonRider(town, ride);
    if (chance(0.015)) await town.insist(driverId, 'cancelJob', { bookingId, reason: 'other' });
    await step();
    if (hasEnded(town.seen(bookingId))) return;
    await town.time.sleep(roll(1, 2) * MINUTE);
  }
}

export async function rideStory(town: Town, story: string): Promise<void> {
  const id = await town.drivers.during(() =>
    book(town, story, 'confirmRide', riderId => chooseRide(town, riderId)),
  );
  const searchAt = Math.max(town.server.now, (town.seen(id).scheduledFor ?? 0) - SEARCH_LEAD_MS);
  mayBeCalledOff(
    town,
    id,
    () => searchAt + pick([-300, 0, 15, 30, 60, 150, 180, 210, 360]) * SECOND,
  );
  await awaitTheDay(town, id, searchAt);
  await town.drivers.during(async () => {
    await answerOffers(town, id);
    if (!hasEnded(town.seen(id))) await doJob(town, town.seen<Ride>(id));
  });
  await lookBack(town, id);
}
