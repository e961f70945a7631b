import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props {
  label: string;
  /** A second line, such as a price. */
  detail?: string;
  icon?: IconName;
  /** Given, the chip is one of a set of choices. Left out, it is a button. */
  selected?: boolean;
  /** `checkbox` where several can be chosen. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  detail,
  icon,
  selected,
  role = 'radio',
  disabled,
  onPress,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const shownIcon = role === 'checkbox' && selected ? 'checkmark' : icon;
  const stateTone = disabled ? 'muted' : selected ? 'onPrimary' : undefined;

  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected, disabled && styles.disabled, style]}
    >
      {shownIcon && <Icon name={shownIcon} size="small" tone={stateTone ?? 'primary'} />}
      <View style={styles.words}>
        <Text variant="strong" tone={stateTone} align="center" style={disabled && styles.struck}>
          {label}
        </Text>
        {!!detail && (
          <Text tone={stateTone ?? 'muted'} align="center">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
