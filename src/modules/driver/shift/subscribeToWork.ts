import type { Ride } from '@domain/booking/booking';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { deleteTracksExcept } from '../job/storedTracks';
import { listenToJobs, listenToOffers, listenToOwnVehicles } from '../queries';
import { useDriver, useDriverSignals } from '../store';
import { jobToShow, liveJob } from './choices';

function storeJob(rides: Ride[]): void {
  const shownId = useDriver.getState().job?.id;
  const job = jobToShow(rides, shownId);
  const live = liveJob({ job });
  deleteTracksExcept(live?.id);
  useDriver.setState({
    job,
    ...(job?.id !== shownId && { sentSteps: [], seenChangeCount: job?.changeCount ?? 0 }),
    // A job that was taken on another phone puts this one online too.
    ...(live && { online: true, vehicleId: live.vehicleId }),
  });
}

/** Keeps the stores up to date with the driver's vehicles, offers and job. */
export function subscribeToWork(firebase: FirebaseClient, driverId: string): Unsubscribe {
  const unsubscribers = [
    listenToOwnVehicles(firebase, driverId, {
      onData: vehicles => useDriver.setState({ vehicles }),
    }),
    listenToJobs(firebase, driverId, {
      onData: storeJob,
      onLink: listening => useDriverSignals.setState({ listening }),
    }),
    listenToOffers(firebase, driverId, { onData: offers => useDriverSignals.setState({ offers }) }),
  ];
  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    useDriverSignals.setState(useDriverSignals.getInitialState());
  };
}
