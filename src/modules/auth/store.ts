import { z } from 'zod';
import { create } from 'zustand';
import { userSchema } from '@domain/account/user';
import { createPersistedStore } from '@/services/persistedStore';

interface SignIn {
  /**
   * Between `signedOut` and `signedIn` lie `unverified` (the emailed link has not been opened),
   * `opening` (the User has not arrived yet) and `onboarding` (no name and phone number given yet).
   */
  status: 'starting' | 'signedOut' | 'unverified' | 'opening' | 'onboarding' | 'signedIn';
  uid: string | null;
}

export const useSignIn = create<SignIn>(() => ({ status: 'starting', uid: null }));

export const useSession = createPersistedStore(
  'session',
  {
    version: 1,
    schema: z.object({
      user: userSchema.nullable(),
      /** Profile edits that `user` already shows, and that the server has not confirmed. */
      unsent: userSchema.partial().nullable(),
      mode: z.enum(['rider', 'driver']),
    }),
  },
  { user: null, unsent: null, mode: 'rider' },
);

/** Kept on the device, so that a restart sends no second link. */
export const useVerificationMail = createPersistedStore(
  'verification',
  { version: 1, schema: z.object({ sent: z.boolean(), cooldownEndsAt: z.number() }) },
  { sent: false, cooldownEndsAt: 0 },
);
