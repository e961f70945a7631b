import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { Banner, Button, Card, Column, Text, TextScaleCap } from '@/components';
import { usePickupCodes } from '../../stores';
import { CancelRental } from './CancelRental';
import { DelayNotice } from './DelayNotice';
import { Headline, OpenSections, VehicleRow } from './sections';

/** Any larger, and the digits would not fit one line of a small phone. */
const CODE_TEXT_SCALE = 2.8;

interface Props {
  rental: Rental;
  onExtend: () => void;
}

export function ConfirmedRental({ rental, onExtend }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const code = usePickupCodes(({ byBooking }) => byBooking[rental.id]);
  const waiting = rental.delay === 'waiting';

  return (
    <>
      {waiting ? (
        <DelayNotice rental={rental} />
      ) : (
        <Headline rental={rental} title={t('booked.confirmed')} icon="checkmark" status="success" />
      )}
      <Card variant="tinted">
        <Column gap="xs">
          <Text variant="strong" align="center">
            {t('booked.code')}
          </Text>
          {!!code && (
            <TextScaleCap max={CODE_TEXT_SCALE}>
              <Text
                testID="pickup-code"
                variant="display"
                tone="primary"
                align="center"
                spaced
                tabular
              >
                {code}
              </Text>
            </TextScaleCap>
          )}
          <Text tone="muted" align="center">
            {t(code ? 'booked.codeHint' : 'booked.codeMissing')}
          </Text>
        </Column>
      </Card>
      {rental.declaration && (
        <Banner icon="id-card-outline" title={t(`licence.bring.${rental.declaration}`)} />
      )}
      <VehicleRow rental={rental} />
      <OpenSections rental={rental} />
      <Button
        label={t('extend.action')}
        icon="add-circle-outline"
        variant="outlined"
        onPress={onExtend}
      />
      {!waiting && <CancelRental rental={rental} />}
    </>
  );
}
