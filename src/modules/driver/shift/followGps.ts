import { SECOND } from '@domain/shared/time';
import type { Fix, LocationService } from '@/services/ports';
import { useDriver, useDriverSignals, useTrack } from '../store';
import { isWanted, withPoint } from './track';

/** A parked phone can fall silent. A new watch makes it measure again. */
const LONGEST_SILENCE_MS = 10 * SECOND;

function record(fix: Fix): void {
  const { points, finished } = useTrack.getState();
  const onTrip = useDriver.getState().job?.state === 'in_progress' && !finished;
  if (onTrip && isWanted(points, fix)) {
    useTrack.setState({ points: withPoint(points, fix) });
  }
}

/** Keeps the driver's position current and records the trip, until the returned function is called. */
export function followGps(location: LocationService): () => void {
  let heard = false;

  function onFix(fix: Fix): void {
    heard = true;
    useDriverSignals.setState(({ position }) => ({
      gps: 'found',
      position: {
        ...fix,
        heading: fix.heading ?? position?.heading ?? 0,
      },
    }));
    record(fix);
  }

  const watch = (): (() => void) =>
    location.watch(onFix, gps => useDriverSignals.setState({ gps }));
  let stopWatch = watch();
  const watchdog = setInterval(() => {
    if (!heard) {
      stopWatch();
      stopWatch = watch();
    }
    heard = false;
  }, LONGEST_SILENCE_MS);

  return () => {
    clearInterval(watchdog);
    stopWatch();
    useDriverSignals.setState({ position: null, sharing: 'waiting' });
  };
}
