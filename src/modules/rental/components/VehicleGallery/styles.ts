import { StyleSheet } from 'react-native';
import { radii, spacing } from '@/theme';

const overlay = {
  position: 'absolute',
  left: spacing.sm,
  right: spacing.sm,
  flexDirection: 'row',
  justifyContent: 'space-between',
} as const;

export const styles = StyleSheet.create({
  gallery: { width: '100%', aspectRatio: 2, borderRadius: radii.card, overflow: 'hidden' },
  badges: { ...overlay, top: spacing.sm, pointerEvents: 'none' },
  buttons: { ...overlay, bottom: spacing.sm, pointerEvents: 'box-none' },
});
