import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/booking/booking';
import { serviceName } from '@domain/booking/wording';
import { Badge, Row, Text } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { useStacked } from '@/theme';
import { tripStatus } from './status';

export function TripHeading({ booking, now }: { booking: Booking; now: number }): ReactElement {
  const { t } = useTranslation('trips');
  const { name, status, icon } = tripStatus(booking, now);
  return (
    <Row wrap spread>
      <Text variant="heading">{serviceName(booking.serviceCode, useLanguage())}</Text>
      <Badge label={t(`status.${name}`)} status={status} icon={useStacked() ? undefined : icon} />
    </Row>
  );
}
