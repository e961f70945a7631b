export { driverOutboxHandlers } from './job/outboxHandlers';
export { storedTracks } from './job/storedTracks';
export { DriverNavigator } from './navigation/DriverNavigator';
export { liveJob } from './shift/choices';
export { useDriver } from './store';
