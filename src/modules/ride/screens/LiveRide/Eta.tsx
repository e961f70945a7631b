import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { secondsLeft } from '@domain/ride/eta';
import { SECOND } from '@domain/shared/time';
import { Badge, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useNow } from '@/services/useNow';
import { useConnection } from '@/services/connectionStore';
import { useStacked } from '@/theme';
import { useMapRoute } from '../../hooks/useMapRoute';
import { useDriverPosition } from '../../stores/driverPosition';

/** Positions come every two seconds. This long without one, the link has stalled at either end. */
const STALLED_MS = 10 * SECOND;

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
  const route = useMapRoute(aboard ? ride : approach);
  const stalled =
    approach !== null && now - Math.max(position?.at ?? 0, approach.acceptedAt) > STALLED_MS;

  function words(): string | null {
    if (!approach || !route || state === 'arrived') return null;
    const wholeS = aboard ? ride.estDurationS : (approach.etaAt - approach.acceptedAt) / SECOND;
    const leftS = position ? secondsLeft(route.path, wholeS, position) : wholeS;
    const time = format.duration(leftS);
    const remaining = t(aboard ? 'live.toDestination' : 'live.toPickup', { time });
    return remaining + separator + format.time(now + leftS * SECOND);
  }

  const eta = words();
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
