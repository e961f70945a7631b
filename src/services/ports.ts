import type { Point } from '@domain/shared/geometry';

export type Permission = 'granted' | 'denied';

export interface Fix extends Point {
  /** Degrees from north, when the device is moving. */
  heading: number | null;
  accuracyM: number;
  /** When it was measured, by the device's clock. */
  at: number;
}

export interface LocationService {
  /** Asks the user if they have not answered yet. */
  requestPermission(): Promise<Permission>;
  /**
   * Reports the current position and each change until the returned function is called. A watch
   * never gets a stale fix, and resumes by itself when permission or the signal returns.
   */
  watch(onFix: (fix: Fix) => void, onError: (cause: 'denied' | 'unavailable') => void): () => void;
  /** Keeps watches and timers running behind other apps until the returned function is called. */
  keepRunningInBackground(notice: { title: string; text: string }): () => void;
}

export type SocialProvider = 'google' | 'apple';

export interface SocialToken {
  idToken: string;
  rawNonce?: string;
  /** Apple only. Revokes the app's access to the Apple account, for the user of `firebaseIdToken`. */
  revoke?(firebaseIdToken: string): Promise<void>;
}

/** One entry for each configured provider. It resolves to null when the user backs out. */
export type SocialSignIn = Partial<Record<SocialProvider, () => Promise<SocialToken | null>>>;

export interface CardSheet {
  /**
   * Resolves to the vendor's token for the card, or null when the user backs out. A `Modal` may be
   * open, so on iOS it must present from the topmost view controller: the root one would refuse.
   */
  present(): Promise<string | null>;
}

export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushService {
  requestPermission(): Promise<Permission>;
  getToken(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
}
