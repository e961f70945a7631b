import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  hours: { padding: spacing.md },
  term: { alignItems: 'flex-start' },
});
