import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PastJob } from '@domain/history/pastJob';
import { Card, ListRow } from '@/components';
import { useFormat } from '@/i18n/format';

export function PastJobCard({ job, now }: { job: PastJob; now: number }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();
  const isRide = job.kind === 'ride';

  return (
    <Card flush>
      <ListRow
        title={format.dayTime(job.endedAt, now)}
        value={format.money(job.amountOre)}
        detail={
          isRide
            ? t(`common:service.${job.serviceCode}`)
            : t('history.rental', { model: job.vehicleModel })
        }
        description={isRide ? `${job.pickupDistrict} – ${job.dropoffDistrict}` : job.stationName}
        badge={
          job.state === 'completed'
            ? undefined
            : { status: 'danger', label: t('history.cancelled') }
        }
      />
    </Card>
  );
}
