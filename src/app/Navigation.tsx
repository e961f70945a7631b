import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { AuthFlow, useSignIn } from '@/modules/auth';
import { useTheme } from '@/theme';
import { SignedIn } from './SignedIn';
import { navigationRef } from '@/navigation/stack';

export function Navigation(): ReactElement | null {
  const { status, uid } = useSignIn();
  const { colours, dark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colours.background },
    }),
    [colours, dark],
  );
  if (status === 'starting') return null;

  return (
    <NavigationContainer ref={navigationRef} theme={theme} documentTitle={{ enabled: false }}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {status === 'signedIn' && uid ? <SignedIn uid={uid} /> : <AuthFlow />}
    </NavigationContainer>
  );
}
