import { expect, setOffline, test } from '../fixtures';
import {
  button,
  completeRide,
  confirmSheet,
  field,
  mailTo,
  openFromProfile,
  openTab,
  signIn,
  text,
  TRIP,
} from './steps';

const linkIn = (mail: { text: string }) => new URL(/http\S+/.exec(mail.text)![0]);

test('signs up from scratch, by way of the emailed link', async ({ world }) => {
  const email = `ny-${Date.now()}@example.com`;
  const page = await world.open(null);
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(email.toUpperCase());
  await field(page, 'Password').fill('fjord');
  await button(page, 'Sign up').click();
  await expect(text(page, 'Use at least 8 characters.')).toBeVisible();
  await field(page, 'Password').fill('fjord og fjell');
  await button(page, 'Sign up').click();

  await button(page, 'I have opened the link').click();
  await expect(text(page, 'Your email is not confirmed yet')).toBeVisible();
  await fetch(linkIn(await mailTo(world, email)));

  await field(page, 'Full name').fill('Åse Ødegård');
  await field(page, 'Phone number').fill('0047 406 12 345');
  await button(page, 'Continue').click();
  await expect(text(page, 'Hello, Åse')).toBeVisible();
  const { docs } = await world.db.collection('users').where('email', '==', email).get();
  expect(docs.map(user => user.data())).toMatchObject([{ phone: '+4740612345', roles: ['rider'] }]);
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
  await button(page, 'Send link').click();
  // The Auth emulator has no page for this, and takes the password in the link.
  const link = linkIn(await mailTo(world, email));
  link.searchParams.set('newPassword', login.password);
  await fetch(link);

  await button(page, 'Back to sign-in').click();
  await button(page, 'Sign in').click();
  await expect(button(page, 'Where to?')).toBeVisible();
});

test('signs in with Google, and deletes the account again', async ({ world }) => {
  const socialAccount = { email: `google-${Date.now()}@example.com`, name: 'Gro Gjest' };
  const page = await world.open(null, { socialAccount });
  await button(page, 'Continue with Google').click();
  await expect(field(page, 'Full name')).toHaveValue('Gro Gjest');
  await field(page, 'Phone number').fill('+46 70 123 45 67');
  await button(page, 'Continue').click();

  await openFromProfile(page, 'Delete account');
  await confirmSheet(page, 'Delete for good');
  await expect(text(page, 'Your account is deleted')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(
    (await world.db.collection('users').where('email', '==', socialAccount.email).get()).size,
  ).toBe(0);
});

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
