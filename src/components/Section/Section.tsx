import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../Row/Row';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

interface Props {
  title: string;
  /** Shown opposite the title. */
  action?: ReactNode;
  /** Draws a hairline above. */
  divided?: boolean;
  children: ReactNode;
}

export function Section({ title, action, divided, children }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.section, divided && styles.divided]}>
      <Row wrap spread>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}
