import { useEffect } from 'react';
import { useServices } from '@/services/services';
import { listenToPickupCodes } from '../queries';
import { useSignIn } from '@/modules/auth';
import { usePickupCodes, useRentalSearch } from '../stores';

/** Mounted for as long as someone is signed in. */
export function RentalListeners(): null {
  const { firebase } = useServices();
  const uid = useSignIn(state => state.uid);
  useEffect(() => {
    if (!uid) return;
    const stop = listenToPickupCodes(firebase, uid, byBooking =>
      usePickupCodes.setState({ byBooking }),
    );
    return () => {
      stop();
      useRentalSearch.setState(useRentalSearch.getInitialState());
    };
  }, [firebase, uid]);
  return null;
}
