import type { DriverStatus } from '@domain/ride/driverStatus';
import { call } from '@/services/commands';
import { writeDriverStatus } from '../queries';
import type { FirebaseClient } from '@/services/firebase';
import { serverNow } from '@/services/serverClock';
import { useDriver, useDriverSignals } from '../store';
import { sendPositions } from './positionSender';

type Identity = Pick<DriverStatus, 'driverId' | 'vehicleId' | 'serviceCode'>;

/** Writes the driver's status until the returned function is called. */
export function sharePosition(
  firebase: FirebaseClient,
  identity: Identity,
  everyMs: number,
): () => void {
  return sendPositions({
    everyMs,
    latest: () => useDriverSignals.getState().position,
    write: ({ lat, lng, heading, at }) =>
      writeDriverStatus(firebase, {
        ...identity,
        lat,
        lng,
        heading,
        online: true,
        updatedAt: Math.round(at + serverNow() - Date.now()),
      }),
    onAnswer(accepted) {
      useDriverSignals.setState({ sharing: accepted ? 'accepted' : 'refused' });
      const { job } = useDriver.getState();
      if (!accepted || job?.state !== 'accepted') return;
      // If this fails, the next position sends it again.
      call(firebase, 'markOnTheWay', { bookingId: job.id }).catch(() => undefined);
    },
  });
}
