import { z } from 'zod';
import {
  favouriteEditSchema,
  favouriteSchema,
  isEditApplied,
  refusalOfEdit,
  withEdit,
  type Favourite,
  type FavouriteEdit,
} from '@domain/account/favourites';
import type { ErrorCode } from '@domain/errors';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errors';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { reportLink } from '@/services/lists';
import {
  enqueueCommand,
  getQueuedInputs,
  useOutbox,
  type OutboxEntry,
  type OutboxHandlers,
} from '@/services/outbox';
import { createPersistedStore } from '@/services/persistedStore';
import { recoverState } from '@/services/recoverState';
import { listenToFavourites } from './queries';

function enqueueEdit(edit: FavouriteEdit): void {
  enqueueCommand('favourites', 'editFavourite', edit);
}

/** Version 1 kept the unsent edits in this store. */
function migrateUnsentEdits(state: unknown): unknown {
  const schema = z.object({ outbox: z.array(favouriteEditSchema) });
  recoverState(schema, state, { outbox: [] }).outbox.forEach(enqueueEdit);
  return state;
}

/** `saved` is null until the server's list has been seen. */
export const useFavouriteStore = createPersistedStore(
  'favourites',
  {
    version: 2,
    schema: z.object({ saved: z.array(favouriteSchema).readonly().nullable() }),
    migrate: migrateUnsentEdits,
  },
  { saved: null },
);

/** The list as it will be once the outbox is empty. */
export function applyQueuedEdits(
  saved: readonly Favourite[] | null,
  outbox: readonly OutboxEntry[],
): readonly Favourite[] {
  return getQueuedInputs(outbox, 'editFavourite').reduce(withEdit, saved ?? []);
}

/** Takes effect at once, also offline, or answers why it cannot. */
export function editFavourites(typed: FavouriteEdit): ErrorCode | null {
  const { data: edit } = favouriteEditSchema.safeParse(typed);
  if (!edit) return 'invalid_input';
  const favourites = applyQueuedEdits(
    useFavouriteStore.getState().saved,
    useOutbox.getState().entries,
  );
  if (isEditApplied(favourites, edit)) return null;
  const errorCode = refusalOfEdit(favourites, edit);
  if (!errorCode) enqueueEdit(edit);
  return errorCode;
}

export function followFavourites(firebase: FirebaseClient, uid: string): Unsubscribe {
  return listenToFavourites(firebase, uid, {
    onData: saved => useFavouriteStore.setState({ saved }),
    onLink: reportLink('favourites'),
  });
}

export const favouriteOutboxHandlers: OutboxHandlers = {
  editFavourite: {
    onSent: edit =>
      useFavouriteStore.setState(({ saved }) => ({ saved: saved && withEdit(saved, edit) })),
    onRefused(edit, error) {
      const title =
        edit.action === 'delete'
          ? i18n.t('favourites:notDeleted')
          : i18n.t('favourites:refused', { label: edit.label });
      showToast(title, 'danger', errorText(error));
    },
  },
};
