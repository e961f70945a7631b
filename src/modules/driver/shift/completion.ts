import { showToast } from '@/components';
import { errorText } from '@/i18n/errors';
import { call } from '@/services/commands';
import type { FirebaseClient } from '@/services/firebase';
import { serverNow } from '@/services/serverClock';
import { useDriverSignals, useTrack } from '../store';
import { keepTrying } from './keepTrying';
import { endedAt, inServerTime } from './track';

/** Ends the track here and now, so that the drive to find a signal is not part of the fare. */
export function finishTrip(): void {
  const { position } = useDriverSignals.getState();
  useTrack.setState(({ points }) => ({
    finished: true,
    points: endedAt(points, position, Date.now()),
  }));
}

/** Sends a finished trip as soon as the server can be reached. */
export function sendCompletion(firebase: FirebaseClient, bookingId: string): () => void {
  return keepTrying(
    () => {
      const track = inServerTime(useTrack.getState().points, serverNow() - Date.now());
      return call(firebase, 'completeTrip', { bookingId, track });
    },
    error => {
      useTrack.setState({ finished: false });
      showToast(errorText(error), 'danger');
    },
  );
}
