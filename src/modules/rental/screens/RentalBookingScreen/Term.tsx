import type { ReactElement } from 'react';
import { Fill, Icon, Row, Text, type IconName } from '@/components';
import { useStacked } from '@/theme';
import { styles } from './styles';

export function Term({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row style={styles.term}>
      {!useStacked() && <Icon name={icon} tone="primary" />}
      <Fill>
        <Text>{text}</Text>
      </Fill>
    </Row>
  );
}
