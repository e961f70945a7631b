import type { Route } from '@playwright/test';
import { runDueJobs } from '../../../dev/functions/runDueJobs';
import { shifted } from '@domain/shared/geometry';
import { DAY } from '@domain/shared/time';
import { openTab } from '../../e2e/accounts/steps';
import { OSLO_S, replayTrack } from '../../e2e/driverSteps';
import { routeCommand } from '../../e2e/support/commands';
import { setDevice, setOffline } from '../../e2e/support/phone';
import { button, PICKUP, shown, TRIP, TWO_KM_AWAY } from '../../e2e/support/ride';
import { TrackRecorder } from '../../tracks';
import type { Scenario } from '../runScenario';
import { closeSheet, openDriverMode, getRadio, getSheet, tapButton, tapSheetButton } from './steps';

const TYPED_ADDRESS = { ...OSLO_S, label: 'Thereses gate 20', placedByHand: true };
const STOP = { label: 'Nationaltheatret', lat: 59.9146, lng: 10.7343 };

export const visitDriverScreens: Scenario = async (world, captureState) => {
  const [driver, rider] = await Promise.all([world.driver(), world.rider()]);
  const vehicle = world.db.doc(`vehicles/${driver.vehicle.id}`);
  const page = await openDriverMode(world, driver, { position: TWO_KM_AWAY });
  const toggle = page.getByRole('switch');
  await captureState('driver-offline', toggle);
  await vehicle.update({ active: false });
  await captureState('driver-no-vehicle', shown(page, 'No vehicle for rides'));
  await vehicle.update({ active: true });
  const limo = world.db.doc(`vehicles/${driver.uid}-second`);
  await limo.set({ ...driver.vehicle, id: limo.id, serviceCode: 'limo', plateOrName: 'EX 70000' });
  await getRadio(page, new RegExp(driver.vehicle.plateOrName)).click();
  await setDevice(page, { locationPermission: 'denied' });
  await toggle.click();
  await captureState('driver-no-location', shown(page, 'Location is off'));
  await setDevice(page, { locationPermission: 'granted' });
  await toggle.click();
  await captureState('driver-online', shown(page, 'Waiting for offers'));

  const cancelledId = await rider.book(TRIP);
  await tapButton(page, 'Accept');
  await button(page, 'Arrived').waitFor();
  await rider.call('cancelRide', { bookingId: cancelledId, seenFeeOre: 0 });
  await captureState('driver-rider-cancelled', shown(page, 'The rider cancelled'));
  await tapButton(page, 'Done');

  await vehicle.update({ features: ['child_seat'] });
  const bookingId = await rider.book({
    ...TRIP,
    stops: [STOP],
    passengers: 3,
    needs: ['child_seat'],
    note: 'Ved klokketårnet, med ski',
  });
  await captureState('driver-offer', button(page, 'Accept'));
  await tapButton(page, 'Accept');
  await captureState('driver-to-pickup', button(page, 'Arrived'));
  await tapButton(page, 'Show more');
  await captureState('driver-expanded', button(page, 'Show less'));
  await tapButton(page, 'Cancel ride');
  await captureState('driver-cancel', getSheet(page, 'Why are you cancelling?'));
  await closeSheet(page);
  await tapButton(page, 'Show less');
  await tapButton(page, 'Arrived');
  await captureState('driver-far', getSheet(page, 'Are you at the pickup?'));
  await closeSheet(page);

  await setDevice(page, { position: PICKUP });
  await tapButton(page, 'Arrived');
  await captureState('driver-at-pickup', button(page, 'Started'));
  await tapButton(page, 'Started');
  await captureState('driver-to-stop', button(page, 'Stop reached'));
  const change = { bookingId, dropoff: TYPED_ADDRESS };
  const { options } = await rider.call('quoteRide', change);
  await rider.call('changeRide', { ...change, seenPriceOre: options[0].fare.totalOre });
  await captureState('driver-changed', button(page, 'Got it'));
  await tapButton(page, 'Got it');
  await replayTrack(world, page, new TrackRecorder({ seed: 1, start: PICKUP }).drive([STOP]).track);
  await tapButton(page, 'Stop reached');
  await captureState('driver-on-trip', button(page, 'Completed'));
  await tapButton(page, 'Completed');
  await captureState('driver-end-early', getSheet(page, 'Mark as completed?'));
  await closeSheet(page);

  const detour = new TrackRecorder({ seed: 1, start: STOP }).drive([
    shifted(STOP, 1500, 0),
    OSLO_S,
  ]);
  await replayTrack(world, page, detour.track);
  await setOffline(page, true);
  await captureState('driver-reconnecting', shown(page, 'Reconnecting'));
  await tapButton(page, 'Completed');
  await captureState('driver-detour', getSheet(page, 'Why was the trip longer?'));
  await getRadio(page, /^A road was closed/).click();
  await closeSheet(page, 'Complete the trip');
  await captureState('driver-saved', shown(page, 'The trip is saved'));
  await setOffline(page, false);
  await captureState('driver-completed', shown(page, 'Trip completed'));
  await tapButton(page, 'Done');

  await openTab(page, 'History');
  await captureState('driver-history', shown(page, 'Today · 1 job'));
  await runDueJobs();
  await rider.call('deleteAccount', {});
  await page.reload();
  await openTab(page, 'History');
  await captureState('driver-history-anonymous', shown(page, 'Today · 1 job'));
};

export const visitDriverLists: Scenario = async (world, captureState) => {
  const [driver, rider] = await Promise.all([world.driver(), world.rider()]);
  const page = await openDriverMode(world, driver, { position: TWO_KM_AWAY });
  const pendingRoutes: Route[] = [];
  await routeCommand(page, 'listPastJobs', route => pendingRoutes.push(route), 1);
  await openTab(page, 'History');
  await captureState('driver-history-loading', page.getByRole('progressbar'));
  await pendingRoutes[0].abort();
  await captureState('driver-history-error', button(page, 'Try again'));
  await tapButton(page, 'Try again');
  await captureState('driver-history-empty', shown(page, 'No past jobs'));
  await routeCommand(page, 'listPreorders', route => route.abort(), 1);
  await openTab(page, 'Planned');
  await captureState('driver-preorders-error', shown(page, 'We could not reach Fjordvei'));
  await tapButton(page, 'Refresh');
  await captureState('driver-preorders-empty', shown(page, 'No open pre-orders'));

  const now = await world.now();
  await rider.book({ ...TRIP, stops: [STOP], passengers: 2, scheduledFor: now + DAY });
  await rider.book({ ...TRIP, dropoff: OSLO_S, scheduledFor: now + 3 * DAY });
  await tapButton(page, 'Refresh');
  await tapButton(page, 'Reserve');
  await captureState('driver-reserve', getSheet(page, 'Reserve this ride?'));
  await tapSheetButton(page, 'Reserve');
  await captureState('driver-preorders', button(page, 'Release'));
  await tapButton(page, 'Release');
  await captureState('driver-release', getSheet(page, 'Release this ride?'));
  await closeSheet(page);
  await setOffline(page, true);
  await captureState('driver-preorders-offline', shown(page, 'You are offline'));
  await setOffline(page, false);
  await openTab(page, 'Drive');
  await captureState('driver-next-ride', button(page, /^Next reserved ride, Tomorrow/));
};
