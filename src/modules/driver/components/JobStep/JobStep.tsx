import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { distanceM } from '@domain/shared/geometry';
import { Button, ConfirmSheet, showToast } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText } from '@/i18n/errors';
import { useCommand } from '@/services/useCommand';
import { useDriverSignals, useTrack } from '../../store';
import { finishTrip } from '../../shift/completion';

export type Leg = 'toPickup' | 'atPickup' | 'onTrip';

/** Each step's button takes the last one's place, so a double tap must not reach it. */
const SETTLE_MS = 800;

function useSettling(): boolean {
  const [settling, setSettling] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setSettling(false), SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return settling;
}

interface Props {
  job: Ride;
  leg: Leg;
}

/** The one main button of each leg. */
export function JobStep({ job, leg }: Props): ReactElement {
  return leg === 'onTrip' ? <LastStep /> : <PickupStep key={leg} job={job} leg={leg} />;
}

function LastStep(): ReactElement {
  const { t } = useTranslation('driver');
  const settling = useSettling();
  const finished = useTrack(track => track.finished);

  return (
    <Button
      large
      icon="flag-outline"
      label={t('job.completed')}
      busy={settling || finished}
      onPress={finishTrip}
    />
  );
}

function PickupStep({ job, leg }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const format = useFormat();
  const settling = useSettling();
  const arriving = leg === 'toPickup';
  const [asking, setAsking] = useState(false);
  const step = useCommand(arriving ? 'markArrived' : 'startTrip', {
    onError: error =>
      error.code === 'far_from_pickup' ? setAsking(true) : showToast(errorText(error), 'danger'),
  });

  function send(confirmedFar: boolean): void {
    const { position } = useDriverSignals.getState();
    if (!position) return showToast(t('trouble.noPosition'), 'warning');
    step.mutate({
      bookingId: job.id,
      position: { lat: position.lat, lng: position.lng },
      confirmedFar,
    });
  }

  const awayM = distanceM(step.variables?.position ?? job.pickup, job.pickup);
  return (
    <>
      <Button
        large
        icon={arriving ? 'location-outline' : 'play-outline'}
        label={t(arriving ? 'job.arrived' : 'job.started')}
        busy={settling || step.isPending}
        onPress={() => send(false)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('job.farTitle')}
        message={t('job.farHelp', { distance: format.distance(awayM), place: job.pickup.label })}
        confirmLabel={t('job.farConfirm')}
        cancelLabel={t('job.farBack')}
        busy={step.isPending}
        onConfirm={() => send(true)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
