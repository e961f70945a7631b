import { hasEnded, type Ride } from '@domain/booking/booking';
import { isOnWater, type RideCode } from '@domain/booking/fleet';
import type { TravelParty } from '@domain/ride/party';
import { ONLINE_LEAD_MS } from '@domain/ride/reservation';
import { SEARCH_LEAD_MS } from '@domain/ride/schedule';
import type { Itinerary } from '@domain/ride/stops';
import { shifted } from '@domain/shared/geometry';
import { MINUTE, SECOND } from '@domain/shared/time';
import { AKER_BRYGGE, MID_FJORD, NESODDTANGEN } from '../server/harness/flatGeo';
import { chance, pick, roll, weighted } from './dice';
import { somewhereInTown } from './drivers';
import { chooseStopBeyond, requestChange } from './rideChanges';
import { awaitTheDay, book, cancel, lookBack, mayBeCalledOff, NEXT_WEEK_MS } from './rider';
import type { Town } from './town';
import { tripStory } from './tripStory';

const DEMANDING_PARTIES: TravelParty[] = [
  { passengers: 6, needs: [] },
  { passengers: 2, needs: ['wheelchair'] },
];

function chooseItinerary(serviceCode: RideCode): Itinerary {
  const hasStop = chance(0.25);
  if (isOnWater(serviceCode)) {
    const pickup = AKER_BRYGGE;
    return hasStop
      ? { pickup, stops: [MID_FJORD], dropoff: pickup }
      : { pickup, stops: [], dropoff: NESODDTANGEN };
  }
  const pickup = { ...somewhereInTown(), label: 'Pickup' };
  const stops = hasStop ? [chooseStopBeyond(pickup, 'Stop')] : [];
  const isReturnTrip = hasStop && chance(0.5);
  const dropoff = isReturnTrip ? pickup : chooseStopBeyond(stops[0] ?? pickup, 'Destination');
  return { pickup, stops, dropoff };
}

async function chooseRide(town: Town, riderId: string) {
  const serviceCode = weighted({ taxi: 14, limo: 2, boat: 2, yacht: 1 });
  const aheadMs = { now: null, today: roll(7, 16) * 5 * MINUTE, nextWeek: NEXT_WEEK_MS }[
    weighted({ now: 14, today: 4, nextWeek: 2 })
  ];
  const trip = {
    ...chooseItinerary(serviceCode),
    ...(chance(0.15) && pick(DEMANDING_PARTIES)),
    scheduledFor: aheadMs && town.server.now + aheadMs,
  };
  const { result } = await town.send(riderId, 'quoteRide', trip);
  const option = result?.options.find(row => row.serviceCode === serviceCode);
  if (!option?.available) return undefined;
  return { ...trip, serviceCode, note: '', seenPriceOre: option.fare.totalOre };
}

/** Two drivers try to reserve a pre-order at once. The winner may release it, and the rider move it. */
async function playReservation(town: Town, bookingId: string): Promise<void> {
  const { serviceCode, scheduledFor } = town.seen<Ride>(bookingId);
  const driverIds = town.drivers.listOnlineIds(serviceCode);
  const reserveRide = (driverId: string) =>
    town.send(driverId, 'reserveRide', { bookingId, vehicleId: `${driverId}-vehicle` });
  if (chance(0.8)) await Promise.all([pick(driverIds), pick(driverIds)].map(reserveRide));

  const { reservation } = town.seen<Ride>(bookingId);
  if (reservation) town.server.count('story: ride reserved');
  if (reservation && chance(0.15))
    await town.send(reservation.driverId, 'releaseRide', { bookingId });
  if (chance(0.3)) {
    await requestChange(town, bookingId, { scheduledFor: scheduledFor + pick([10, 90]) * MINUTE });
  }
}

/** The drivers' apps are open when a reservation would otherwise lapse. */
async function stayOnlineAt(town: Town, deadline: number): Promise<void> {
  await town.time.until(deadline - MINUTE);
  await town.drivers.during(() => town.time.until(deadline));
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

async function abandonRider(town: Town, { id, driverId, serviceCode }: Ride): Promise<void> {
  town.server.count('story: driver went silent');
  await town.drivers.silence(driverId, serviceCode);
  if (chance(0.5)) town.time.spawn(town.server.now + 35 * MINUTE, () => cancel(town, id));
}

async function doJob(town: Town, ride: Ride): Promise<void> {
  const { id: bookingId, driverId, pickup } = ride;
  const confirmedFar = chance(0.05);
  const position = confirmedFar ? shifted(pickup, 600, 0) : pickup;
  // The steps are sent as from an outbox, a little after they were tapped.
  const getTapTime = () => town.server.now - roll(0, 45) * SECOND;
  const steps = [
    () => town.send(driverId, 'markOnTheWay', { bookingId }),
    () =>
      town.insist(driverId, 'markArrived', { bookingId, position, confirmedFar, at: getTapTime() }),
    () => town.insist(driverId, 'startTrip', { bookingId, position: pickup, at: getTapTime() }),
    () => tripStory(town, bookingId),
  ];
  for (const step of steps) {
    if (chance(0.008)) return abandonRider(town, ride);
    if (chance(0.07)) {
      const reason = weighted({ other: 4, conditions: 1, rider_absent: 1 });
      if (chance(0.2)) town.time.spawn(town.server.now, () => cancel(town, bookingId));
      await town.insist(driverId, 'cancelJob', { bookingId, reason });
    }
    await step();
    if (hasEnded(town.seen(bookingId))) return;
    await town.time.sleep(roll(1, 2) * MINUTE);
  }
}

/** Plays the search and the job of a ride and of its replacements. Resolves to the last one's id. */
async function serveRide(town: Town, id: string): Promise<string> {
  await answerOffers(town, id);
  if (!hasEnded(town.seen(id))) await doJob(town, town.seen<Ride>(id));
  while (town.seen<Ride>(id).replacement?.status === 'pending') await town.time.sleep();

  const { replacement } = town.seen<Ride>(id);
  if (replacement) town.server.count(`story: replacement ${replacement.status}`);
  if (replacement?.status !== 'booked') return id;
  town.agreements.set(replacement.bookingId, town.agreements.get(id));
  return serveRide(town, replacement.bookingId);
}

export async function rideStory(town: Town, story: string): Promise<void> {
  const id = await town.drivers.during(() =>
    book(town, story, 'confirmRide', riderId => chooseRide(town, riderId)),
  );
  town.agreedQuotes.push({ bookingId: id, priceOre: town.agreements.get(id).priceOre[0] });
  if (town.seen(id).state === 'scheduled') await playReservation(town, id);

  const { scheduledFor, reservation } = town.seen<Ride>(id);
  if (reservation && chance(0.8)) {
    town.time.spawn(town.server.now, () => stayOnlineAt(town, scheduledFor - ONLINE_LEAD_MS));
  }
  const searchAt = Math.max(town.server.now, (scheduledFor ?? 0) - SEARCH_LEAD_MS);
  mayBeCalledOff(
    town,
    id,
    () => searchAt + pick([-300, 0, 15, 30, 60, 150, 180, 210, 360]) * SECOND,
  );
  await awaitTheDay(town, id, searchAt);
  await lookBack(town, await town.drivers.during(() => serveRide(town, id)));
}
