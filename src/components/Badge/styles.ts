import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  // Keeps the badge as wide as its words, in a column as in a row.
  slot: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
