export { DriverNavigator } from './navigation/DriverNavigator';
export { liveJob } from './shift/choices';
export { useDriver, useTrack } from './store';
