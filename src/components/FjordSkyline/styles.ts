import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  skyline: { width: '100%', aspectRatio: 390 / 130 },
});
