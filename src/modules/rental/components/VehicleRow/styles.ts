import { StyleSheet } from 'react-native';
import { radii } from '@/theme';

export const styles = StyleSheet.create({
  thumbnail: { width: 108, borderRadius: radii.control, overflow: 'hidden' },
});
