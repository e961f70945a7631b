import { hasEnded, type Rental } from '@domain/booking/booking';
import { CANCEL_FEE_ORE } from '@domain/booking/cancellation';
import { errorCodeOf } from '@domain/errors';
import { countAvailable, groupIdentical } from '@domain/rental/availability';
import { nextHalfHour, spanOf, type Span } from '@domain/rental/period';
import { chargeableLateHours, noShowFrom } from '@domain/rental/terms';
import { dayOf, HALF_HOUR, HOUR, MINUTE } from '@domain/shared/time';
import { pickupCodeRef } from '../../functions/rentals/slots';
import { chance, pick, roll, weighted } from './dice';
import { awaitTheDay, book, cancel, lookBack, mayBeCalledOff, NEXT_WEEK_MS } from './rider';
import type { Town } from './town';

/** Some riders go by a list that is out of date, and ask for a vehicle that is taken. */
async function vehiclesFor(town: Town, riderId: string, stationId: string, span: Span) {
  const { result } = await town.send(riderId, 'rentalAvailability', {
    stationId,
    day: dayOf(span.from),
  });
  const vehicles = result?.vehicles ?? [];
  if (chance(0.25)) return vehicles;
  return groupIdentical(vehicles)
    .filter(group => countAvailable(group.vehicles, span) > 0)
    .flatMap(group => group.vehicles);
}

async function chooseRental(town: Town, riderId: string) {
  const stationId = pick(town.stationIds);
  const soonest = nextHalfHour(town.server.now + (chance(0.12) ? NEXT_WEEK_MS : MINUTE));
  const period = { start: soonest + roll(0, 6) * HALF_HOUR, hours: roll(1, 2) };
  const vehicle = pick(await vehiclesFor(town, riderId, stationId, spanOf(period)));
  if (!vehicle) return undefined;
  const tariff = await town.server.db.doc(`serviceTypes/${vehicle.serviceCode}`).get();
  const quantity = vehicle.serviceCode === 'bike_rental' ? roll(1, 3) : 1;
  return {
    ...period,
    quantity,
    stationId,
    vehicleId: vehicle.id,
    declaration: 'boating_licence' as const,
    seenPriceOre: tariff.get('perHourOre') * period.hours * quantity,
    seenDepositOre: tariff.get('depositOre') * quantity,
  };
}

async function extend(town: Town, bookingId: string): Promise<void> {
  const { riderId, rentalHours } = town.seen<Rental>(bookingId);
  const { refusal } = await town.send(riderId, 'extendRental', {
    bookingId,
    hours: rentalHours + 1,
  });
  if (!refusal) town.server.count('story: rental extended');
}

async function changeRental(town: Town, bookingId: string): Promise<void> {
  const { riderId, serviceCode, scheduledFor, tariff } = town.seen<Rental>(bookingId);
  const hours = roll(1, 3);
  const quantity = serviceCode === 'bike_rental' ? roll(1, 3) : 1;
  const { refusal } = await town.send(riderId, 'changeRental', {
    bookingId,
    start: scheduledFor + roll(-1, 2) * HALF_HOUR,
    hours,
    quantity,
    seenPriceOre: tariff.perHourOre * hours * quantity,
    seenDepositOre: tariff.depositOre * quantity,
  });
  if (!refusal) town.server.count('story: rental changed');
}

/** The host blocks the rental's vehicle during or after it, and lifts the block later. */
async function blockVehicle(town: Town, bookingId: string): Promise<void> {
  const { driverId, vehicleId, scheduledFor } = town.seen<Rental>(bookingId);
  const from = scheduledFor + roll(0, 6) * HALF_HOUR;
  const block = { vehicleId, from, until: from + roll(1, 4) * HOUR };
  const { refusal } = await town.send(driverId, 'blockVehicle', block);
  if (refusal) return;
  town.server.count('story: vehicle blocked');
  const placedAt = town.server.now;
  await town.time.until(from + HALF_HOUR);
  town.blocks.push({ ...block, lifetime: { from: placedAt, until: town.server.now } });
  await town.insist(driverId, 'unblockVehicle', block);
}

/** Firebase delivers a trigger again until it has run to its end. */
async function setVehicleActive(town: Town, vehicleId: string, active: boolean): Promise<void> {
  await town.server.operatorWrites(`vehicles/${vehicleId}`, { active }).catch(error => {
    if (errorCodeOf(error) !== 'unreachable') throw error;
    return setVehicleActive(town, vehicleId, active);
  });
}

async function withdrawVehicle(town: Town, bookingId: string): Promise<void> {
  const { vehicleId } = town.seen<Rental>(bookingId);
  await setVehicleActive(town, vehicleId, false);
  town.server.count('story: vehicle withdrawn');
  await town.time.sleep(HOUR);
  await setVehicleActive(town, vehicleId, true);
}

async function meetDelay(town: Town, rental: Rental): Promise<void> {
  const { id: bookingId, riderId, stationId, scheduledFor: from, endsAt: until } = rental;
  const way = weighted({ swap: 3, cancel: 1, wait: 2 });
  if (way === 'cancel') await cancel(town, bookingId);
  if (way !== 'swap') return;
  const other = (await vehiclesFor(town, riderId, stationId, { from, until })).find(
    ({ id, serviceCode }) => serviceCode === rental.serviceCode && id !== rental.vehicleId,
  );
  if (!other) return;
  const { refusal } = await town.send(riderId, 'swapRentalVehicle', {
    bookingId,
    vehicleId: other.id,
  });
  if (!refusal) town.server.count('story: vehicle swapped');
}

/** The rider stands at the station until they have the vehicle, or the rental is over. */
async function collect(town: Town, bookingId: string): Promise<void> {
  const current = () => town.seen<Rental>(bookingId);
  const code = (await pickupCodeRef(town.server.db, current()).get()).get('code');
  while (current().state === 'confirmed') {
    if (current().delay === 'waiting' || current().isWithdrawn) await meetDelay(town, current());
    const wrong = code === '0000' ? '1111' : '0000';
    const proof = chance(0.2) ? { idChecked: true as const } : { code: chance(0.1) ? wrong : code };
    const request = { bookingId, proof, licenceChecked: true };
    const { refusal } = await town.send(current().driverId, 'handOverRental', request);
    if (refusal) await town.time.sleep(10 * MINUTE);
  }
}

async function giveBack(town: Town, bookingId: string, hourOre: number): Promise<void> {
  const dueBack = () => town.seen<Rental>(bookingId).endsAt;
  const lateMs = pick([-30, -10, -10, 0, 0, 10, 30, 50, 150]) * MINUTE;
  while (town.server.now < dueBack() + lateMs) await town.time.until(dueBack() + lateMs);

  const rental = town.seen<Rental>(bookingId);
  const lateHours = chance(0.8) ? chargeableLateHours(rental, town.server.now) : 0;
  const keptOre = chance(0.12) ? roll(1, rental.tariff.depositOre * rental.quantity) : 0;
  const depositKept = keptOre > 0 ? { amountOre: keptOre, reason: 'Scratches' } : null;
  const request = { bookingId, lateHours, depositKept, returnedAt: town.server.now };
  // On a quay with no signal, the return waits in the outbox.
  if (chance(0.15)) await town.time.sleep(20 * MINUTE);
  const { refusal } = await town.insist(rental.driverId, 'takeBackRental', request);
  if (refusal === 'late_hours_too_many') return giveBack(town, bookingId, hourOre);

  // An extension may have raced the return.
  const totalOre =
    hourOre * rental.quantity * (town.seen<Rental>(bookingId).rentalHours + lateHours) + keptOre;
  town.agreements.get(bookingId).priceOre = [totalOre, totalOre];
}

export async function rentalStory(town: Town, story: string): Promise<void> {
  const bookingId = await book(town, story, 'confirmRental', riderId =>
    chooseRental(town, riderId),
  );
  const rental = town.seen<Rental>(bookingId);
  const agreement = town.agreements.get(bookingId);
  const aroundStart = (...minutes: number[]) => rental.scheduledFor + pick(minutes) * MINUTE;
  mayBeCalledOff(town, bookingId, () => aroundStart(-24 * 60, -30, 0, 10, 10));
  if (chance(0.3))
    town.time.spawn(aroundStart(-24 * 60, 0, 10, 50, 60), () => extend(town, bookingId));
  const beforeStart = () => aroundStart(-24 * 60, -30, -10, 0);
  if (chance(0.35)) town.time.spawn(beforeStart(), () => changeRental(town, bookingId));
  if (chance(0.25)) town.time.spawn(beforeStart(), () => blockVehicle(town, bookingId));
  if (chance(0.08)) town.time.spawn(beforeStart(), () => withdrawVehicle(town, bookingId));

  await awaitTheDay(town, bookingId, aroundStart(-30, -10, 0, 0, 10, 20));
  const course = weighted({ collected: 17, noShow: 1, hostCancels: 1, forgotten: 1 });
  if (course === 'collected') {
    await collect(town, bookingId);
    const hourOre = agreement.priceOre[0] / rental.rentalHours / rental.quantity;
    if (!hasEnded(town.seen(bookingId))) await giveBack(town, bookingId, hourOre);
  } else if (course === 'noShow') {
    await town.time.until(noShowFrom(rental));
    agreement.feeOre = CANCEL_FEE_ORE;
    await town.send(rental.driverId, 'markNoShow', { bookingId });
  } else if (course === 'hostCancels') {
    await town.send(rental.driverId, 'cancelHosting', { bookingId, reason: 'conditions' });
  }
  await lookBack(town, bookingId);
}
