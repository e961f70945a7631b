import { field, mailTo } from '../../e2e/accounts/steps';
import { button, shown } from '../../e2e/support/ride';
import type { Scenario } from '../runScenario';
import { tapButton } from './steps';

export const visitSignIn: Scenario = async (world, captureState) => {
  const email = `kari${Date.now() % 1_000_000}@example.com`;
  const page = await world.open(null);
  await captureState('sign-in', button(page, 'Sign in'));
  await tapButton(page, 'Sign in');
  await captureState('sign-in-invalid', shown(page, 'Enter your password'));
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('fjord og fjell');
  await tapButton(page, 'Sign in');
  await captureState('sign-in-refused', shown(page, 'The email or password is wrong'));

  await tapButton(page, 'Forgot password?');
  await captureState('sign-in-reset', button(page, 'Send link'));
  await tapButton(page, 'Send link');
  await button(page, 'Back to sign-in').waitFor();
  // The reset's job must run before the account exists, or it would mail a link.
  await world.advanceClock(0);
  await captureState('sign-in-reset-sent', button(page, 'Back to sign-in'));
  await tapButton(page, 'Back to sign-in');

  await tapButton(page, 'Create account');
  await captureState('sign-up', button(page, 'Sign up'));
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill('fjord og fjell');
  await tapButton(page, 'Sign up');
  const mail = await mailTo(world, email);
  await captureState('sign-up-verify', button(page, 'I have opened the link'));
  await fetch(/http\S+/.exec(mail.text)![0]);
  await captureState('sign-up-details', field(page, 'Full name'));
};
