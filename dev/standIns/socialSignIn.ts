import type { SocialSignIn, SocialToken } from '@/services/ports';
import { useDevice } from './device';

/** The Auth emulator takes a token's claims as plain JSON. */
async function emulatorToken(): Promise<SocialToken | null> {
  const account = useDevice.getState().socialAccount;
  return (
    account && { idToken: JSON.stringify({ ...account, sub: account.email, email_verified: true }) }
  );
}

export const socialSignIn: SocialSignIn = { google: emulatorToken, apple: emulatorToken };
