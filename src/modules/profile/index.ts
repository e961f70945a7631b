export { profileScreens } from './navigation/profileScreens';
export { ProfileScreen } from './screens/ProfileScreen';
export { sendProfileEdits } from './store';
