import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEnded, type Ride } from '@domain/booking/booking';
import { Banner, Card, LiveText, Text } from '@/components';
import { useEndingWords } from '../../hooks/useEndingWords';
import { useStatusTitle } from '../../hooks/useStatusTitle';
import { getCrewRole } from '../../crew';
import { DriverCard, Plate } from '../DriverCard/DriverCard';
import { OperatorHelp } from './OperatorHelp';

/** Who has reserved a scheduled ride, or why a ride did not take place. Otherwise nothing. */
export function RideStatusNotice({ ride }: { ride: Ride }): ReactElement | null {
  if (ride.state === 'scheduled') return <Reservation ride={ride} />;
  return hasEnded(ride) && ride.state !== 'completed' ? <Ending ride={ride} /> : null;
}

function Reservation({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation('ride');
  const title = useStatusTitle()(ride);
  const { reservation } = ride;
  if (!reservation) {
    return (
      <Banner status="warning" icon="time-outline" title={title} message={t('reservation.none')} />
    );
  }
  return (
    <Card variant="tinted">
      <LiveText variant="strong" tone="primary">
        {t(`${getCrewRole(ride)}.reserved`)}
      </LiveText>
      <DriverCard driver={reservation.driver} vehicle={reservation.vehicle} />
      <Plate vehicle={reservation.vehicle} />
      <Text tone="muted">{t('reservation.next')}</Text>
    </Card>
  );
}

function Ending({ ride }: { ride: Ride }): ReactElement {
  return (
    <>
      <Banner {...useEndingWords(ride)} />
      <OperatorHelp ride={ride} />
    </>
  );
}
