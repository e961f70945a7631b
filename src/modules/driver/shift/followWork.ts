import { listenToJobs, listenToOffers, listenToOwnVehicles } from '../queries';
import type { FirebaseClient } from '@/services/firebase';
import type { Unsubscribe } from '@/services/listen';
import { useDriver, useDriverSignals, useTrack } from '../store';
import type { Ride } from '@domain/booking/booking';
import { jobToShow, liveJob } from './choices';

function showJob(rides: Ride[]): void {
  const shownId = useDriver.getState().job?.id;
  const job = jobToShow(rides, shownId);
  if (job?.id !== shownId || job?.state !== 'in_progress')
    useTrack.setState(useTrack.getInitialState());
  // A job that was taken on another phone puts this one online too.
  const live = liveJob({ job });
  useDriver.setState(live ? { job, online: true, vehicleId: live.vehicleId } : { job });
}

/** Keeps the stores up to date with the driver's vehicles, offers and job. */
export function followWork(firebase: FirebaseClient, driverId: string): Unsubscribe {
  const stops = [
    listenToOwnVehicles(firebase, driverId, {
      onData: vehicles => useDriver.setState({ vehicles }),
    }),
    listenToJobs(firebase, driverId, {
      onData: showJob,
      onLink: listening => useDriverSignals.setState({ listening }),
    }),
    listenToOffers(firebase, driverId, { onData: offers => useDriverSignals.setState({ offers }) }),
  ];
  return () => {
    stops.forEach(stop => stop());
    useDriverSignals.setState(useDriverSignals.getInitialState());
  };
}
