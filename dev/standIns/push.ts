import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import type { PushService } from '@/services/ports';
import type { Controls } from '../controls';
import { useDevice } from './device';

const TOKEN_KEY = 'fjordvei-dev/pushToken';

async function deviceToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `dev-${nanoid()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Delivers what the server's stand-in sender records for this device. */
export function pushStandIn(controls: Controls): PushService {
  const token = deviceToken();

  return {
    requestPermission: async () => useDevice.getState().pushPermission,
    getToken: () => token,
    onMessage: listener =>
      controls.onPush(async ({ tokens, title, body, data }) => {
        const allowed = useDevice.getState().pushPermission === 'granted';
        if (allowed && tokens.includes(await token)) listener({ title, body, data });
      }),
  };
}
