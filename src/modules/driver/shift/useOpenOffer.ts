import { useEffect, useState } from 'react';
import type { Offer } from '@domain/ride/offer';
import { useServices } from '@/services/services';
import { call } from '@/services/commands';
import { serverNow } from '@/services/serverClock';
import { useDriver, useDriverSignals } from '../store';

/** The offer to show. It goes when its time is up, whether or not the server can be heard. */
export function useOpenOffer(): Offer | undefined {
  const { firebase } = useServices();
  const online = useDriver(driver => driver.online);
  const [lapsedId, setLapsedId] = useState<string>();
  const offer = useDriverSignals(({ offers }) => offers.find(({ id }) => id !== lapsedId));
  const { id: offerId, expiresAt = 0 } = offer ?? {};

  useEffect(() => {
    if (!offerId) return;
    // A fresh reading of the server's clock, for the countdown. Failing that, the last one serves.
    call(firebase, 'ping', {}).catch(() => undefined);
    const timer = setInterval(() => serverNow() >= expiresAt && setLapsedId(offerId), 500);
    return () => clearInterval(timer);
  }, [firebase, offerId, expiresAt]);

  return online ? offer : undefined;
}
