import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Banner, Screen, Text } from '@/components';
import { i18n } from '@/i18n';
import type { SettingFault } from './settings';

/** Only whoever built the app sees this, so it is in English like the manual. */
export function SettingsFaults({ faults }: { faults: SettingFault[] }): ReactElement {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaProvider>
        <Screen title="Fjordvei is not set up">
          {faults.map(({ name, cause }) => (
            <Banner key={name} status="danger" title={`${name} is ${cause}`} />
          ))}
          <Text>Correct .env, which .env.example explains, and build the app again.</Text>
        </Screen>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
