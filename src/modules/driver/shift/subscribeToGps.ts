import type { Unsubscribe } from '@/services/listen';
import type { Fix, LocationService } from '@/services/ports';
import { recordFix } from '../job/actions';
import { useDriverSignals } from '../store';

function onFix(fix: Fix): void {
  useDriverSignals.setState(({ position }) => ({
    gps: 'found',
    position: { ...fix, heading: fix.heading ?? position?.heading ?? 0 },
  }));
  recordFix(fix);
}

/** Keeps the driver's position current, and records the trip. */
export function subscribeToGps(location: LocationService): Unsubscribe {
  const stopWatch = location.watch(onFix, gps => useDriverSignals.setState({ gps }));
  return () => {
    stopWatch();
    useDriverSignals.setState({ position: null, sharing: 'waiting' });
  };
}
