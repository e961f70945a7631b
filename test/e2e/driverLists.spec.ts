import { writeDocuments } from '../../dev/admin';
import { PAST_JOBS_PER_PAGE } from '@domain/history/pastJob';
import { formats } from '@domain/shared/format';
import { DAY } from '@domain/shared/time';
import { readDatabaseFixture } from '../fixtures/readFixture';
import { confirmSheet, openTab } from './accounts/steps';
import { CITY_TRIP, getHeading, openDriverApp } from './driverSteps';
import { expect, test } from './fixtures';
import { doubleTapAndDropReply } from './support/commands';
import { button, shown } from './support/ride';

test('a driver reserves a pre-order despite a double tap and a lost reply, and Home shows it', async ({
  world,
}) => {
  const [{ page, driver }, rider] = await Promise.all([openDriverApp(world), world.rider()]);
  const scheduledFor = Date.now() + DAY;
  const bookingId = await rider.book({ ...CITY_TRIP, scheduledFor });

  await openTab(page, 'Planned');
  await button(page, 'Reserve').click();
  await doubleTapAndDropReply(page, 'reserveRide', button(page.getByRole('dialog'), 'Reserve'));
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await confirmSheet(page, 'Reserve');
  await expect(shown(page, 'The ride is reserved')).toBeVisible();
  expect((await world.booking(bookingId)).reservation).toMatchObject({ driverId: driver.uid });

  await openTab(page, 'Drive');
  await expect(button(page, /^Next reserved ride/)).toContainText(formats.en.time(scheduledFor));
});

test('a driver releases a reserved ride, which is then open again', async ({ world }) => {
  const [{ page, driver }, rider] = await Promise.all([openDriverApp(world), world.rider()]);
  const bookingId = await rider.book({ ...CITY_TRIP, scheduledFor: Date.now() + DAY });
  await driver.call('reserveRide', { bookingId, vehicleId: driver.vehicle.id });

  await openTab(page, 'Planned');
  await button(page, 'Release').click();
  await doubleTapAndDropReply(page, 'releaseRide', button(page.getByRole('dialog'), 'Release'));
  await confirmSheet(page, 'Release');
  await expect(shown(page, 'The ride is released')).toBeVisible();
  await expect(getHeading(page, 'Open near you')).toBeVisible();
  expect((await world.booking(bookingId)).reservation).toBeNull();
});

test("a driver pages through past jobs, and Home shows today's total", async ({ world }) => {
  const { page, driver } = await openDriverApp(world);
  const ride = readDatabaseFixture('v1/server/rideRated').documents['bookings/ride'];
  const jobs = Array.from({ length: PAST_JOBS_PER_PAGE + 1 }, (_, index) => ({
    ...ride,
    id: `job-${index}`,
    driverId: driver.uid,
    endedAt: Date.now() - index * 8 * DAY,
    finalOre: (200 + index) * 100,
  }));
  await writeDocuments(Object.fromEntries(jobs.map(job => [`bookings/${job.id}`, job])));

  await openTab(page, 'History');
  await expect(shown(page, 'This week · 1 job')).toBeVisible();
  // The first page's last row.
  await shown(page, 'NOK 219').waitFor();
  await button(page, 'Show more').click();
  await expect(shown(page, 'NOK 220')).toBeVisible();

  await openTab(page, 'Drive');
  await expect(button(page, /^Today/)).toContainText('NOK 200');
});
