import { StyleSheet } from 'react-native';
import { radii } from '@/theme';

export const styles = StyleSheet.create({
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  large: { width: 96, height: 96 },
});
