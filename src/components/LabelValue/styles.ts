import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  row: { rowGap: 0, columnGap: spacing.md },
  value: { flexGrow: 1 },
});
