import type { ComponentType } from 'react';
import Config from 'react-native-config';
import type { AppServices } from '@/services/services';
import { connectFirebase } from '@/services/firebase';
import { phonePersistence } from '@/services/phonePersistence';
import { createDeviceServices } from './device';
import { readSettings, type Settings } from './settings';
import { SettingsFaults } from './SettingsFaults';
import { createSocialSignIn } from './socialSignIn';
import { vendors } from './vendors';

/** The app on its real services, or a page that names the settings it lacks. */
export function createRoot(App: ComponentType<{ services: AppServices }>): ComponentType {
  const result = readSettings(Config);
  const root =
    'faults' in result ? (
      <SettingsFaults faults={result.faults} />
    ) : (
      <App services={createServices(result.settings)} />
    );
  return () => root;
}

function createServices(settings: Settings): AppServices {
  return {
    ...createDeviceServices(),
    ...vendors,
    socialSignIn: createSocialSignIn(settings),
    operator: {
      name: settings.OPERATOR_NAME,
      phone: settings.OPERATOR_PHONE,
      email: settings.OPERATOR_EMAIL,
      termsUrl: settings.TERMS_URL,
      privacyUrl: settings.PRIVACY_URL,
    },
    firebase: connectFirebase({
      options: {
        apiKey: settings.FIREBASE_API_KEY,
        projectId: settings.FIREBASE_PROJECT_ID,
        appId: settings.FIREBASE_APP_ID,
      },
      region: settings.FUNCTIONS_REGION,
      persistence: phonePersistence,
    }),
  };
}
