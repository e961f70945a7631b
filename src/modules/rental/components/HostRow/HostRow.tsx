import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '@domain/rental/availability';
import { Avatar, Fill, Icon, Row, Text } from '@/components';
import { useFormat } from '@/i18n/format';

export function HostRow({
  host: { name, photoUrl, rating },
}: {
  host: Listing['host'];
}): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  return (
    <Row stacks gap="md">
      <Avatar name={name} photoUrl={photoUrl} />
      <Fill>
        <Text variant="strong">{name}</Text>
        <Row gap="xs">
          <Icon name="star" size="small" tone="star" />
          <Text tone="muted">
            {rating === null
              ? t('host.new')
              : t('host.rating', { rating: format.number(rating, 1) })}
          </Text>
        </Row>
      </Fill>
    </Row>
  );
}
