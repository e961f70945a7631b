import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCard } from '@domain/account/card';
import type { Ride } from '@domain/booking/booking';
import { MINUTE } from '@domain/shared/time';
import { Card, Divider, LabelValue, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { RideItinerary } from '../../components/RideItinerary/RideItinerary';
import { usePartyFacts } from '../../hooks/usePartyFacts';

export function RideSummary({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const format = useFormat();
  const now = useNow(MINUTE);
  const facts = [...usePartyFacts(ride), ...(ride.card ? [formatCard(ride.card)] : [])];
  return (
    <Card>
      <RideItinerary ride={ride} />
      <Divider />
      {ride.scheduledFor !== null && (
        <LabelValue label={t('schedule.title')} value={format.dayTime(ride.scheduledFor, now)} />
      )}
      <LabelValue
        total
        label={t(`common:service.${ride.serviceCode}`)}
        value={format.money(ride.quoteOre)}
      />
      {facts.length > 0 && <Text tone="muted">{facts.join(' · ')}</Text>}
      {!!ride.note && <Text tone="muted">{t('note.yours', { note: ride.note })}</Text>}
    </Card>
  );
}
