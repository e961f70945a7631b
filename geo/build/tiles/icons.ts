import ionicons from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { PlaceKind } from '@domain/shared/places';

/** Code points in the icon font. Drawn as text, icons follow the theme and need no sprite sheet. */
export const PLACE_ICONS: Partial<Record<PlaceKind, number>> = {
  airport: ionicons.airplane,
  station: ionicons.train,
  harbour: ionicons.boat,
  sight: ionicons.camera,
  hotel: ionicons.bed,
  restaurant: ionicons.restaurant,
};
