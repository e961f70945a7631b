import { useEffect } from 'react';
import { Vibration } from 'react-native';
import { useServices } from '@/services/services';
import { useDriver } from '../store';
import { hasUnseenChange } from './choices';

const VIBRATION_PATTERN_MS = [0, 400, 200, 400];

/** Sounds and vibrates once for each new `eventId`. */
function useAlert(eventId: string | number | undefined): void {
  const { playOfferSound } = useServices();
  useEffect(() => {
    if (eventId === undefined) return;
    Vibration.vibrate(VIBRATION_PATTERN_MS);
    playOfferSound();
  }, [eventId, playOfferSound]);
}

/** Alerts the driver to an offer, and to the rider's change or cancellation. */
export function useAlerts(offerId: string | undefined): void {
  useAlert(offerId);
  useAlert(useDriver(driver => (hasUnseenChange(driver) ? driver.job?.changeCount : undefined)));
  useAlert(useDriver(({ job }) => (job?.state === 'cancelled_by_rider' ? job.id : undefined)));
}
