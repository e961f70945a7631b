import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOnWater } from '@domain/booking/fleet';
import type { Rental } from '@domain/booking/booking';
import { formatRentalName } from '@domain/rental/names';
import { isOverdue } from '@domain/rental/terms';
import { SECOND } from '@domain/shared/time';
import { Banner, Button, Card, Column, Fill, ProgressBar, Row, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useVehicleDescription, SafetySheet } from '@/modules/booking';
import { useNow } from '@/services/useNow';
import { VehicleRow } from '../../components/VehicleRow/VehicleRow';
import { useRentalWords } from '../../hooks/useRentalWords';
import { OpenSections } from './sections';

interface Props {
  rental: Rental;
}

export function ActiveRental({ rental }: Props): ReactElement {
  return (
    <>
      <TimeLeft rental={rental} />
      <VehicleRow rental={rental} />
      <OpenSections rental={rental} />
    </>
  );
}

function TimeLeft({ rental }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const words = useRentalWords();
  const now = useNow(SECOND);
  const { endsAt, handOver, scheduledFor } = rental;
  const overdue = isOverdue(rental, now);
  const tone = overdue ? 'danger' : 'primary';
  const label = t(overdue ? 'active.overdue' : 'active.timeLeft');
  const returnBy = t('active.returnBy', { time: format.dayTime(endsAt, now) });
  const since = handOver?.at ?? scheduledFor;
  useAnnouncement(overdue ? label : returnBy);

  return (
    <>
      <Card variant={overdue ? 'outlined' : 'tinted'}>
        <Column gap="sm">
          <View accessible role="timer">
            <Text variant="strong" tone={overdue ? 'danger' : 'default'}>
              {label}
            </Text>
            <Text variant="display" tone={tone} tabular>
              {format.duration(Math.abs(endsAt - now) / SECOND)}
            </Text>
          </View>
          <ProgressBar
            label={t('active.timeUsed')}
            value={(now - since) / (endsAt - since)}
            tone={tone}
          />
          <Text>{returnBy}</Text>
        </Column>
      </Card>
      {overdue && (
        <Banner
          status="danger"
          title={t('active.comeBack')}
          message={words.lateTerms(rental.tariff, rental.quantity)}
        />
      )}
    </>
  );
}

export function ActiveActions({
  onSafety,
  onExtend,
}: Record<'onSafety' | 'onExtend', () => void>): ReactElement {
  const { t } = useTranslation('rental');
  return (
    <Row stacks>
      <Fill>
        <Button
          label={t('active.safety')}
          icon="shield-checkmark-outline"
          variant="outlined"
          onPress={onSafety}
        />
      </Fill>
      <Fill>
        <Button label={t('extend.action')} icon="add-circle-outline" onPress={onExtend} />
      </Fill>
    </Row>
  );
}

export function RentalSafetySheet({
  rental,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const describeVehicle = useVehicleDescription();
  const { t } = useTranslation('rental');
  const format = useFormat();
  const { vehicle, pickup, endsAt } = rental;
  const details = t('active.shared', {
    vehicle: `${formatRentalName(rental)} (${describeVehicle(vehicle)})`,
    station: pickup.label,
    time: format.dateTime(endsAt),
  });
  return (
    <SafetySheet
      visible
      onClose={onClose}
      onWater={isOnWater(rental.serviceCode)}
      pickup={pickup}
      details={details}
    />
  );
}
