import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { ServicesContext, type AppServices } from '@/services/services';
import { ThemeProvider } from '@/theme';
import { CardSheetHost } from './cardSheet';

/** The app, with the stand-in card sheet beside it. */
export function DevApp({ services }: { services: AppServices }): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <ServicesContext value={services}>
        <ThemeProvider appearance="system" textScale={1}>
          <CardSheetHost />
        </ThemeProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
