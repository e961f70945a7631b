import type { ReactElement } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Icon } from '../Icon/Icon';
import { Row } from '../Row/Row';
import { Text } from '../Text/Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Row role="alert">
      <Icon name="alert-circle" size="small" tone="danger" />
      <Text tone="danger">{message}</Text>
    </Row>
  );
}
