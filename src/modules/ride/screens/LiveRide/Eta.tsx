import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { getRiderAbsentTime } from '@domain/ride/cancellation';
import { POSITION_INTERVAL_MS } from '@domain/ride/driverStatus';
import { SECOND } from '@domain/shared/time';
import { Badge, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useNow } from '@/services/useNow';
import { useConnection } from '@/services/connectionStore';
import { useStacked } from '@/theme';
import { useDriverPosition } from '../../stores/driverPosition';
import { calculateSecondsLeft, listRemainingLegs } from './timeLeft';

/** This long without a position, the link has stalled at either end. */
const STALLED_MS = POSITION_INTERVAL_MS.onJob.stationary + 6 * SECOND;

/** With the marker, the only part of the screen that follows the driver's position. */
export function Eta({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const now = useNow(SECOND);
  const separator = useStacked() ? '\n' : ' · ';
  const position = useDriverPosition(ride.id);
  const linked = useConnection(state => state.online && state.listening);
  const { approach, state } = ride;
  const aboard = state === 'in_progress';
  const legs = useMemo(() => listRemainingLegs(ride), [ride]);
  const stalled =
    approach !== null && now - Math.max(position?.at ?? 0, approach.acceptedAt) > STALLED_MS;

  function describeWait(): string | null {
    const absentAt = getRiderAbsentTime(ride);
    if (absentAt === null || ride.reachedPickupAt === null) return null;
    if (now < absentAt) return t('live.waitsUntil', { time: format.time(absentAt) });
    return t('live.mayLeave', { time: format.duration((now - ride.reachedPickupAt) / SECOND) });
  }

  function describeTimeLeft(): string | null {
    if (legs.length === 0) return null;
    const leftS = calculateSecondsLeft(legs, position);
    const time = format.duration(leftS);
    const remaining = t(aboard ? 'live.toDestination' : 'live.toPickup', { time });
    return remaining + separator + format.time(now + leftS * SECOND);
  }

  const eta = state === 'arrived' ? describeWait() : describeTimeLeft();
  return (
    <>
      {eta && (
        <Text testID="eta" tone="onHero" tabular>
          {eta}
        </Text>
      )}
      {(stalled || !linked) && <Reconnecting />}
    </>
  );
}

function Reconnecting(): ReactElement {
  const { t } = useTranslation();
  const stacked = useStacked();
  useAnnouncement(t('reconnecting'));
  return (
    <Badge status="warning" icon={stacked ? undefined : 'sync-outline'} label={t('reconnecting')} />
  );
}
