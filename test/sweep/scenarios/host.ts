import { HOUR } from '@domain/shared/time';
import { openTab } from '../../e2e/accounts/steps';
import { setOffline } from '../../e2e/support/phone';
import { button, shown } from '../../e2e/support/ride';
import type { Scenario } from '../runScenario';
import { handOverRental, bookRental } from './rentalSteps';
import { closeSheet, openDriverMode, getRadio, getSheet, tapButton, tapSheetButton } from './steps';

export const visitHostScreens: Scenario = async (world, captureState) => {
  const [host, rider] = await Promise.all([world.host(), world.rider()]);
  const page = await openDriverMode(world, host);
  await openTab(page, 'Rentals');
  await captureState('host-empty', shown(page, 'No rentals booked'));

  const yacht = await bookRental(world, rider, 'Solgang', { declaration: 'boating_licence' });
  await captureState('host-ready', button(page, 'Hand over'));
  await tapButton(page, 'Hand over');
  await captureState('host-hand-over', getSheet(page, 'Hand over'));
  await getRadio(page, 'ID check').click();
  await tapSheetButton(page, 'Hand over');
  await captureState('host-id-check', shown(page, 'Check the ID'));
  await closeSheet(page);
  await tapButton(page, 'Cancel');
  await captureState('host-cancel', getSheet(page, 'Cancel this rental?'));
  await closeSheet(page);

  await handOverRental(host, yacht);
  await world.advanceClock(1.5 * HOUR);
  await bookRental(world, await world.rider({ name: 'Per Eksempel' }), 'Terna');
  await world.advanceClock(1.5 * HOUR);
  await captureState('host-overdue', button(page, 'No-show'));
  await tapButton(page, 'No-show');
  await captureState('host-no-show', getSheet(page, 'Mark as no-show?'));
  await closeSheet(page);
  await tapButton(page, 'Take back');
  const keepDepositCheckbox = page.getByRole('checkbox', { name: /Keep part/ });
  await keepDepositCheckbox.click();
  await captureState('host-take-back', page.getByRole('textbox', { name: 'Reason' }));
  await keepDepositCheckbox.click();
  await closeSheet(page, 'Complete return');
  await setOffline(page, true);
  await captureState('host-offline', shown(page, 'Reconnecting'));
};
