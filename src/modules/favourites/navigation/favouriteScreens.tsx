import { Stack } from '@/navigation/stack';
import { FavouritesScreen } from '../screens/FavouritesScreen';

declare module '@/navigation/stack' {
  interface RootRoutes {
    Favourites: undefined;
  }
}

export const favouriteScreens = (
  <Stack.Group>
    <Stack.Screen name="Favourites" component={FavouritesScreen} />
  </Stack.Group>
);
