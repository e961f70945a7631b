import type { DriverStatus } from '@domain/ride/driverStatus';
import { call } from '@/services/commands';
import type { FirebaseClient } from '@/services/firebase';
import { toServerTime } from '@/services/serverClock';
import { writeDriverStatus } from '../queries';
import { useDriver, useDriverSignals } from '../store';
import { sendPositions, type Activity } from './positionSender';

type Identity = Pick<DriverStatus, 'driverId' | 'vehicleId' | 'serviceCode'>;

/** Writes the driver's status until the returned function is called. */
export function sharePosition(
  firebase: FirebaseClient,
  identity: Identity,
  activity: Activity,
): () => void {
  return sendPositions({
    activity,
    getLatest() {
      const { position } = useDriverSignals.getState();
      return position && { ...position, at: Math.round(toServerTime(position.at)) };
    },
    subscribe: useDriverSignals.subscribe,
    write: ({ lat, lng, heading, at }) =>
      writeDriverStatus(firebase, { ...identity, lat, lng, heading, online: true, updatedAt: at }),
    onResult(isAccepted) {
      useDriverSignals.setState({ sharing: isAccepted ? 'accepted' : 'refused' });
      const { job } = useDriver.getState();
      if (!isAccepted || job?.state !== 'accepted') return;
      // If this fails, the next position sends it again.
      call(firebase, 'markOnTheWay', { bookingId: job.id }).catch(() => undefined);
    },
  });
}
