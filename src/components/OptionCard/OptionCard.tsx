import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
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
  /** A drawing or an icon. Left out, the card starts with a radio mark. False leaves only the words. */
  leading?: ReactNode;
  /** No padding beyond the minimum target, where several must fit a sheet. */
  compact?: boolean;
  selected: boolean;
  disabled?: boolean;
  /** What would make a `disabled` option available. The card stays greyed, and a tap accepts it. */
  remedy?: string;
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
  compact,
  selected,
  disabled,
  remedy,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <Touchable
      label={label ?? [title, value, detail, description, remedy].filter(Boolean).join(', ')}
      role="radio"
      aria-checked={selected}
      disabled={disabled && !remedy}
      onPress={() => onPress()}
      style={[
        styles.card,
        selected && styles.selected,
        compact && (selected ? styles.compactSelected : styles.compact),
        disabled && styles.disabled,
      ]}
    >
      <Row stacks style={[styles.row, leading === false && styles.besideTick]}>
        {leading !== false && (
          <View style={disabled && styles.faded}>
            {leading ?? <Tick on={selected} shape="round" />}
          </View>
        )}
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
          {!!remedy && (
            <Row gap="xs">
              <Fill>
                <Text variant="strong" tone="primary">
                  {remedy}
                </Text>
              </Fill>
              <Icon name="chevron-forward" size="small" tone="primary" />
            </Row>
          )}
        </Fill>
      </Row>
      {leading !== undefined && selected && (
        <View style={styles.corner}>
          <Tick on shape="round" />
        </View>
      )}
    </Touchable>
  );
}
