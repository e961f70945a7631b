import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  main: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 68, padding: 12 },
  fill: { flex: 1 },
  besideTrailing: { paddingRight: 0 },
  titleRow: { rowGap: 0 },
  badge: { marginTop: spacing.sm },
  trailing: { marginRight: spacing.xs },
  trailingBelow: { alignSelf: 'flex-end', marginBottom: spacing.sm },
});
