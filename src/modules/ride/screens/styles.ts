import { StyleSheet } from 'react-native';

export const mapScreen = StyleSheet.create({ fill: { flex: 1 } }).fill;
