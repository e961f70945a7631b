import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { Button, EmptyState, Screen } from '@/components';
import { PaymentNotice } from '@/modules/payment';
import { CancelRideSheet } from '../../components/CancelRideSheet/CancelRideSheet';
import { crewOf } from '../../crew';
import { RideSummary } from './RideSummary';

export function RideBooked({ ride, onDone }: { ride: Ride; onDone: () => void }): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const [cancelling, setCancelling] = useState(false);
  return (
    <Screen footer={<Button label={t('common:done')} onPress={onDone} />}>
      <EmptyState
        icon="checkmark"
        status="success"
        title={t('booked')}
        message={t(`${crewOf(ride)}.notReserved`)}
      />
      <PaymentNotice booking={ride} />
      <RideSummary ride={ride} />
      <Button label={t('cancel.action')} variant="danger" onPress={() => setCancelling(true)} />
      {cancelling && <CancelRideSheet ride={ride} onClose={() => setCancelling(false)} />}
    </Screen>
  );
}
