import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_BIKES } from '@domain/rental/limits';
import { MAX_HOURS, MIN_HOURS } from '@domain/rental/period';
import { Column, Stepper, Text } from '@/components';

interface Props {
  value: number;
  onChange: (value: number) => void;
}

export function HoursStepper({
  max = MAX_HOURS,
  ...stepper
}: Props & { max?: number }): ReactElement {
  const { t } = useTranslation('rental');
  const valueText = t('hours', { count: stepper.value });
  return (
    <Stepper
      {...stepper}
      label={t('when.length')}
      valueText={valueText}
      min={MIN_HOURS}
      max={max}
    />
  );
}

/** Says why it stops, at the number that is available or at the rider's limit. */
export function BikesStepper({
  availableCount,
  ...stepper
}: Props & { availableCount: number }): ReactElement {
  const { t } = useTranslation('rental');
  const max = Math.min(availableCount, MAX_BIKES);
  const valueText = t('bikes.count', { count: stepper.value });
  return (
    <Column gap="sm">
      <Stepper {...stepper} label={t('bikes.label')} valueText={valueText} min={1} max={max} />
      {stepper.value === max && (
        <Text tone="muted" align="center">
          {max === MAX_BIKES ? t('bikes.limit', { max }) : t('bikes.noMore')}
        </Text>
      )}
    </Column>
  );
}
