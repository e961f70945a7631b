import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { listingName } from '@domain/rental/names';
import { Banner, Button, Card, Column, ListGroup, ListRow, Text, TextScaleCap } from '@/components';
import { VehicleRow } from '../../components/VehicleRow/VehicleRow';
import { usePickupCodes } from '../../stores';
import { CancelRental } from './CancelRental';
import { ReplacementOffer } from './ReplacementOffer';
import { Headline, OpenSections } from './sections';

/** Any larger, and the digits would not fit one line of a small phone. */
const CODE_TEXT_SCALE = 2.8;

interface Props {
  rental: Rental;
  onChange: () => void;
  /** Opens the Rentals tab at this rental's station and time. */
  onSearch: () => void;
}

export function ConfirmedRental({ rental, onChange, onSearch }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const [isCancelling, setIsCancelling] = useState(false);
  const { isWithdrawn, declaration, serviceCode } = rental;
  const needsReplacement = isWithdrawn || rental.delay === 'waiting';
  // Fewer bikes, or another time, may still fit a pool that has shrunk.
  const canChange = !isWithdrawn || serviceCode === 'bike_rental';
  const cause = isWithdrawn ? 'withdrawn' : 'delay';
  const cancelButton = (
    <Button label={t('cancel.action')} variant="danger" onPress={() => setIsCancelling(true)} />
  );

  return (
    <>
      {needsReplacement ? (
        <>
          <Headline
            rental={rental}
            title={t(`${cause}.title`, { name: listingName(rental.vehicle) })}
            icon={isWithdrawn ? 'warning-outline' : 'hourglass-outline'}
            status="warning"
          />
          <Text align="center">{t(`${cause}.message`)}</Text>
          <ReplacementOffer rental={rental} onSearch={onSearch} />
          {cancelButton}
        </>
      ) : (
        <Headline rental={rental} title={t('booked.confirmed')} icon="checkmark" status="success" />
      )}
      {!isWithdrawn && <PickupCode bookingId={rental.id} />}
      {declaration && <Banner icon="id-card-outline" title={t(`licence.bring.${declaration}`)} />}
      <VehicleRow rental={rental} hidesNumbers />
      {canChange && (
        <ListGroup>
          <ListRow
            icon="create-outline"
            title={t('change.title')}
            detail={t(serviceCode === 'bike_rental' ? 'change.bikeHint' : 'change.hint')}
            onPress={onChange}
          />
          <ListRow
            icon="add"
            title={t('booked.addAnother')}
            detail={t('booked.addAnotherHint')}
            onPress={onSearch}
          />
        </ListGroup>
      )}
      <OpenSections rental={rental} />
      {!needsReplacement && cancelButton}
      {isCancelling && <CancelRental rental={rental} onClose={() => setIsCancelling(false)} />}
    </>
  );
}

function PickupCode({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation('rental');
  const code = usePickupCodes(({ byBooking }) => byBooking[bookingId]);
  return (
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
  );
}
