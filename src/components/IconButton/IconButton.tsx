import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '@/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `floating` is for buttons over a map or a picture. */
  variant?: 'plain' | 'tinted' | 'outlined' | 'floating';
  tone?: Tone | 'star';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  variant = 'plain',
  tone = variant === 'tinted' ? 'primary' : 'default',
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      {...rest}
      disabled={disabled}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Icon name={icon} tone={disabled ? 'muted' : tone} />
    </Touchable>
  );
}
