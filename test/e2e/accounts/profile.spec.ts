import { devCardToken } from '../../../dev/functions/documents';
import { HOUR, MINUTE, SECOND } from '@domain/shared/time';
import { expect, setOffline, test } from '../fixtures';
import { doubleTapAndDropReply } from '../support/commands';
import {
  button,
  confirmSheet,
  field,
  openFromProfile,
  openTab,
  startRide,
  text,
  TRIP,
} from './steps';

test('a profile edit made offline survives a restart and is sent later', async ({ world }) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await openFromProfile(page, /^Full name/);
  await setOffline(page, true);
  await field(page, 'Full name').fill('Åse Ødegård');
  await field(page, 'Phone number').fill('912 34 567');
  await field(page, 'Receipt email').fill('Regnskap@Example.no ');
  await confirmSheet(page, 'Save');
  await page.getByRole('radio', { name: 'Large', exact: true }).click();
  await page.getByRole('radio', { name: 'Norsk' }).click();

  await page.reload();
  await expect(text(page, 'Hei, Åse')).toBeVisible();
  await setOffline(page, false);
  await expect
    .poll(async () => (await world.db.doc(`users/${rider.uid}`).get()).data())
    .toMatchObject({
      name: 'Åse Ødegård',
      phone: '+4791234567',
      receiptEmail: 'regnskap@example.no',
      textScale: 1.25,
      language: 'nb',
    });
});

/** Runs in the page. What Firestore's listeners hear arrives late, as on a congested connection. */
function delayListenerStream(delayMs: number) {
  const originalFetch = window.fetch;
  window.fetch = async (...parameters) => {
    const response = await originalFetch(...parameters);
    if (response.url.includes('/Listen/'))
      await new Promise(resolve => setTimeout(resolve, delayMs));
    return response;
  };
}

test('stays signed in when an offline edit is acknowledged before the User has been read', async ({
  world,
}) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await openTab(page, 'Profile');
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Large', exact: true }).click();

  // The SDK now reports the User as missing, and the app checks that with a transaction.
  const appUrl = page.url();
  await page.goto('about:blank');
  await setOffline(page, false);
  await page.addInitScript(delayListenerStream, 2 * SECOND);
  const serverCheck = page.waitForResponse(/documents:commit/);
  await page.goto(appUrl);
  await serverCheck;

  await world.db.doc(`users/${rider.uid}`).update({ name: 'Åse Ødegård' });
  await expect(text(page, 'Hello, Åse')).toBeVisible();
});

test('saving a name keeps what another device changed meanwhile', async ({ world }) => {
  const rider = await world.rider();
  const user = world.db.doc(`users/${rider.uid}`);
  const page = await world.open(rider);
  await openFromProfile(page, /^Full name/);
  await field(page, 'Full name').fill('Åse Ødegård');
  const otherEdit = { phone: '+4791234567', receiptEmail: 'regnskap@example.no' };
  await user.update(otherEdit);
  await confirmSheet(page, 'Save');
  await expect
    .poll(async () => (await user.get()).data())
    .toMatchObject({ name: 'Åse Ødegård', ...otherEdit });
});

test('adds a card and makes it the default, and removes a card only once no booking needs it', async ({
  world,
}) => {
  const rider = await world.rider();
  const bookingId = await rider.book({ ...TRIP, scheduledFor: (await world.now()) + 2 * HOUR });
  const page = await world.open(rider);
  await openFromProfile(page, 'Payment methods');
  await world.controls.planPayments({ addMethod: ['timeout_after'] });
  await button(page, 'Add card').click();
  await button(page, /Mastercard 4444/).click();
  await expect(text(page, 'The bank did not answer')).toBeVisible();
  // The retry sends the same token, with no second sheet.
  await doubleTapAndDropReply(page, 'addCard', button(page, 'Add card'));
  await doubleTapAndDropReply(page, 'setDefaultCard', button(page, 'Make default'));
  const cards = world.db.collection('paymentMethods').where('userId', '==', rider.uid);
  async function getDefaultCardDigits() {
    const { docs } = await cards.get();
    return docs.filter(card => card.get('isDefault')).map(card => card.get('last4'));
  }
  await expect.poll(getDefaultCardDigits).toEqual(['4444']);
  await expect(text(page, 'We could not reach Fjordvei')).toBeHidden();

  await button(page, /^Remove Visa/).click();
  await confirmSheet(page, 'Remove');
  await expect(text(page, 'An open booking relies on this card')).toBeVisible();
  await rider.call('cancelRide', { bookingId, seenFeeOre: 0 });
  await expect.poll(async () => (await world.booking(bookingId)).paymentStatus).toBe('released');
  await doubleTapAndDropReply(page, 'removeCard', button(page, 'Remove'));
  await expect(text(page, 'Visa')).toHaveCount(0);
  expect((await cards.get()).size).toBe(1);
});

test('settles a payment due with the new default card, after one added on the spot is declined', async ({
  world,
}) => {
  const rider = await world.rider();
  const { driver, bookingId } = await startRide(world, rider);
  await world.controls.planPayments({ capture: Array(4).fill('decline'), authorise: ['decline'] });
  await driver.complete(bookingId);
  const paymentStatus = async () => (await world.booking(bookingId)).paymentStatus;
  await expect.poll(() => world.advanceClock(5 * MINUTE).then(paymentStatus)).toBe('due');
  await world.controls.planPayments({ capture: [], authorise: [] });

  const page = await world.open(rider);
  await openTab(page, 'Trips');
  await button(page, /Payment due.*NOK \d+ is unpaid/).click();
  await button(page, 'Pay now').click();
  await button(page, 'Add card').click();
  await button(page, /Mastercard 4444/).click();
  await expect(page.getByRole('radio', { name: /Mastercard/ })).toBeChecked();
  await world.controls.planPayments({ capture: ['decline'] });
  await button(page, /^Pay NOK/).click();
  await expect(text(page, 'The card was declined')).toBeVisible();

  const newDefault = await rider.call('addCard', { token: devCardToken('visa', '1111') });
  await rider.call('setDefaultCard', { paymentMethodId: newDefault.id });
  await expect(page.getByRole('radio', { name: /1111/ })).toBeChecked();
  await doubleTapAndDropReply(page, 'payWithCard', button(page, /^Pay NOK/));
  expect(await paymentStatus()).toBe('paid');
  await expect(button(page, 'Pay now')).toBeHidden();
  await expect(text(page, /Visa ••\s1111/)).toBeVisible();
});
