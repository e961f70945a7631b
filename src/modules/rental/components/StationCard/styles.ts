import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  // A drag over the map scrolls the page.
  map: { height: 170, pointerEvents: 'box-only' },
  body: { padding: spacing.md },
});
