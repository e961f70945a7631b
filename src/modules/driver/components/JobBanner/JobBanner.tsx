import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatStopLabel } from '@domain/shared/places';
import { Banner } from '@/components';
import { useFormat } from '@/i18n/format';
import type { LiveJob } from '../../job/steps';
import { hasUnseenChange } from '../../shift/choices';
import { useDriver } from '../../store';
import { ShiftErrorBanner } from '../ShiftErrorBanner/ShiftErrorBanner';

interface Props {
  job: LiveJob;
  /** Leaves out all but the title and the action. */
  compact: boolean;
}

/** The one banner over the job's map. */
export function JobBanner({ job, compact }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const format = useFormat();
  const isChanged = useDriver(hasUnseenChange);

  if (job.isCompleting) {
    return (
      <Banner
        floating
        status="success"
        icon="cloud-upload-outline"
        title={t('job.queued')}
        message={compact ? undefined : t('job.queuedHelp')}
      />
    );
  }
  if (!isChanged) return <ShiftErrorBanner floating />;

  const route = [...job.stops.slice(job.passedStopCount), job.dropoff]
    .map(stop => formatStopLabel(stop, job.pickup))
    .join(' – ');
  return (
    <Banner
      floating
      status="warning"
      icon="git-branch-outline"
      title={t('job.changed')}
      message={compact ? undefined : `${route} · ${format.money(job.quoteOre)}`}
      action={{
        label: t('job.acknowledge'),
        onPress: () => useDriver.setState({ seenChangeCount: job.changeCount }),
      }}
    />
  );
}
