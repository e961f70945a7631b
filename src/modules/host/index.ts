export { HostScreen } from './screens/HostScreen';
export { useHosted } from '@/modules/rental';
