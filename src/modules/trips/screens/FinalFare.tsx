import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@domain/booking/booking';
import { fareChangeText, serviceName } from '@domain/booking/wording';
import { formatStopLabel } from '@domain/shared/places';
import { Card, Column, LabelValue, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useLanguage } from '@/i18n/useLanguage';

/** What a trip came to, and why if that is not what was quoted. */
export function FinalFare({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const language = useLanguage();
  const change = booking.kind === 'ride' && fareChangeText(booking, language);
  const place = formatStopLabel(booking.dropoff ?? booking.pickup, booking.pickup);
  return (
    <Card variant="tinted">
      <Column gap="xs">
        <LabelValue
          total
          label={t('total')}
          value={format.money(booking.finalOre ?? booking.quoteOre)}
        />
        <Text tone="muted">{`${serviceName(booking.serviceCode, language)}, ${place}`}</Text>
        {!!change && <Text>{change}</Text>}
      </Column>
    </Card>
  );
}
