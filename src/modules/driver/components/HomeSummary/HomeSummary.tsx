import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '@domain/shared/time';
import { ListGroup, ListRow } from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { usePreorders, useWorkSummary } from '../../hooks/workQueries';

interface Props {
  onOpenHistory: () => void;
  onOpenPreorders: () => void;
}

/** Today's total and the next reserved ride. Their own tabs say why, if either did not load. */
export function HomeSummary({ onOpenHistory, onOpenPreorders }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const format = useFormat();
  const now = useNow(MINUTE);
  const today = useWorkSummary().data?.today;
  const reserved = usePreorders().data?.reserved;
  const nextRide = reserved?.find(({ scheduledFor }) => scheduledFor > now);

  return (
    <ListGroup>
      <ListRow
        icon="wallet-outline"
        title={t('history.today')}
        value={today && format.money(today.amountOre)}
        detail={today && t('history.jobs', { count: today.jobCount })}
        onPress={onOpenHistory}
      />
      <ListRow
        icon="calendar-outline"
        title={t('home.nextRide')}
        detail={
          nextRide ? format.dayTime(nextRide.scheduledFor, now) : reserved && t('home.noNextRide')
        }
        description={nextRide?.pickupDistrict}
        onPress={onOpenPreorders}
      />
    </ListGroup>
  );
}
