import { adminAuth } from '../../../dev/admin';
import { expect, setOffline, test } from '../fixtures';
import { doubleTapAndDropReply, routeCommand } from '../support/commands';
import { getDeviceCalls } from '../support/phone';
import {
  button,
  completeRide,
  confirmSheet,
  field,
  mailTo,
  openFromProfile,
  openTab,
  refuseNextCall,
  signIn,
  text,
  TRIP,
} from './steps';

const linkIn = (mail: { text: string }) => new URL(/http\S+/.exec(mail.text)![0]);

test('signs up from scratch, by way of the emailed link', async ({ world }) => {
  const email = `ny-${Date.now()}@example.com`;
  const page = await world.open(null);
  await button(page, 'Create account').click();
  await expect(button(page, 'Terms of use')).toBeVisible();
  await field(page, 'Email').fill(email.toUpperCase());
  await field(page, 'Password').fill('fjord');
  await button(page, 'Sign up').click();
  await expect(text(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill('fjord og fjell');
  await button(page, 'Sign up').click();

  await button(page, 'I have opened the link').click();
  await expect(text(page, 'Your email is not confirmed yet')).toBeVisible();
  await expect(button(page, /^Send a new link in \d+ s/)).toBeDisabled();
  await fetch(linkIn(await mailTo(world, email)));

  await field(page, 'Full name').fill('Åse Ødegård');
  await field(page, 'Phone number').fill('0047 406 12 345');
  await doubleTapAndDropReply(page, 'createAccount', button(page, 'Continue'));
  await expect(text(page, 'Hello, Åse')).toBeVisible();
  const { docs } = await world.db.collection('users').where('email', '==', email).get();
  expect(docs.map(user => user.data())).toMatchObject([{ phone: '+4740612345', roles: ['rider'] }]);
});

test('claims no link when the mail failed, and moves on if verified while it was closed', async ({
  world,
}) => {
  const email = `lukket-${Date.now()}@example.com`;
  const page = await world.open(null);
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('fjord og fjell');
  await doubleTapAndDropReply(page, 'sendVerification', button(page, 'Sign up'));
  await expect(text(page, 'We could not reach Fjordvei')).toBeVisible();
  await refuseNextCall(page, 'sendVerification', 'mail_not_sent');
  await button(page, 'Send a new link').click();
  await expect(text(page, 'We could not send')).toBeVisible();
  await expect(text(page, 'link we sent')).toBeHidden();

  const appUrl = page.url();
  await page.goto('about:blank');
  const { uid } = await adminAuth().getUserByEmail(email);
  await adminAuth().updateUser(uid, { emailVerified: true });
  await page.goto(appUrl);
  await expect(field(page, 'Full name')).toBeVisible();
});

test('a session from before a password reset leads to sign-in, and keeps its unsent edit', async ({
  world,
}) => {
  const rider = await world.rider();
  await rider.call('editFavourite', {
    action: 'add',
    ...TRIP.dropoff,
    id: 'a',
    address: 'Grefsen',
  });
  const page = await world.open(rider);
  await routeCommand(page, 'editFavourite', route => route.abort());
  await openFromProfile(page, 'Favourites');
  await button(page, 'Delete Grefsen').click();
  await confirmSheet(page, 'Delete');
  await button(page, 'Back').click();

  const login = { email: rider.email, password: 'a new password' };
  await adminAuth().updateUser(rider.uid, { password: login.password });
  await button(page, 'Payment methods').click();
  await button(page, 'Add card').click();
  await button(page, /Mastercard 4444/).click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await page.unrouteAll();
  await signIn(page, login);
  await expect
    .poll(async () => (await world.db.collection(`users/${rider.uid}/places`).get()).size)
    .toBe(0);
});

test('asks for the password before it deletes the account of an old sign-in', async ({ world }) => {
  const rider = await world.rider();
  const page = await world.open(rider);
  await refuseNextCall(page, 'deleteAccount', 'recent_sign_in_required');
  await openFromProfile(page, 'Delete account');
  await confirmSheet(page, 'Delete for good');
  await field(page, 'Password').fill('not the password');
  await field(page, 'Password').press('Enter');
  await expect(text(page, 'password is wrong')).toBeVisible();

  const request = new Promise(resolve => void routeCommand(page, 'deleteAccount', resolve));
  await field(page, 'Password').fill(rider.password);
  await confirmSheet(page, 'Delete for good');
  const route = await request;
  await expect(button(page, 'Cancel')).toBeDisabled();
  await route.continue();
  await expect(text(page, 'Your account is deleted')).toBeVisible();
});

test('keeps the form when sign-in fails, and lets the rider in after a password reset', async ({
  world,
}) => {
  const { email } = await world.rider();
  const login = { email, password: 'a new password' };
  const page = await world.open(null);
  await signIn(page, login);
  await expect(text(page, 'The email or password is wrong.')).toBeVisible();
  await setOffline(page, true);
  await button(page, 'Sign in').click();
  await expect(text(page, 'We could not reach Fjordvei')).toBeVisible();
  await setOffline(page, false);

  await button(page, 'Forgot password?').click();
  await doubleTapAndDropReply(page, 'sendPasswordReset', button(page, 'Send link'));
  await mailTo(world, email);
  await button(page, 'Send link').click();
  // The Auth emulator has no page for this, and takes the password in the link.
  const link = linkIn(await mailTo(world, email, 2));
  link.searchParams.set('newPassword', login.password);
  await fetch(link);

  await button(page, 'Back to sign-in').click();
  await button(page, 'Sign in').click();
  await expect(button(page, 'Where to?')).toBeVisible();
});

for (const [provider, appleRevocationCount] of [
  ['Google', 0],
  ['Apple', 1],
] as const) {
  test(`signs in with ${provider}, and deletes the account although the reply is lost`, async ({
    world,
  }) => {
    const socialAccount = { email: `social-${Date.now()}@example.com`, name: 'Gro Gjest' };
    const page = await world.open(null, { socialAccount });
    await button(page, `Continue with ${provider}`).click();
    await expect(field(page, 'Full name')).toHaveValue('Gro Gjest');
    await field(page, 'Phone number').fill('+46 70 123 45 67');
    await button(page, 'Continue').click();

    await openFromProfile(page, 'Delete account');
    await doubleTapAndDropReply(page, 'deleteAccount', button(page, 'Delete for good'));
    await expect(text(page, 'Your account is deleted')).toBeVisible();
    await expect(button(page, 'Sign in')).toBeVisible();
    expect(await getDeviceCalls(page)).toMatchObject({ appleRevocationCount });
    expect(
      (await world.db.collection('users').where('email', '==', socialAccount.email).get()).size,
    ).toBe(0);
  });
}

test('signing out, even offline, ends the pushes and leaves nothing for the next account', async ({
  world,
}) => {
  const [first, next] = [await world.rider(), await world.rider()];
  await completeRide(world, first);
  const page = await world.open(first);
  await openTab(page, 'Trips');
  await expect(button(page, /Completed/)).toBeVisible();

  const pushTokens = async () =>
    (await world.db.collection(`users/${first.uid}/pushTokens`).get()).size;
  await expect.poll(pushTokens).toBe(1);

  await setOffline(page, true);
  await openFromProfile(page, 'Sign out');
  await confirmSheet(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();
  await setOffline(page, false);
  await expect.poll(pushTokens).toBe(0);

  await signIn(page, next);
  await openTab(page, 'Trips');
  await expect(text(page, 'Nothing planned')).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).not.toContain(first.uid);
  expect(stored).not.toContain(TRIP.dropoff.label);
});
