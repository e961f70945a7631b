import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '../../../../../domain/booking';
import { Banner, Card, Column, Text, TextScaleCap } from '../../../../components';
import { useAnnouncement } from '../../../../helpers/useAnnouncement';
import { usePickupCodes } from '../../stores';
import { CancelRental } from './CancelRental';
import { DelayNotice } from './DelayNotice';
import { ExtendRental } from './ExtendRental';
import { Headline, OpenSections, VehicleRow } from './sections';

export function ConfirmedRental({ rental }: { rental: Rental }): ReactElement {
  const { t } = useTranslation('rental');
  const code = usePickupCodes(({ byBooking }) => byBooking[rental.id]);
  const waiting = rental.delay === 'waiting';
  useAnnouncement(t('booked.confirmed'));
  return (
    <>
      {waiting && <DelayNotice rental={rental} />}
      <Headline rental={rental} title={t('booked.confirmed')} icon="checkmark" status="success" />
      <Card variant="tinted">
        <Column gap="xs">
          <Text variant="strong" align="center">
            {t('booked.code')}
          </Text>
          {!!code && (
            <TextScaleCap>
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
      <ExtendRental rental={rental} variant="outlined" />
      {!waiting && <CancelRental rental={rental} />}
    </>
  );
}
