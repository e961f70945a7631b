import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_DRIVER_DISTANCE_M } from '@domain/ride/dispatch';
import { ONLINE_LEAD_MS, type Preorder } from '@domain/ride/reservation';
import { getSearchStartTime } from '@domain/ride/schedule';
import { ConfirmSheet, Section, showToast, Text } from '@/components';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useCommand, type CommandMutation } from '@/services/useCommand';
import { useIsSettling } from '../../hooks/useIsSettling';
import { refreshQueries } from '../../hooks/workQueries';
import { rideVehicles } from '../../shift/choices';
import { useDriver } from '../../store';
import { PreorderCard } from '../PreorderCard/PreorderCard';
import { VehicleOptions } from '../VehicleChoice/VehicleOptions';

interface Props {
  preorder: Preorder;
  now: number;
  onClose: () => void;
}

/** The list is refetched after a failure too, because a lost reply may hide a success. */
function useReservationCommand<Name extends 'reserveRide' | 'releaseRide'>(
  name: Name,
  successText: string,
  onClose: () => void,
): CommandMutation<Name> {
  return useCommand(name, {
    locksInput: true,
    async onSuccess() {
      await refreshQueries('preorders');
      onClose();
      showToast(successText, 'success');
    },
    onError: () => void refreshQueries('preorders'),
  });
}

export function ReserveSheet({ preorder, now, onClose }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const format = useFormat();
  const isSettling = useIsSettling();
  const driver = useDriver();
  const reserve = useReservationCommand('reserveRide', t('preorders.reserveDone'), onClose);
  const { bookingId, scheduledFor, vehicleIds } = preorder;
  const vehicles = rideVehicles(driver.vehicles ?? []).filter(({ id }) => vehicleIds.includes(id));
  const [selectedId, setSelectedId] = useState(driver.vehicleId);
  const vehicle = vehicles.find(({ id }) => id === selectedId) ?? vehicles[0];

  return (
    <ConfirmSheet
      visible
      title={t('preorders.reserveTitle')}
      confirmLabel={t('preorders.reserve')}
      busy={reserve.isPending}
      disabled={isSettling || !vehicle}
      error={reserve.error ? errorText(reserve.error) : undefined}
      onConfirm={() => vehicle && reserve.mutate({ bookingId, vehicleId: vehicle.id })}
      onClose={onClose}
    >
      <PreorderCard preorder={preorder} now={now} />
      <Text>
        {t('preorders.terms', {
          onlineTime: format.time(scheduledFor - ONLINE_LEAD_MS),
          offerTime: format.time(getSearchStartTime(scheduledFor)),
          kilometres: MAX_DRIVER_DISTANCE_M / 1000,
        })}
      </Text>
      <Section title={t('home.vehicle')}>
        <VehicleOptions vehicles={vehicles} selectedId={vehicle?.id} onSelect={setSelectedId} />
      </Section>
    </ConfirmSheet>
  );
}

export function ReleaseSheet({ preorder, now, onClose }: Props): ReactElement {
  const { t } = useTranslation('driver');
  const isSettling = useIsSettling();
  const release = useReservationCommand('releaseRide', t('preorders.releaseDone'), onClose);

  return (
    <ConfirmSheet
      danger
      visible
      title={t('preorders.releaseTitle')}
      message={t('preorders.releaseHelp')}
      confirmLabel={t('preorders.release')}
      cancelLabel={t('cancel.keep')}
      busy={release.isPending}
      disabled={isSettling}
      error={release.error ? errorText(release.error) : undefined}
      onConfirm={() => release.mutate({ bookingId: preorder.bookingId })}
      onClose={onClose}
    >
      <PreorderCard preorder={preorder} now={now} />
    </ConfirmSheet>
  );
}
