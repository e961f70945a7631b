import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
