import type { Page } from '@playwright/test';
import { RENTAL_TARIFFS } from '../../dev/sample/rentals';
import { rentalSchema } from '@domain/booking/booking';
import { formats } from '@domain/shared/format';
import { HOUR, MINUTE } from '@domain/shared/time';
import { expect, setOffline, test } from './fixtures';
import { getTomorrowMorning, setServerTime } from './support/clock';
import { bookRental, handOverRental } from './rentalSteps';
import { doubleTapAndDropReply, recordInputs, routeCommand } from './support/commands';
import { button, shown } from './support/ride';
import type { World } from './support/world';

const { money } = formats.en;
const { boat_rental: BOAT, yacht_rental: YACHT, bike_rental: BIKE } = RENTAL_TARIFFS;
/** The sample station with a single boat, Friaren. */
const GEIRANGER = { position: { lat: 62.1, lng: 7.206 } };

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const inSheet = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });
const sees = (page: Page, text: string) => expect(shown(page, text)).toBeVisible();

async function browse(world: World, options?: Parameters<World['open']>[1]) {
  const page = await world.open(await world.rider(), options);
  await page.getByRole('tab', { name: 'Rentals' }).click();
  return page;
}

async function hostsPhone(world: World) {
  const page = await world.open(await world.host());
  await page.getByRole('tab', { name: 'Profile' }).click();
  await button(page, 'Switch to driver mode').click();
  await expect(page.getByRole('tab', { name: 'Trips' })).toBeHidden();
  await page.getByRole('tab', { name: 'Rentals' }).click();
  return page;
}

/** Resolves to the pickup code. */
async function confirm(page: Page) {
  await button(page, 'Confirm').click();
  return page.getByTestId('pickup-code').innerText();
}

async function rentals({ db }: World) {
  const { docs } = await db.collection('bookings').where('kind', '==', 'rental').get();
  return docs.map(document => rentalSchema.parse(document.data()));
}

// Every test begins at 10:05, so the first start on offer is 10:30.
test.beforeEach(({ world }) => setServerTime(world, getTomorrowMorning()));

test('check 9: a boat for 3 h costs three times the hourly price, and an overlap is refused', async ({
  world,
}) => {
  const [first, second] = [await browse(world, GEIRANGER), await browse(world, GEIRANGER)];
  await button(first, /^Friaren/).click();
  await button(first, 'Hours: more').click();
  await sees(first, money(BOAT.perHourOre * 3));
  await sees(first, `Back by 13:30 · ${money(BOAT.depositOre)} deposit`);
  await button(second, /^Friaren/).click();
  await expect(button(second, 'Confirm')).toBeEnabled();

  // The second rider taps Confirm too, and their request is the slower.
  const held = new Promise<() => Promise<void>>(resolve => {
    void routeCommand(second, 'confirmRental', route => resolve(() => route.continue()), 1);
  });
  await button(second, 'Confirm').click();
  const release = await held;
  await confirm(first);
  await release();

  await sees(second, 'Someone just booked Friaren');
  expect(await rentals(world)).toMatchObject([
    { state: 'confirmed', rentalHours: 3, quoteOre: BOAT.perHourOre * 3 },
  ]);

  await inSheet(second, 'Move to: Today, 13:30').click();
  await button(second, /^Today, 13:30/).click();
  await expect(radio(second, '13:00')).toBeDisabled();
  await button(second, 'Done').click();
  await confirm(second);
  expect(await rentals(world)).toHaveLength(2);
});

test('a boat goes out with its code, is extended, and comes back with the deposit released', async ({
  world,
}) => {
  const rider = await browse(world);
  await button(rider, /^Terna/).click();
  const code = await confirm(rider);

  const host = await hostsPhone(world);
  await button(host, 'Hand over').click();
  await host.getByLabel('Pickup code').fill(code === '0000' ? '0001' : '0000');
  await inSheet(host, 'Hand over').click();
  await sees(host, 'That is not the code');
  await host.getByLabel('Pickup code').fill(code);
  await inSheet(host, 'Hand over').click();

  await sees(rider, 'Return by: Today, 12:30');
  await button(rider, 'Extend').click();
  await doubleTapAndDropReply(rider, 'extendRental', inSheet(rider, 'Add 1 hour'));
  await sees(rider, 'Return by: Today, 13:30');

  await button(host, 'Take back').click();
  await inSheet(host, 'Complete return').click();
  await sees(rider, `Deposit released${money(BOAT.depositOre)}`);
  await sees(rider, `Total${money(BOAT.perHourOre * 3)}`);
  await sees(rider, 'Receipt sent');
});

test('a yacht needs a licence, shows why part of the deposit was kept, and is rented again as it was', async ({
  world,
}) => {
  const rider = await browse(world);
  await radio(rider, /^Yacht/).click();
  await button(rider, /^Solgang/).click();
  await button(rider, 'Confirm').click();
  await sees(rider, 'This boat has a licence requirement');
  await radio(rider, 'I have a boating licence').click();
  const code = await confirm(rider);

  const host = await hostsPhone(world);
  await button(host, 'Hand over').click();
  await host.getByLabel('Pickup code').fill(code);
  await host.getByRole('checkbox', { name: /boating licence/ }).click();
  await inSheet(host, 'Hand over').click();
  await button(host, 'Take back').click();
  await host.getByRole('checkbox', { name: /Keep part/ }).click();
  await host.getByLabel('Amount in NOK').fill('1 200,-');
  await host.getByLabel('Reason').fill('Lost a fender');
  await inSheet(host, 'Complete return').click();

  await sees(rider, 'Lost a fender');
  await sees(rider, `Deposit released${money(YACHT.depositOre - 120_000)}`);
  expect(await rentals(world)).toMatchObject([
    { state: 'completed', finalOre: YACHT.perHourOre * 2 + 120_000 },
  ]);

  await button(rider, 'Rent again').click();
  await confirm(rider);
  expect(await rentals(world)).toMatchObject(
    Array(2).fill({ vehicle: { plateOrName: 'Solgang' }, declaration: 'boating_licence' }),
  );
});

test('a bike is found without location, goes out on an ID check and comes back late', async ({
  world,
}) => {
  const rider = await browse(world, { locationPermission: 'denied' });
  await radio(rider, /^Bike/).click();
  await button(rider, 'Choose a station').click();
  await rider.getByLabel('Search by name or town').fill('flaam');
  await button(rider, /^Flåm kai/).click();
  await button(rider, /^Buddy M1, 4 available/).click();
  await confirm(rider);

  const host = await hostsPhone(world);
  await button(host, 'Hand over').click();
  await radio(host, 'ID check').click();
  await host.getByRole('checkbox', { name: /photo ID/ }).click();
  await inSheet(host, 'Hand over').click();
  await sees(rider, 'Time left');

  await world.advanceClock(3 * HOUR);
  await sees(rider, 'Come back now');
  await expect(host.getByRole('heading', { name: 'Overdue' })).toBeVisible();
  await button(host, 'Take back').click();
  await inSheet(host, 'Late hours to add: more').click();
  await inSheet(host, 'Complete return').click();
  await sees(rider, 'Late return');
  await sees(rider, `Total${money(BIKE.perHourOre * 3)}`);
});

test('a Confirm whose reply is lost is one booking, with its code at hand offline, and cancels free', async ({
  world,
}) => {
  const rider = await browse(world);
  await button(rider, /^Terna/).click();
  const sentInputs = recordInputs(rider, 'confirmRental');
  await world.controls.planPayments({ authorise: ['approve', 'decline'] });
  await button(rider, 'Confirm').click();
  await sees(rider, 'declined for the deposit');

  await routeCommand(rider, 'confirmRental', route => route.abort(), 1);
  await inSheet(rider, 'Confirm').click();
  await sees(rider, 'No answer yet');
  await doubleTapAndDropReply(rider, 'confirmRental', inSheet(rider, 'Try again'));
  const code = await rider.getByTestId('pickup-code').innerText();

  await setOffline(rider, true);
  await rider.reload();
  await rider.getByRole('tab', { name: 'Trips' }).click();
  await button(rider, /Boat rental/).click();
  await expect(rider.getByTestId('pickup-code')).toHaveText(code);

  await setOffline(rider, false);
  await button(rider, 'Cancel rental').click();
  await doubleTapAndDropReply(rider, 'cancelRental', inSheet(rider, 'Cancel for free'));
  await sees(rider, 'You were not charged');
  expect(await rentals(world)).toMatchObject([{ state: 'cancelled_by_rider', finalOre: 0 }]);
  expect(sentInputs).toEqual(Array(3).fill(sentInputs[0]));
});

test('a family books four bikes, moves them an hour, collects them with one code and gets one receipt', async ({
  world,
}) => {
  const rider = await browse(world);
  await radio(rider, /^Bike/).click();
  await button(rider, /^DBS Classic/).click();
  for (let count = 1; count < 4; count++) await button(rider, 'Bikes: more').click();
  await sees(rider, '4 × DBS Classic · Aker Brygge · Today, 10:30');
  const code = await confirm(rider);

  await button(rider, /^Change rental/).click();
  await radio(rider, '11:30').click();
  await doubleTapAndDropReply(rider, 'changeRental', button(rider, 'Save'));
  await expect(rider.getByTestId('pickup-code')).toBeVisible();
  await sees(rider, 'Today, 11:30–13:30');

  await world.advanceClock(HOUR);
  const host = await hostsPhone(world);
  await button(host, 'Hand over').click();
  await sees(host, '#1, #2, #3, #4');
  await host.getByLabel('Pickup code').fill(code);
  await doubleTapAndDropReply(host, 'handOverRental', inSheet(host, 'Hand over'));
  await button(host, 'Take back').click();
  await doubleTapAndDropReply(host, 'takeBackRental', inSheet(host, 'Complete return'));

  const totalOre = 4 * 2 * BIKE.perHourOre;
  await sees(host, `Returned · ${money(totalOre)}`);
  await sees(rider, `Deposit released${money(4 * BIKE.depositOre)}`);
  await sees(rider, 'Receipt sent');
  const { docs } = await world.db.collection('receipts').get();
  expect(docs.map(receipt => receipt.get('totalOre'))).toEqual([totalOre]);
});

test('a return without a signal outlasts a restart, keeps the time of its tap, and never overrides an earlier one', async ({
  world,
}) => {
  const [hostActor, rider] = await Promise.all([world.host(), world.rider()]);
  const [terna, stilla] = [
    await bookRental(world, rider, 'Terna'),
    await bookRental(world, rider, 'Stilla'),
  ];
  for (const bookingId of [terna, stilla]) await handOverRental(hostActor, bookingId);
  const host = await hostsPhone(world);
  await button(host, /^Stilla/).click();
  await setOffline(host, true);
  await button(host, 'Take back').click();
  await host.getByRole('checkbox', { name: /Keep part/ }).click();
  await host.getByLabel('Amount in NOK').fill('300');
  await host.getByLabel('Reason').fill('Scratches');
  await inSheet(host, 'Complete return').click();
  await button(host, 'Back').click();
  await button(host, 'Take back').click();
  await inSheet(host, 'Complete return').click();
  await expect(button(host, /Return not sent yet$/)).toHaveCount(2);

  await hostActor.call('takeBackRental', { bookingId: stilla, lateHours: 0, depositKept: null });
  const tappedBy = await world.now();
  await host.reload();
  await world.advanceClock(30 * MINUTE);
  await setOffline(host, false);
  await host.getByRole('tab', { name: 'Rentals' }).click();
  await sees(host, `Already returned, at ${money(2 * BOAT.perHourOre)}`);
  await expect(button(host, /^Terna.*Returned/)).toBeVisible();
  expect((await world.booking(terna)).returnedAt).toBeLessThan(tappedBy + MINUTE);
});

test('a second rental keeps the day, and says what it overlaps and which boat stands in at another station', async ({
  world,
}) => {
  const rider = await browse(world);
  const summary = rider.getByTestId('confirm-summary');
  await button(rider, /^Today, 10:30/).click();
  await button(rider, 'Next day').click();
  await radio(rider, '11:00').click();
  await button(rider, 'Done').click();
  await button(rider, /^Stilla/).click();
  await confirm(rider);
  await button(rider, 'Back').click();

  await button(rider, /^Stilla, Taken/).click();
  await expect(summary).toContainText('Stilla · Aker Brygge · Tomorrow, 11:00');
  await expect(summary).toContainText('Stilla is taken at that time');
  await expect(button(rider, 'Change that rental')).toBeInViewport();
  await expect(button(rider, /^Move to/)).toBeHidden();

  await button(rider, 'Change station').click();
  await button(rider, /^Vågen/).click();
  await expect(shown(rider, 'The closest match is Ulriken, with 7 seats')).toBeInViewport();
  await expect(summary).toContainText('Ulriken · Vågen');
  await expect(summary).toContainText('Instead of Stilla');
});

test('Home shows that a booked boat is withdrawn, and the renter takes another', async ({
  world,
}) => {
  const renter = await world.rider();
  const { vehicleId } = await world.booking(await bookRental(world, renter, 'Terna'));
  const rider = await world.open(renter);
  await world.db.doc(`vehicles/${vehicleId}`).update({ active: false });
  await button(rider, /^Your rental: Terna.*No longer available$/).click();
  await doubleTapAndDropReply(rider, 'swapRentalVehicle', button(rider, 'Take Stilla instead'));
  await sees(rider, 'Rental confirmed');
  expect(await rentals(world)).toMatchObject([{ vehicle: { plateOrName: 'Stilla' } }]);
});

test('a host clears the bookings that a block names, blocks the boat and lifts the block', async ({
  world,
}) => {
  const renter = await world.rider();
  const { endsAt } = await world.booking(await bookRental(world, renter, 'Terna'));
  await bookRental(world, renter, 'Terna', { start: endsAt });
  await world.advanceClock(HOUR);
  const host = await hostsPhone(world);
  await button(host, 'Fleet').click();
  await button(host, /^Terna/).click();
  await button(host, 'Block').click();

  await button(host, /^Terna, 10:30/).click();
  await button(host, 'No-show').click();
  await doubleTapAndDropReply(host, 'markNoShow', inSheet(host, 'Mark no-show'));
  await sees(host, 'Cancellation fee');
  await button(host, 'Back').click();
  await button(host, /^Terna, 12:30/).click();
  await button(host, 'Cancel rental').click();
  await radio(host, /^Problem with/).click();
  await doubleTapAndDropReply(host, 'cancelHosting', inSheet(host, 'Cancel rental'));
  await sees(host, 'You cancelled: a fault');
  await button(host, 'Back').click();

  await doubleTapAndDropReply(host, 'blockVehicle', button(host, 'Block'));
  await button(host, /^Terna.*Block ends: Tomorrow, 11:00$/).click();
  await doubleTapAndDropReply(host, 'unblockVehicle', button(host, 'Lift the block'));
  await expect(button(host, 'Lift the block')).toBeHidden();
});
