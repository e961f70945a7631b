import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1 },
  banners: { paddingHorizontal: spacing.md, pointerEvents: 'box-none' },
  action: { flexGrow: 1 },
});
