import '@/phone/polyfills';
import { AppRegistry } from 'react-native';
import { App } from '@/app/App';
import { createRoot } from '@/phone/createRoot';
import { name } from './app.json';

const Root = createRoot(App);

AppRegistry.registerComponent(name, () => Root);
