import { useEffect } from 'react';
import type { FavouriteEdit } from '@domain/account/favourites';
import type { ErrorCode } from '@domain/errors';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { refusalText } from '@/i18n/errors';
import { useServices } from '@/services/services';
import { followCards } from '@/modules/payment';
import { followFavourites, keepSendingFavourites } from '@/modules/favourites';
import { useLists } from '@/services/lists';
import { followNotices, keepShowingNotices, followPushes } from '@/modules/notifications';
import { followRecentTrips } from '@/modules/trips';
import { showNotice } from './showNotice';

function tellOfRefusal(edit: FavouriteEdit, code: ErrorCode): void {
  const title =
    edit.action === 'delete'
      ? i18n.t('favourites:notDeleted')
      : i18n.t('favourites:refused', { label: edit.label });
  showToast(title, 'danger', refusalText(code));
}

/** Keeps the user's lists and notices coming for as long as they are signed in. */
export function AccountListeners({ uid }: { uid: string }): null {
  const { firebase, push } = useServices();
  const attempt = useLists(state => state.attempt);

  useEffect(() => {
    const stops = [followFavourites, followCards, followRecentTrips].map(follow =>
      follow(firebase, uid),
    );
    return () => stops.forEach(stop => stop());
  }, [firebase, uid, attempt]);

  useEffect(() => keepSendingFavourites(firebase, tellOfRefusal), [firebase, uid]);
  useEffect(() => followNotices(firebase, uid), [firebase, uid]);
  useEffect(() => (push ? followPushes(firebase, uid, push) : undefined), [firebase, uid, push]);
  useEffect(() => keepShowingNotices(showNotice), []);
  return null;
}
