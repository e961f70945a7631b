import type { SocialSignIn, SocialToken } from '@/services/ports';
import { deviceCalls, useDevice } from './device';

/** The Auth emulator takes a token's claims as plain JSON. */
async function createEmulatorToken(): Promise<SocialToken | null> {
  const account = useDevice.getState().socialAccount;
  return (
    account && { idToken: JSON.stringify({ ...account, sub: account.email, email_verified: true }) }
  );
}

async function createAppleToken(): Promise<SocialToken | null> {
  const token = await createEmulatorToken();
  return token && { ...token, revoke: recordRevocation };
}

async function recordRevocation(): Promise<void> {
  deviceCalls.appleRevocationCount += 1;
}

export const socialSignIn: SocialSignIn = { google: createEmulatorToken, apple: createAppleToken };
