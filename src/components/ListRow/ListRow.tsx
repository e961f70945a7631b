import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStacked } from '@/theme';
import { Badge, type BadgeProps } from '../Badge/Badge';
import { Icon, type IconName } from '../Icon/Icon';
import { IconDisc } from '../IconDisc/IconDisc';
import { Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface Props {
  title: string;
  detail?: string;
  /** Shown opposite the title. */
  value?: string;
  /** Gives way to the words at large text sizes. */
  icon?: IconName;
  danger?: boolean;
  onPress?: () => void;
  /** A control of its own beside the row, in place of the chevron. */
  trailing?: ReactNode;
  /** Shown under `detail`. */
  description?: string;
  badge?: BadgeProps;
}

export function ListRow({
  title,
  detail,
  value,
  icon,
  danger,
  onPress,
  trailing,
  description,
  badge,
}: Props): ReactElement {
  const stacked = useStacked();
  const mainStyle = [
    styles.main,
    !stacked && styles.fill,
    !!trailing && !stacked && styles.besideTrailing,
  ];
  const content = (
    <>
      {icon && !stacked && <IconDisc icon={icon} status={danger ? 'danger' : 'success'} />}
      <View style={styles.fill}>
        <Row wrap spread style={styles.titleRow}>
          <Text variant="strong" tone={danger ? 'danger' : 'default'}>
            {title}
          </Text>
          {!!value && <Text tone="muted">{value}</Text>}
        </Row>
        {!!detail && <Text tone="muted">{detail}</Text>}
        {!!description && <Text>{description}</Text>}
        {badge && (
          <View style={styles.badge}>
            <Badge {...badge} />
          </View>
        )}
      </View>
      {onPress && !trailing && !stacked && (
        <Icon name="chevron-forward" size="small" tone="muted" />
      )}
    </>
  );

  return (
    <Row stacks>
      {onPress ? (
        <Touchable
          label={[title, value, detail, description, badge?.label].filter(Boolean).join(', ')}
          onPress={() => onPress()}
          style={mainStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle}>{content}</View>
      )}
      {!!trailing && (
        <Row style={[styles.trailing, stacked && styles.trailingBelow]}>{trailing}</Row>
      )}
    </Row>
  );
}
