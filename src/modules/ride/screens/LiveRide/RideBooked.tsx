import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { Button, EmptyState, Screen } from '@/components';
import { PaymentNotice } from '@/modules/payment';
import { CancelRideSheet } from '../../components/CancelRideSheet/CancelRideSheet';
import { RideStatusNotice } from '../../components/RideStatusNotice/RideStatusNotice';
import { RideSummary } from './RideSummary';

interface Props {
  ride: Ride;
  changeRows: ReactNode;
  onDone: () => void;
}

export function RideBooked({ ride, changeRows, onDone }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const [cancelling, setCancelling] = useState(false);
  return (
    <Screen footer={<Button label={t('common:done')} onPress={onDone} />}>
      <EmptyState icon="checkmark" status="success" title={t('booked')} />
      <PaymentNotice booking={ride} />
      <RideStatusNotice ride={ride} />
      <RideSummary ride={ride} />
      {changeRows}
      <Button label={t('cancel.action')} variant="danger" onPress={() => setCancelling(true)} />
      {cancelling && <CancelRideSheet ride={ride} onClose={() => setCancelling(false)} />}
    </Screen>
  );
}
