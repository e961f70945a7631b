import { Stack } from '@/navigation/stack';
import { CreditsScreen } from '../screens/CreditsScreen';

declare module '@/navigation/stack' {
  interface RootRoutes {
    Credits: undefined;
  }
}

export const profileScreens = (
  <Stack.Group>
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </Stack.Group>
);
