import { setDevice, setOffline } from '../../e2e/support/phone';
import { button, PICKUP, shown, TRIP, TWO_KM_AWAY } from '../../e2e/support/ride';
import type { Scenario } from '../runScenario';
import { closeSheet, openDriverMode, getRadio, getSheet, tapButton } from './steps';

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

  await rider.book({ ...TRIP, note: 'Ved klokketårnet, med ski' });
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
  await captureState('driver-on-trip', button(page, 'Completed'));
  await setOffline(page, true);
  await captureState('driver-reconnecting', shown(page, 'Reconnecting'));
  await tapButton(page, 'Completed');
  await captureState('driver-saved', shown(page, 'The trip is saved'));
  await setOffline(page, false);
  await captureState('driver-completed', shown(page, 'Trip completed'));
  await tapButton(page, 'Done');

  const bookingId = await rider.book(TRIP);
  await tapButton(page, 'Accept');
  await button(page, 'Arrived').waitFor();
  await rider.call('cancelRide', { bookingId, seenFeeOre: 0 });
  await captureState('driver-rider-cancelled', shown(page, 'The rider cancelled'));
};
