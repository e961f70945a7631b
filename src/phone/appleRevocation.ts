const REVOKE_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
/** Apple issues the code to this client id, and Firebase needs it to redeem the code. */
export const IOS_BUNDLE_ID = 'no.fjordvei.app';
const TIMEOUT_MS = 15_000;

interface Revocation {
  apiKey: string;
  firebaseIdToken: string;
  /** From Apple's sign-in sheet. It is valid once, for five minutes. */
  authorizationCode: string | null;
}

/**
 * Sends the request that Firebase's iOS SDK sends. The JavaScript SDK's `revokeAccessToken` takes
 * only an access token, which a native sign-in does not give.
 */
export async function revokeAppleAccess({
  apiKey,
  firebaseIdToken,
  authorizationCode,
}: Revocation): Promise<void> {
  if (!authorizationCode) throw new Error('Apple returned no authorizationCode to revoke.');
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  const response = await fetch(`${REVOKE_URL}?key=${encodeURIComponent(apiKey)}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': IOS_BUNDLE_ID },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: firebaseIdToken,
    }),
    signal: controller.signal,
  }).finally(() => clearTimeout(timer));
  if (!response.ok) {
    throw new Error(`accounts:revokeToken returned ${response.status}: ${await response.text()}`);
  }
}
