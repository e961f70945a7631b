import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  action: { flexGrow: 1 },
  offerFare: { marginRight: spacing.sm },
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingTop: spacing.sm },
});
