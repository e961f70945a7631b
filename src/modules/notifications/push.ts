import { z } from 'zod';
import { errorCodeOf, isTransientError } from '@domain/errors';
import { MINUTE } from '@domain/shared/time';
import type { PushService } from '@/services/ports';
import { call } from '@/services/commands';
import { createPersistedStore } from '@/services/persistedStore';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { queryClient } from '@/services/queryClient';
import { useConnection } from '@/services/connectionStore';
import { messageSchema, receiveNotice, useNotices } from './store';
import { useSignIn } from '@/modules/auth';

const schema = z.object({ tokens: z.array(z.object({ userId: z.string(), token: z.string() })) });

/** Where the server may have this device's token. It outlasts a sign-out, to be taken back. */
export const useGivenTokens = createPersistedStore(
  'pushTokens',
  { version: 1, schema },
  { tokens: [] },
);

export function followPushes(
  firebase: FirebaseClient,
  userId: string,
  push: PushService,
): Unsubscribe {
  let stopped = false;

  async function register(): Promise<void> {
    const token = (await push.requestPermission()) === 'granted' ? await push.getToken() : null;
    if (stopped) return;
    useNotices.setState({ getsPushes: token !== null });
    if (token === null) return;
    useGivenTokens.setState(({ tokens }) => {
      const others = tokens.filter(given => given.userId !== userId || given.token !== token);
      return { tokens: [...others, { userId, token }] };
    });
    // The query waits for a network, and ends with the cache at sign-out.
    await queryClient.fetchQuery({
      queryKey: ['savePushToken', userId, token],
      queryFn: () => call(firebase, 'savePushToken', { token }),
      retry: (_failureCount, error) => isTransientError(errorCodeOf(error)),
    });
  }

  register().catch((error: unknown) => console.warn('Pushes are not set up.', error));
  const stopMessages = push.onMessage(({ title, body, data }) => {
    const { data: message } = messageSchema.safeParse({ ...data, id: data.noticeId, title, body });
    if (message && data.userId === userId) receiveNotice(message);
  });
  return () => {
    stopped = true;
    stopMessages();
  };
}

/** Ends the pushes of whoever has signed out here, as soon as there is a network. */
export function keepWithdrawingTokens(firebase: FirebaseClient): Unsubscribe {
  function withdraw(): void {
    const { status, uid } = useSignIn.getState();
    if (status === 'starting' || !useConnection.getState().online) return;
    for (const given of useGivenTokens.getState().tokens.filter(({ userId }) => userId !== uid)) {
      call(firebase, 'forgetPushToken', given).then(
        () =>
          useGivenTokens.setState(({ tokens }) => ({
            tokens: tokens.filter(other => other !== given),
          })),
        (error: unknown) => console.warn('A push token is left for the next try.', error),
      );
    }
  }

  const stops = [useSignIn.subscribe(withdraw), useConnection.subscribe(withdraw)];
  const retries = setInterval(withdraw, MINUTE);
  return () => {
    stops.forEach(stop => stop());
    clearInterval(retries);
  };
}
