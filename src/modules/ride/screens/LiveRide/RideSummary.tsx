import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { MINUTE } from '@domain/shared/time';
import { Card, Divider, LabelValue, StopsTimeline, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';

export function RideSummary({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const format = useFormat();
  const now = useNow(MINUTE);
  return (
    <Card>
      <StopsTimeline pickup={ride.pickup.label} destination={ride.dropoff.label} />
      <Divider />
      {ride.scheduledFor !== null && (
        <LabelValue label={t('schedule.title')} value={format.dayTime(ride.scheduledFor, now)} />
      )}
      <LabelValue
        total
        label={t(`common:service.${ride.serviceCode}`)}
        value={format.money(ride.quoteOre)}
      />
      {!!ride.note && <Text tone="muted">{t('note.yours', { note: ride.note })}</Text>}
    </Card>
  );
}
