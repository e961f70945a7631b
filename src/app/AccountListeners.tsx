import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { followCards } from '@/modules/payment';
import { followFavourites } from '@/modules/favourites';
import { useLists } from '@/services/lists';
import { followNotices, keepShowingNotices, followPushes } from '@/modules/notifications';
import { followRecentTrips } from '@/modules/trips';
import { showNotice } from './showNotice';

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

  useEffect(() => followNotices(firebase, uid), [firebase, uid]);
  useEffect(() => (push ? followPushes(firebase, uid, push) : undefined), [firebase, uid, push]);
  useEffect(() => keepShowingNotices(showNotice), []);
  return null;
}
