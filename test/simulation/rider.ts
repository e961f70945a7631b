import { hasEnded, type Booking } from '@domain/booking/booking';
import type { CommandInput } from '@domain/commands';
import { DAY, HOUR, MINUTE } from '@domain/shared/time';
import { chance, pick, roll, weighted } from './dice';
import type { Town } from './town';

type Confirm = 'confirmRide' | 'confirmRental';
type Choice<Name extends Confirm> = Omit<CommandInput<Name>, 'bookingId' | 'paymentMethodId'>;

/** Far enough ahead for the holds to need renewing. */
export const NEXT_WEEK_MS = 5 * DAY;

/** Riders choose and confirm until one of them has a booking. Resolves to its id. */
export async function book<Name extends Confirm>(
  town: Town,
  story: string,
  command: Name,
  choose: (riderId: string) => Promise<Choice<Name> | undefined>,
): Promise<string> {
  for (let tries = 1; ; tries++) {
    const [bookingId, riderId] = [`${story}-${tries}`, pick(town.riderIds)];
    const choice = await choose(riderId);
    await town.time.sleep();
    if (!choice) continue;

    town.agreements.set(bookingId, {
      priceOre: [choice.seenPriceOre, choice.seenPriceOre],
      feeOre: 0,
    });
    for (const card of chance(0.5) ? ['card'] : ['card', 'spare']) {
      const request = { ...choice, bookingId, paymentMethodId: `${riderId}-${card}` };
      const { refusal = '' } = await town.send(riderId, command, request as CommandInput<Name>);
      if (town.seen(bookingId)) return bookingId;
      if (!/declined|timeout/.test(refusal)) break;
    }
  }
}

/** Waits for a booking made ahead, and mostly answers the mail that asks for another card. */
export async function awaitTheDay(town: Town, bookingId: string, until: number): Promise<void> {
  await town.time.until(until - 20 * HOUR);
  const { riderId, paymentStatus } = town.seen(bookingId);
  if (paymentStatus === 'needs_card' && chance(0.6)) {
    await town.send(riderId, 'payWithCard', { bookingId, paymentMethodId: `${riderId}-spare` });
  }
  await town.time.until(until);
}

/** Cancels if it is free, and mostly also when asked again with the fee. */
export async function cancel(town: Town, bookingId: string): Promise<void> {
  const { kind, riderId } = town.seen(bookingId);
  const command = kind === 'ride' ? 'cancelRide' : 'cancelRental';
  const { amountOre } = await town.send(riderId, command, { bookingId, seenFeeOre: 0 });
  if (amountOre === undefined || chance(0.2)) return;
  town.agreements.get(bookingId).feeOre = amountOre;
  await town.send(riderId, command, { bookingId, seenFeeOre: amountOre });
}

/** Now and then the rider or the operator calls a booking off, whatever else is happening to it. */
export function mayBeCalledOff(town: Town, bookingId: string, when: () => number): void {
  if (chance(0.18)) town.time.spawn(when(), () => cancel(town, bookingId));
  if (chance(0.04)) town.time.spawn(when(), () => town.askOperator('close', bookingId));
}

async function dealWithDue(town: Town, { id: bookingId, riderId }: Booking): Promise<void> {
  const way = weighted({ settled: 6, waived: 3, ignored: 1 });
  town.server.count(`story: payment due to be ${way}`);
  if (way === 'waived') await town.askOperator('waive', bookingId);
  if (way === 'settled') {
    await town.send(riderId, 'payWithCard', { bookingId, paymentMethodId: `${riderId}-spare` });
  }
}

/** What a rider does once the booking is over: rate it, settle up and ask for the receipt again. */
export async function lookBack(town: Town, bookingId: string): Promise<void> {
  while (!hasEnded(town.seen(bookingId))) await town.time.sleep(5 * MINUTE);
  await town.time.sleep(10 * MINUTE);
  const booking = town.seen(bookingId);
  const { riderId, state, paymentStatus, receiptStatus } = booking;
  if (paymentStatus === 'due') await dealWithDue(town, booking);
  if (receiptStatus === 'failed' && chance(0.7))
    await town.send(riderId, 'resendReceipt', { bookingId });
  if (state === 'completed' && chance(0.2)) {
    await town.send(riderId, 'rateTrip', { bookingId, stars: roll(1, 5), tags: [], comment: '' });
  }
}
