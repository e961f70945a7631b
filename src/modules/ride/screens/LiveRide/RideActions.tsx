import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@domain/account/profile';
import type { Ride } from '@domain/booking/booking';
import { rideCancellation } from '@domain/ride/cancellation';
import { SECOND } from '@domain/shared/time';
import { Button, ConfirmSheet, Icon, Row, Text, Touchable, type IconName } from '@/components';
import { callNumber } from '@/components/links';
import { useServices } from '@/services/services';
import { useNow } from '@/services/useNow';
import { useStacked } from '@/theme';
import { CancelRideSheet } from '../../components/CancelRideSheet/CancelRideSheet';
import { driverPosition } from '../../stores/driverPosition';
import { RideSafetySheet } from './RideSafetySheet';
import { useStyles } from './styles';

/** Call, Safety, and Cancel or Help. While searching there is only Cancel. */
export function RideActions({ ride }: { ride: Ride }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['ride', 'common', 'booking']);
  const { operator } = useServices();
  const [open, setOpen] = useState<'safety' | 'cancel' | 'help' | null>(null);
  const { driver, vehicle } = ride;
  const position = driverPosition(ride.id);
  const cancellable = rideCancellation(ride, position?.at ?? null, useNow(30 * SECOND)).allowed;
  const close = (): void => setOpen(null);

  return (
    <>
      {driver && vehicle ? (
        <>
          <Row style={styles.actions}>
            <Action
              icon="call"
              label={t('common:call')}
              onPress={() => callNumber(driver.phone ?? operator.phone)}
            />
            <Action
              icon="shield-checkmark"
              label={t('booking:safety.title')}
              onPress={() => setOpen('safety')}
            />
            {cancellable ? (
              <Action
                danger
                icon="close-circle"
                label={t('cancel.action')}
                onPress={() => setOpen('cancel')}
              />
            ) : (
              <Action icon="help-circle" label={t('help.title')} onPress={() => setOpen('help')} />
            )}
          </Row>
          {open === 'safety' && <RideSafetySheet ride={ride} onClose={close} />}
        </>
      ) : (
        <Button label={t('cancel.action')} variant="danger" onPress={() => setOpen('cancel')} />
      )}
      {open === 'cancel' && <CancelRideSheet ride={ride} onClose={close} />}
      <ConfirmSheet
        visible={open === 'help'}
        title={t('help.title')}
        message={t('help.message', { name: operator.name, phone: formatPhone(operator.phone) })}
        confirmLabel={t('common:call')}
        cancelLabel={t('common:back')}
        onConfirm={() => callNumber(operator.phone)}
        onClose={close}
      />
    </>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  danger?: boolean;
  onPress: () => void;
}

/** Like a tab, it falls back to a labelled icon when three words no longer fit across. */
function Action({ icon, label, danger, onPress }: ActionProps): ReactElement {
  const styles = useStyles();
  const stacked = useStacked();
  const tone = danger ? 'danger' : 'primary';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.action, danger && styles.dangerAction]}
    >
      <Icon name={icon} tone={tone} />
      {!stacked && (
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}
