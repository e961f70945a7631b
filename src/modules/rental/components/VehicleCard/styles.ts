import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';

export const styles = StyleSheet.create({
  body: { padding: spacing.md },
  price: { alignSelf: 'stretch' },
});
