import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Dimensions } from 'react-native';
import type { AppServices } from '@/services/services';
import { createLocation } from './location';
import { playOfferSound } from './offerSound';
import { PhoneMapView } from './PhoneMapView';
import { sharedHold } from './sharedHold';

type DeviceServices = Pick<
  AppServices,
  'MapView' | 'location' | 'fontScale' | 'keepAwake' | 'playOfferSound'
>;

/** The services that need nothing but the phone itself. */
export function createDeviceServices(): DeviceServices {
  return {
    MapView: PhoneMapView,
    location: createLocation(),
    keepAwake: sharedHold(activateKeepAwake, deactivateKeepAwake),
    playOfferSound,
    fontScale: {
      get: () => Dimensions.get('window').fontScale,
      subscribe(listener) {
        const subscription = Dimensions.addEventListener('change', listener);
        return () => subscription.remove();
      },
    },
  };
}
