import { StyleSheet } from 'react-native';
import { MIN_TARGET } from '@/theme';

export const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET, minHeight: MIN_TARGET, maxWidth: '100%' },
  pressed: { opacity: 0.65 },
});
