import { z } from 'zod';
import { create } from 'zustand';
import { userSchema } from '../../domain/user';
import { createUserStore } from './userStore';

interface SignIn {
  /** `newcomer`: signed in, but has not given a name and phone number yet. */
  status: 'starting' | 'signedOut' | 'newcomer' | 'signedIn';
  uid: string | null;
}

export const useSignIn = create<SignIn>(() => ({ status: 'starting', uid: null }));

export const useSession = createUserStore(
  'session',
  {
    version: 1,
    schema: z.object({ user: userSchema.nullable(), mode: z.enum(['rider', 'driver']) }),
  },
  { user: null, mode: 'rider' },
);
