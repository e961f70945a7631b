import '@/phone/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createRoot } from '@/phone/createRoot';

const Root = createRoot();

AppRegistry.registerComponent(name, () => Root);
