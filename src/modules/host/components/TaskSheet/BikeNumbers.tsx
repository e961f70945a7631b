import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { formatVehicleNumbers } from '@domain/rental/names';
import { Card, Text } from '@/components';

export function BikeNumbers({ rental }: { rental: Rental }): ReactElement | null {
  const { t } = useTranslation('host');
  if (rental.serviceCode !== 'bike_rental') return null;
  return (
    <Card variant="tinted">
      <Text>{t('bikeNumbers', { count: rental.quantity })}</Text>
      <Text variant="heading" tone="primary">
        {formatVehicleNumbers(rental)}
      </Text>
    </Card>
  );
}
