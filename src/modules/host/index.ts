export { HostScreen } from './screens/HostScreen';
