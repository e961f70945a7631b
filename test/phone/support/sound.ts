import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';

const MAIN_BUNDLE_PATH = '/Fjordvei.app';
const directory = Platform.OS === 'android' ? 'asset:/sounds' : MAIN_BUNDLE_PATH;
const bundledFiles = readdirSync('src/assets/sounds').map(name => `${directory}/${name}`);

function callLater(callback, ...args) {
  void Promise.resolve().then(() => callback(...args));
}

/** RNSound.mm and Sound.kt, which load only a file that the native project has bundled. */
export const soundModule = {
  getDirectories: () => ({ MainBundlePath: MAIN_BUNDLE_PATH }),
  prepare: jest.fn((file, _key, _options, callback) => {
    if (bundledFiles.includes(file)) callLater(callback, null, { duration: 1.7 });
    else callLater(callback, { code: -1, message: 'resource not found' });
  }),
  play: jest.fn((_key, callback) => callLater(callback, true)),
};
