import { z } from 'zod';
import type { Notice } from '../../domain/account/notice';
import { MINUTE } from '../../domain/time';
import type { PushService } from '../providers/ports';
import type { FirebaseClient } from '../services/firebase';
import type { Unsubscribe } from '../services/listen';
import { deleteNotice, listenToNotices, savePushToken } from '../services/notices';
import { serverNow } from '../services/serverClock';
import { createUserStore } from './userStore';

const IDS_REMEMBERED = 100;
const DRIVER_NEWS_LASTS = 15 * MINUTE;

const messageSchema = z.object({ id: z.string(), title: z.string(), body: z.string() });

export const useNotices = createUserStore(
  'notices',
  {
    version: 1,
    schema: z.object({
      /** Not shown yet, oldest first. */
      waiting: z.array(messageSchema),
      /** An event can come by push, by the listener, and again after a retry on the server. */
      receivedIds: z.array(z.string()),
      /** Set while this device gets pushes. */
      pushToken: z.string().nullable(),
    }),
  },
  { waiting: [], receivedIds: [], pushToken: null },
);

function receive({ id, title, body }: z.infer<typeof messageSchema>): void {
  const { waiting, receivedIds } = useNotices.getState();
  if (receivedIds.includes(id)) return;
  useNotices.setState({
    waiting: [...waiting, { id, title, body }],
    receivedIds: [...receivedIds, id].slice(-IDS_REMEMBERED),
  });
}

/** "Your driver is here" would mislead an hour later. */
function isStale({ event, createdAt }: Notice): boolean {
  const isDriverNews = event === 'accepted' || event === 'arrived';
  return isDriverNews && serverNow() - createdAt > DRIVER_NEWS_LASTS;
}

function warn(error: unknown): void {
  console.warn('Notifications are not fully working.', error);
}

export function followNotices(firebase: FirebaseClient, uid: string): Unsubscribe {
  const startedAt = serverNow();
  const getsPushes = useNotices.getState().pushToken !== null;
  const cleared = new Set<string>();
  return listenToNotices(firebase, uid, {
    onData: notices => {
      for (const notice of notices.filter(({ id }) => !cleared.has(id))) {
        const shownByPhone = getsPushes && notice.createdAt < startedAt;
        if (!shownByPhone && !isStale(notice)) receive(notice);
        cleared.add(notice.id);
        deleteNotice(firebase, uid, notice.id).catch(warn);
      }
    },
  });
}

export function followPushes(
  firebase: FirebaseClient,
  uid: string,
  push: PushService,
): Unsubscribe {
  let stopped = false;

  async function register(): Promise<void> {
    const granted = (await push.requestPermission()) === 'granted';
    const pushToken = granted ? await push.getToken() : null;
    if (stopped) return;
    useNotices.setState({ pushToken });
    if (pushToken) await savePushToken(firebase, uid, pushToken);
  }

  register().catch(warn);
  const stopMessages = push.onMessage(({ title, body, data }) => {
    if (data.userId === uid && data.noticeId) receive({ id: data.noticeId, title, body });
  });
  return () => {
    stopped = true;
    stopMessages();
  };
}

/** Hands over the waiting notices one by one, with time between them to read each. */
export function keepShowingNotices(
  show: (title: string, body: string) => void,
  pauseMs: number,
): Unsubscribe {
  let pause: ReturnType<typeof setTimeout> | undefined;

  function showNext(): void {
    const [next, ...waiting] = useNotices.getState().waiting;
    if (!next || pause) return;
    pause = setTimeout(() => {
      pause = undefined;
      showNext();
    }, pauseMs);
    useNotices.setState({ waiting });
    show(next.title, next.body);
  }

  const stop = useNotices.subscribe(showNext);
  showNext();
  return () => {
    stop();
    clearTimeout(pause);
  };
}
