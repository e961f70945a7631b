import { z } from 'zod';
import { noticeSchema } from '@domain/account/notice';
import { SECOND } from '@domain/shared/time';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { deleteNotice, listenToNotices } from './queries';
import { serverNow } from '@/services/serverClock';
import { createPersistedStore } from '@/services/persistedStore';

const IDS_REMEMBERED = 100;
const TIME_TO_READ = 4 * SECOND;

export const messageSchema = noticeSchema.omit({ createdAt: true });
export type Message = z.infer<typeof messageSchema>;

export const useNotices = createPersistedStore(
  'notices',
  {
    version: 1,
    schema: z.object({
      /** Not shown yet, oldest first. */
      waiting: z.array(messageSchema),
      /** An event can come by push, by the listener, and again after a retry on the server. */
      receivedIds: z.array(z.string()),
      getsPushes: z.boolean(),
    }),
  },
  { waiting: [], receivedIds: [], getsPushes: false },
);

export function receiveNotice(message: Message): void {
  const { waiting, receivedIds } = useNotices.getState();
  if (receivedIds.includes(message.id)) return;
  useNotices.setState({
    waiting: [...waiting, message],
    receivedIds: [...receivedIds, message.id].slice(-IDS_REMEMBERED),
  });
}

export function followNotices(firebase: FirebaseClient, uid: string): Unsubscribe {
  const startedAt = serverNow();
  const { getsPushes } = useNotices.getState();
  const cleared = new Set<string>();
  return listenToNotices(firebase, uid, {
    onData: notices => {
      for (const { createdAt, ...message } of notices.filter(({ id }) => !cleared.has(id))) {
        const shownByPhone = getsPushes && createdAt < startedAt;
        if (!shownByPhone) receiveNotice(message);
        cleared.add(message.id);
        deleteNotice(firebase, uid, message.id).catch((error: unknown) =>
          console.warn('A notice was not cleared.', error),
        );
      }
    },
  });
}

/** Hands over the waiting notices one by one. `show` answers whether there is something to read. */
export function keepShowingNotices(show: (message: Message) => boolean): Unsubscribe {
  let pause: ReturnType<typeof setTimeout> | undefined;

  function resume(): void {
    pause = undefined;
    showNext();
  }

  function showNext(): void {
    const [next, ...waiting] = useNotices.getState().waiting;
    if (!next || pause) return;
    if (show(next)) pause = setTimeout(resume, TIME_TO_READ);
    useNotices.setState({ waiting });
  }

  const stop = useNotices.subscribe(showNext);
  showNext();
  return () => {
    stop();
    clearTimeout(pause);
  };
}
