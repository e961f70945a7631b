import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  trip: { flex: 1, justifyContent: 'center', gap: 0, paddingVertical: spacing.xs },
  rows: { gap: spacing.sm },
});
