import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  host: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  toast: { alignSelf: 'stretch', paddingHorizontal: spacing.md, pointerEvents: 'none' },
});
