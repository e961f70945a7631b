import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { styles } from './styles';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What a screen reader says. It should contain the words on the control. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({ label, role = 'button', style, ...rest }: Props): ReactElement {
  return (
    <Pressable
      {...rest}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}
