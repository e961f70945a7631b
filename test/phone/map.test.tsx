import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { distanceM, shifted } from '@domain/shared/geometry';
import '@/i18n';
import { fromLngLat } from '@/map/lngLat';
import { TripMap } from '@/map/TripMap';
import { PhoneMapView } from '@/phone/PhoneMapView';
import { ServicesContext } from '@/services/services';
import { getNativeMap, press, settle } from './support/app';

jest.useFakeTimers();
// The test renderer has no native views for the camera's commands to be addressed to.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

const NATIVE_MARKER = Platform.select({ android: 'MLRNMarkerView', ios: 'MLRNPointAnnotation' });
const quay = { lat: 59.91, lng: 10.73 };
const { setStop } = NativeModules.MLRNCameraModule;
const MapView = jest.fn(props => <PhoneMapView {...props} />);
const services = { MapView };
const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;

const lastMove = () => setStop.mock.lastCall[1];
const mapSays = (event, nativeEvent) => fireEvent(getNativeMap(), event, { nativeEvent });

async function show(props) {
  render(<TripMap focus={[quay]} {...props} />, { wrapper });
  await settle();
  jest.clearAllMocks();
}

it('holds a move until the native map has loaded', async () => {
  const bergen = { lat: 60.39, lng: 5.32 };
  await show();
  screen.rerender(<TripMap focus={[bergen]} />);
  expect(setStop).not.toHaveBeenCalled();

  mapSays('didFinishLoadingStyle');
  expect(distanceM(fromLngLat(lastMove().center), bergen)).toBeLessThan(1);
});

it('stays where the user put it while the focus only drifts, and returns on request', async () => {
  await show();
  mapSays('didFinishLoadingStyle');
  mapSays('regionWillChange', { userInteraction: true });
  screen.rerender(<TripMap focus={[shifted(quay, 30, 0)]} insets={{ bottom: 200 }} />);
  expect(setStop).not.toHaveBeenCalled();

  await press('Recentre the map');
  expect(setStop).toHaveBeenCalledTimes(1);
});

it('adds up quick taps on a zoom button', async () => {
  await show();
  mapSays('didFinishLoadingStyle');
  mapSays('regionDidChange', { center: [quay.lng, quay.lat], zoom: 9 });
  await press('Zoom out');
  await press('Zoom out');
  expect(lastMove().zoom).toBe(7);
});

it('moves the picker’s pin by button', async () => {
  const onCentreChange = jest.fn();
  await show({ onCentreChange, insets: { bottom: 300 } });
  mapSays('didFinishLoadingStyle');
  await press('Move the pin east');
  mapSays('regionDidChange', lastMove());

  const [picked] = onCentreChange.mock.lastCall;
  expect(picked.lat).toBeCloseTo(quay.lat, 6);
  expect(picked.lng).toBeGreaterThan(quay.lng);
});

it('glides the vehicle without rendering the map again', async () => {
  let report;
  const subscribe = listener => {
    report = listener;
    return () => {};
  };
  await show({ vehicle: { kind: 'car', label: 'Your taxi', subscribe } });
  const drawnM = () =>
    distanceM(quay, fromLngLat(screen.UNSAFE_getByType(NATIVE_MARKER).props.lngLat));

  await settle(() => report({ ...quay, heading: 0, at: 0 }));
  await settle(() => report({ ...shifted(quay, 40, 0), heading: 0, at: 2_000 }));
  expect(drawnM()).toBeCloseTo(20);
  await settle();
  expect(drawnM()).toBeCloseTo(40);
  expect(screen.getByTestId('vehicle-marker')).toHaveAccessibleName('Your taxi');
  expect(MapView).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  it.each([
    ['me', undefined, 'none'],
    ['station', () => {}, 'box-none'],
  ])(
    'tells the native hit test whether a %s marker takes presses',
    async (kind, onPress, expected) => {
      await show({ markers: [{ id: kind, kind, label: kind, point: quay, onPress }] });
      // The patched MLRNMarkerViewContent.kt reads the view under the library's wrapper.
      const [, content] = screen.UNSAFE_getByType(NATIVE_MARKER).findAllByType('View');
      expect(content.props.pointerEvents).toBe(expected);
    },
  );
}
