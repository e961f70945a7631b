import { POSITION_FRESH_MS } from '@domain/ride/dispatch';
import type { Unsubscribe } from '@/services/listen';
import type { Fix, LocationService } from '@/services/ports';
import { recordFix } from '../job/actions';
import { useDriverSignals } from '../store';

function onError(gps: 'denied' | 'unavailable'): void {
  useDriverSignals.setState({ gps });
}

/** A GPS can fall silent without an error, and dispatch then passes the driver over. */
function onSilence(): void {
  if (useDriverSignals.getState().gps === 'found') onError('unavailable');
}

/** Keeps the driver's position current, and records the trip. */
export function subscribeToGps(location: LocationService): Unsubscribe {
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  function onFix(fix: Fix): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(onSilence, POSITION_FRESH_MS);
    useDriverSignals.setState(({ position }) => ({
      gps: 'found',
      position: { ...fix, heading: fix.heading ?? position?.heading ?? 0 },
    }));
    recordFix(fix);
  }

  const stopWatch = location.watch(onFix, onError);
  return () => {
    clearTimeout(silenceTimer);
    stopWatch();
    useDriverSignals.setState({ position: null, sharing: 'waiting' });
  };
}
