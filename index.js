import './src/phone/polyfills';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createRoot } from './src/phone/createRoot';

const Root = createRoot();

AppRegistry.registerComponent(name, () => Root);
