import { StyleSheet } from 'react-native';
import { spacing } from '../../../../theme';

export const styles = StyleSheet.create({
  // The picture is displayed first, but the name comes first in reading order.
  card: { flexDirection: 'column-reverse' },
  body: { padding: spacing.md },
  price: { alignSelf: 'stretch' },
});
