import type { ReactElement } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLOURS, useStacked, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const TONES = {
  filled: 'onPrimary',
  outlined: 'primary',
  danger: 'danger',
  plain: 'primary',
} as const satisfies Record<string, Tone>;

interface Props {
  label: string;
  /** A second line, such as what the button will book. */
  detail?: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  /** Gives way to the label at large text sizes. */
  icon?: IconName;
  /** For the one action of a screen that is used at a glance. */
  large?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  detail,
  onPress,
  variant = 'filled',
  icon,
  large,
  busy,
  disabled,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const tight = useStacked();
  const tone = disabled ? 'muted' : TONES[variant];

  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        large && styles.large,
        !!detail && styles.withDetail,
        tight && styles.tight,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[TONE_COLOURS[tone]]} />}
      {icon && !busy && !tight && <Icon name={icon} tone={tone} />}
      <View style={styles.words}>
        <Text variant={large && !tight ? 'heading' : 'strong'} tone={tone} align="center">
          {label}
        </Text>
        {!!detail && (
          <Text tone={tone} align="center">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
