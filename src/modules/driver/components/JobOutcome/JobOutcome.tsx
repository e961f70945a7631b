import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { Banner, Button, Card, LabelValue, StopsTimeline } from '@/components';
import { useFormat } from '@/i18n/format';

interface Props {
  job: Ride;
  onDismiss: () => void;
}

export function JobOutcome({ job, onDismiss }: Props): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();
  const completed = job.state === 'completed';
  const cancellation = job.state === 'cancelled_by_rider' ? 'byRider' : 'cancelled';

  return (
    <Card>
      <Banner
        status={completed ? 'success' : 'danger'}
        title={t(`outcome.${completed ? 'completed' : cancellation}`)}
      />
      <StopsTimeline pickup={job.pickup.label} destination={job.dropoff.label} />
      {completed && job.finalOre !== null && (
        <LabelValue total label={t('job.fare')} value={format.money(job.finalOre)} />
      )}
      <Button label={t('common:done')} variant="outlined" onPress={onDismiss} />
    </Card>
  );
}
