export { hostScreens } from './navigation/hostScreens';
export { hostOutboxHandlers } from './returns';
export { HostScreen } from './screens/HostScreen/HostScreen';
export { useHosted } from './store';
