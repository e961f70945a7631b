import type { AppServices } from '@/services/services';
import { noteServerTime } from '@/services/serverClock';
import type { Controls } from '../controls';
import { cardSheet } from './cardSheet';
import { fontScale, keepAwake, location } from './device';
import { pushStandIn } from './push';
import { socialSignIn } from './socialSignIn';

/** A stand-in for every service that has one. An entry adds Firebase, and its platform's map and sound. */
export function startStandIns(
  controls: Controls,
): Omit<AppServices, 'firebase' | 'MapView' | 'playOfferSound'> {
  // The app would otherwise learn of a moved clock only from its next command.
  controls.onClock(offsetMs => noteServerTime(Date.now() + offsetMs, Date.now()));

  return {
    operator: {
      name: 'Fjordvei Sample AS',
      phone: '+4720000000',
      email: 'help@fjordvei.test',
      termsUrl: 'https://fjordvei.test/terms',
      privacyUrl: 'https://fjordvei.test/privacy',
    },
    location,
    fontScale,
    keepAwake,
    socialSignIn,
    cardSheet,
    push: pushStandIn(controls),
  };
}
