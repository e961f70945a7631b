import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStacked } from '@/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props<Value> {
  /** Names the choice for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  /** Also called for the option that is already chosen. */
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const tight = useStacked();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        const tone = chosen ? 'onPrimary' : 'default';
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && !tight && <Icon name={option.icon} size="small" tone={tone} />}
            <Text variant="strong" tone={tone} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
