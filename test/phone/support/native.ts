// Stands in for native code. The libraries' JavaScript runs as it does on a phone, except where a
// library ships a mock of its own.
import { Dimensions, NativeModules, Platform } from 'react-native';
import { backgroundActionsModule, geolocationModule } from './phone';
import { soundModule } from './sound';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Any method that is not given records its calls and does nothing. */
function nativeModule(members = {}) {
  return new Proxy(members, { get: (known, name) => (known[name] ??= jest.fn()) });
}

const mapModules =
  'Camera GeoJSONSource Images Location Log MapView Network Offline StaticMap TransformRequest VectorSource';
for (const name of mapModules.split(' ')) NativeModules[`MLRN${name}Module`] = nativeModule();

Object.assign(NativeModules, {
  RNCConfigModule: nativeModule(),
  RNCGeolocation: nativeModule(geolocationModule),
  RNBackgroundActions: nativeModule(backgroundActionsModule),
  RNSound: nativeModule(soundModule),
  ReactNativeKCKeepAwake: nativeModule(),
  RNAppleAuthModule: Platform.OS === 'ios' ? nativeModule({ isSupported: true }) : undefined,
  RNGoogleSignin: nativeModule({ getConstants: () => ({ SIGN_IN_CANCELLED: 'cancelled' }) }),
});

const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window, screen: window });

// Hermes has none of these.
for (const name of ['PluralRules', 'Locale', 'ListFormat', 'RelativeTimeFormat', 'Segmenter']) {
  delete Intl[name];
}
