import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Fill, Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { Tick } from '../Tick/Tick';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

interface Props {
  title: string;
  besideTitle?: ReactNode;
  detail?: string;
  /** Shown under `detail`. */
  description?: string;
  /** Shown opposite the title, such as a price. */
  value?: string;
  /** For screen readers, where `besideTitle` adds to the texts above. */
  label?: string;
  /** A drawing or an icon. Without one, the card starts with a radio mark. */
  leading?: ReactNode;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionCard({
  title,
  besideTitle,
  detail,
  description,
  value,
  label,
  leading,
  selected,
  disabled,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      label={label ?? [title, value, detail, description].filter(Boolean).join(', ')}
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected, disabled && styles.disabled]}
    >
      <Row stacks style={styles.row}>
        <View style={disabled && styles.faded}>
          {leading ?? <Tick on={selected} shape="round" />}
        </View>
        <Fill>
          <Row wrap spread style={styles.titleRow}>
            <Row wrap style={styles.titleRow}>
              <Text variant={value ? 'heading' : 'strong'} tone={disabled ? 'muted' : 'default'}>
                {title}
              </Text>
              {besideTitle}
            </Row>
            {!!value && (
              <Text variant="heading" tone={disabled ? 'muted' : 'primary'}>
                {value}
              </Text>
            )}
          </Row>
          {!!detail && <Text tone="muted">{detail}</Text>}
          {!!description && <Text tone="muted">{description}</Text>}
        </Fill>
      </Row>
      {!!leading && selected && (
        <View style={styles.corner}>
          <Tick on shape="round" />
        </View>
      )}
    </Touchable>
  );
}
