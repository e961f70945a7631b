import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PastJob } from '@domain/history/pastJob';
import { Card, ListRow } from '@/components';
import { useFormat } from '@/i18n/format';

function describeLocation(job: PastJob): string | undefined {
  if (job.kind === 'ride') return `${job.pickupDistrict} – ${job.dropoffDistrict}`;
  return job.kind === 'rental' ? job.stationName : undefined;
}

export function PastJobCard({ job, now }: { job: PastJob; now: number }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();

  return (
    <Card flush>
      <ListRow
        title={format.dayTime(job.endedAt, now)}
        value={format.money(job.amountOre)}
        detail={
          job.kind === 'rental'
            ? t('history.rental', { model: job.vehicleModel })
            : t(`common:service.${job.serviceCode}`)
        }
        description={describeLocation(job)}
        badge={
          job.state === 'completed'
            ? undefined
            : { status: 'danger', label: t('history.cancelled') }
        }
      />
    </Card>
  );
}
