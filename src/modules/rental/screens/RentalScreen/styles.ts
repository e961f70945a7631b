import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  grows: { flexGrow: 1, flexShrink: 1 },
});
