import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStacked } from '@/theme';
import { Fill, Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface Props {
  label: string;
  value: string;
  /** The action. */
  children: ReactNode;
}

/** A total beside its action, for a screen's `footer`. */
export function BottomBar({ label, value, children }: Props): ReactElement {
  const stacked = useStacked();

  return (
    <Row stacks gap={stacked ? 'xs' : 'lg'}>
      <View accessible style={stacked ? styles.totalAbove : styles.total}>
        <Text tone="muted">{label}</Text>
        <Text variant={stacked ? 'strong' : 'heading'} tone="primary">
          {value}
        </Text>
      </View>
      <Fill>{children}</Fill>
    </Row>
  );
}
