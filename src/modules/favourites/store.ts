import { z } from 'zod';
import {
  favouriteEditSchema,
  favouriteSchema,
  refusalOfEdit,
  withEdit,
  type Favourite,
  type FavouriteEdit,
} from '@domain/account/favourites';
import { errorCodeOf, type ErrorCode } from '@domain/errors';
import { SECOND } from '@domain/shared/time';
import { call } from '@/services/commands';
import { listenToFavourites } from './queries';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { useConnection } from '@/services/connectionStore';
import { reportLink } from '@/services/lists';
import { createUserStore } from '@/services/userStore';

const RETRY_PAUSE = 10 * SECOND;
/** These say nothing against the edit itself, so it stays in the outbox. */
const PASSING_TROUBLES: ErrorCode[] = ['unreachable', 'unexpected', 'rate_limited', 'signed_out'];

const schema = z.object({
  /** Null until the server's list has been seen. */
  saved: z.array(favouriteSchema).readonly().nullable(),
  /** Edits that the server has not confirmed, oldest first. */
  outbox: z.array(favouriteEditSchema),
});

export const useFavouriteStore = createUserStore(
  'favourites',
  { version: 1, schema },
  { saved: null, outbox: [] },
);

/** The list as it will be once the outbox is empty. */
export function favouritesOf({ saved, outbox }: z.infer<typeof schema>): readonly Favourite[] {
  return outbox.reduce(withEdit, saved ?? []);
}

/** Takes effect at once, also offline, or answers why it cannot. */
export function editFavourites(typed: FavouriteEdit): ErrorCode | null {
  const { data: edit } = favouriteEditSchema.safeParse(typed);
  if (!edit) return 'invalid_input';
  const refusal = refusalOfEdit(favouritesOf(useFavouriteStore.getState()), edit);
  if (!refusal) useFavouriteStore.setState(({ outbox }) => ({ outbox: [...outbox, edit] }));
  return refusal;
}

export function followFavourites(firebase: FirebaseClient, uid: string): Unsubscribe {
  return listenToFavourites(firebase, uid, {
    onData: saved => useFavouriteStore.setState({ saved }),
    onLink: reportLink('favourites'),
  });
}

/** Sends the outbox in order, one edit at a time, whenever there is a network. */
export function keepSendingFavourites(
  firebase: FirebaseClient,
  onRefused: (edit: FavouriteEdit, code: ErrorCode) => void,
): Unsubscribe {
  let sending = false;
  let stopped = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendNext(): Promise<void> {
    const [edit] = useFavouriteStore.getState().outbox;
    if (!edit || sending || !useConnection.getState().online) return;
    clearTimeout(retry);
    sending = true;
    const refusal = await call(firebase, 'editFavourite', edit).catch(errorCodeOf);
    sending = false;
    if (stopped) return;
    if (refusal && PASSING_TROUBLES.includes(refusal)) {
      retry = setTimeout(sendNext, RETRY_PAUSE);
      return;
    }
    if (refusal) onRefused(edit, refusal);
    useFavouriteStore.setState(({ saved, outbox }) => ({
      saved: saved && !refusal ? withEdit(saved, edit) : saved,
      outbox: outbox.slice(1),
    }));
  }

  const watches = [useFavouriteStore.subscribe(sendNext), useConnection.subscribe(sendNext)];
  void sendNext();
  return () => {
    stopped = true;
    clearTimeout(retry);
    watches.forEach(stop => stop());
  };
}
