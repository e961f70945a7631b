import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

// The bottom sheet passes dependency lists, which Reanimated warns of on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const NATIVE_MAP = Platform.select({ android: 'MLRNAndroidTextureMapView', ios: 'MLRNMapView' });

/** Runs index.js with these settings, and gives the function that opens the app it registers. */
export function install(settings) {
  NativeModules.RNCConfigModule.getConfig.mockReturnValue({ config: settings });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [, provide] = register.mock.calls.find(([name]) => name === 'Fjordvei');
  const Root = provide();

  return async function open() {
    render(<Root />);
    await settle();
  };
}

/** Lets a second pass after `change`. */
export async function settle(change = () => {}) {
  await act(async () => change());
  for (let step = 0; step < 4; step++) {
    await act(() => jest.advanceTimersByTimeAsync(250));
    layOutMaps();
  }
}

/** Nothing has a size here, and both our map and MapLibre's wait for theirs. */
function layOutMaps() {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 760 } };
  for (const map of screen.queryAllByTestId('map')) {
    if (map.findAllByType(NATIVE_MAP).length > 0) continue;
    const waiting = map.findAll(node => node.type === 'View' && node.props.onLayout);
    waiting.forEach(view => fireEvent(view, 'layout', { nativeEvent }));
  }
}

export function getNativeMap() {
  return screen.UNSAFE_getByType(NATIVE_MAP);
}

export function press(label) {
  return settle(() => fireEvent.press(screen.getAllByLabelText(label)[0]));
}

export function type(label, text) {
  return settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function listNodes() {
  return screen.UNSAFE_root.findAll(() => true);
}

function listAncestorNames({ parent }) {
  return parent ? [parent.type.name, ...listAncestorNames(parent)] : [];
}

/** Runs `update`, and returns the ancestor component names of each node that received new props. */
export async function recordRerenders(update) {
  const previousProps = new Set(listNodes().map(node => node.props));
  await act(async () => update());
  return listNodes()
    .filter(node => !previousProps.has(node.props))
    .map(listAncestorNames);
}
