import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenBoundary, ToastHost } from '@/components';
import { i18n } from '@/i18n';
import { Navigation } from './Navigation';
import { queryClient } from '@/services/queryClient';
import { ServicesContext, type AppServices } from '@/services/services';
import { subscribeToConnection } from '@/services/connection';
import { followSession } from './session';
import { usePreferences } from '@/services/preferences';
import { useSession } from '@/modules/auth';
import { ThemeProvider } from '@/theme';

export function App({ services }: { services: AppServices }): ReactElement {
  const { firebase } = services;
  const preferences = usePreferences();
  const language = useSession(state => state.user?.language) ?? preferences.language;
  const textScale = useSession(state => state.user?.textScale) ?? 1;

  useEffect(() => subscribeToConnection(firebase), [firebase]);
  useEffect(() => followSession(firebase), [firebase]);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <ThemeProvider appearance={preferences.appearance} textScale={textScale}>
              <ScreenBoundary>
                <Navigation />
              </ScreenBoundary>
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
