import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme';

export const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 2, overflow: 'hidden' },
  rounded: { borderRadius: radii.card },
  corners: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    padding: spacing.sm,
  },
});
