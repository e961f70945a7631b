import '@/phone/polyfills';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { createDeviceServices } from '@/phone/device';
import type { AppServices } from '@/services/services';
import { phonePersistence } from '@/services/phonePersistence';
import { connectToEmulators } from '../client';
import { connectControls } from '../controls';
import { DevApp } from '../standIns/DevApp';
import { startStandIns } from '../standIns/services';

const services: AppServices = {
  ...startStandIns(connectControls()),
  ...createDeviceServices(),
  firebase: connectToEmulators({ persistence: phonePersistence }),
};

AppRegistry.registerComponent(name, () => () => <DevApp services={services} />);
