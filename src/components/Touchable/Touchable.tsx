import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { isInputLocked, useIsInputLocked } from '@/services/inputLock';
import { styles } from './styles';

/** A button that takes another's place ignores taps for this long. */
export const DOUBLE_TAP_MS = 800;

interface Props extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What a screen reader says. It should contain the words on the control. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  label,
  role = 'button',
  style,
  disabled,
  onPress,
  ...rest
}: Props): ReactElement {
  const isLocked = useIsInputLocked();
  return (
    <Pressable
      {...rest}
      disabled={disabled || isLocked}
      onPress={event => {
        if (!isInputLocked()) onPress?.(event);
      }}
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}
