import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.sm + spacing.xs, marginRight: spacing.xs },
});
