import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isAtWaypoint } from '@domain/ride/stops';
import { ConfirmSheet, showToast, Text } from '@/components';
import { passStop, takePickupStep } from '../../job/actions';
import { getNextStepName, getNextWaypoint, type LiveJob, type StepName } from '../../job/steps';
import { useDriverSignals } from '../../store';
import { CompleteStep } from './CompleteStep';
import { DistanceText } from './DistanceText';
import { StepButton } from './StepButton';

/** The one main button of each step, with its questions. A change by the rider closes those. */
export function JobStep({ job }: { job: LiveJob }): ReactElement {
  const name = job.isCompleting ? 'completeTrip' : getNextStepName(job);
  const key = [name, job.passedStopCount, job.changeCount].join();
  if (name === 'completeTrip') return <CompleteStep key={key} job={job} />;
  return <WaypointStep key={key} job={job} name={name} />;
}

interface WaypointStepProps {
  job: LiveJob;
  name: Exclude<StepName, 'completeTrip'>;
}

function WaypointStep({ job, name }: WaypointStepProps): ReactElement {
  const { t } = useTranslation('driver');
  const [isAsking, setIsAsking] = useState(false);
  const waypoint = getNextWaypoint(job);
  const waypointKind = name === 'passStop' ? 'stop' : 'pickup';

  function takeStep(isConfirmed: boolean): void {
    const { position } = useDriverSignals.getState();
    const isNear = position !== null && isAtWaypoint(waypoint, position);
    if (!isNear && !isConfirmed) setIsAsking(true);
    else if (name === 'passStop') passStop(job.passedStopCount);
    else if (position) takePickupStep(name, position);
    else showToast(t('shiftError.noPosition'), 'warning');
  }

  return (
    <>
      <StepButton name={name} onPress={() => takeStep(false)} />
      <ConfirmSheet
        visible={isAsking}
        title={t(`far.${waypointKind}.title`)}
        confirmLabel={t('far.confirm')}
        cancelLabel={t('far.back')}
        onConfirm={() => takeStep(true)}
        onClose={() => setIsAsking(false)}
      >
        <DistanceText waypoint={waypoint} />
        <Text>{t(`far.${waypointKind}.help`)}</Text>
      </ConfirmSheet>
    </>
  );
}
