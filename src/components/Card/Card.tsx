import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

type Props = {
  variant?: 'outlined' | 'tinted' | 'floating';
  /** No padding, for a picture or bands that reach the edges. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress: () => void; label: string } | { onPress?: never; label?: never });

export function Card({
  variant = 'outlined',
  flush,
  style,
  children,
  onPress,
  label,
}: Props): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles[variant], flush ? styles.flush : styles.padded, style];

  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable label={label} onPress={() => onPress()} style={look}>
      {children}
    </Touchable>
  );
}
