import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // Long words break instead of pushing their row off the screen.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
  spaced: { letterSpacing: 2 },
});
