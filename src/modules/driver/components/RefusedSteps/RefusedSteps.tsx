import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components';
import { refusalText } from '@/i18n/errors';
import { useDriver } from '../../store';

/** The steps that the outbox dropped, which may have happened while the app was in the background. */
export function RefusedSteps(): ReactElement | null {
  const { t } = useTranslation('driver');
  const refusedSteps = useDriver(driver => driver.refusedSteps);
  const [firstStep] = refusedSteps;
  if (!firstStep) return null;

  const labels = new Set(refusedSteps.map(({ name }) => t(`step.${name}`)));
  return (
    <Banner
      status="danger"
      title={t('job.notRecorded', { steps: [...labels].join(', ') })}
      message={refusalText(firstStep.errorCode)}
      action={{
        label: t('job.acknowledge'),
        onPress: () => useDriver.setState({ refusedSteps: [] }),
      }}
    />
  );
}
