import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { MINUTE, SECOND } from '@domain/shared/time';
import { Avatar, Fill, Row, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { useStacked } from '@/theme';
import { useDriver } from '../../store';

/** Who the rider is and, until the trip starts, when they are due. */
export function RiderDetails({ job }: { job: Ride }): ReactElement {
  const { t } = useTranslation('driver');
  const format = useFormat();
  const isStacked = useStacked();
  const { rider, state, scheduledFor, approach } = job;
  const isApproaching = state === 'accepted' || state === 'driver_arriving';

  return (
    <Row gap="md">
      {!isStacked && <Avatar name={rider.name} />}
      <Fill>
        <Text variant="strong">{rider.name}</Text>
        {scheduledFor !== null && state !== 'in_progress' && (
          <Text tone="muted">{t('job.bookedFor', { time: format.time(scheduledFor) })}</Text>
        )}
        {scheduledFor === null && isApproaching && approach && (
          <Text tone="muted">{t('job.expectedAt', { time: format.time(approach.etaAt) })}</Text>
        )}
        {state === 'arrived' && <WaitStatus reachedPickupAt={job.reachedPickupAt} />}
      </Fill>
    </Row>
  );
}

function WaitStatus({ reachedPickupAt }: Pick<Ride, 'reachedPickupAt'>): ReactElement {
  const { t } = useTranslation('driver');
  const now = useNow(SECOND);
  // The server's copy, since an Arrived that is still in the outbox has told nobody.
  const isRiderTold = useDriver(driver => driver.job?.state === 'arrived');
  const minutes = Math.floor(Math.max(0, now - (reachedPickupAt ?? now)) / MINUTE);

  return (
    <>
      {reachedPickupAt !== null && <Text tone="muted">{t('job.waited', { minutes })}</Text>}
      <Text tone="muted">{t(isRiderTold ? 'job.riderTold' : 'job.riderNotTold')}</Text>
    </>
  );
}
