import type { ReactElement } from 'react';
import type { Tone } from '@/theme';
import { Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { styles } from './styles';

interface Props {
  label: string;
  value: string;
  /** For the sum under a column of amounts. */
  total?: boolean;
  tone?: Tone;
}

export function LabelValue({
  label,
  value,
  total,
  tone = total ? 'primary' : 'default',
}: Props): ReactElement {
  return (
    <Row wrap spread accessible style={styles.row}>
      <Text variant={total ? 'heading' : 'body'} tone={total ? 'default' : 'muted'}>
        {label}
      </Text>
      <Text variant={total ? 'heading' : 'strong'} tone={tone} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}
