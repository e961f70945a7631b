import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { HOST_CANCEL_REASONS } from '@domain/rental/booking';
import { calculateReleasedDepositOre } from '@domain/rental/deposit';
import { getReturnTime } from '@domain/rental/terms';
import { Banner, Button, Column, LabelValue, Section, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { RatingRow, ReceiptRow } from '@/modules/trips';
import { BookingCard } from '@/modules/payment';
import { FareBreakdown } from '@/modules/booking';
import { VehicleRow } from '../../components/VehicleRow/VehicleRow';
import { Headline } from './sections';

const REASONS = [
  ...HOST_CANCEL_REASONS,
  'no_show',
  'not_collected',
  'card_failed',
  'operator',
] as const;

interface Props {
  rental: Rental;
  onRate: () => void;
  onRentAgain: () => void;
}

export function EndedRental({ rental, onRate, onRentAgain }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const { depositKept, fareLines, driver, handOver } = rental;
  const returnTime = getReturnTime(rental);
  const returned = rental.state === 'completed';
  const title = t(returned ? 'ended.returned' : 'ended.cancelled');
  const reason = REASONS.find(each => each === rental.cancelReason);
  const releasedOre = calculateReleasedDepositOre(rental);

  return (
    <>
      <Headline
        rental={rental}
        title={title}
        icon={returned ? 'flag-outline' : 'close'}
        status={returned ? 'success' : 'danger'}
      />
      {reason && <Banner title={t(`ended.reason.${reason}`)} />}
      <RatingRow booking={rental} onRate={onRate} />
      <Section divided title={t('booked.payment')}>
        {fareLines.length > 0 ? (
          <FareBreakdown lines={fareLines} />
        ) : (
          <Text>{t('ended.nothingCharged')}</Text>
        )}
        {releasedOre > 0 && (
          <LabelValue
            label={t(
              rental.paymentStatus === 'settling'
                ? 'ended.depositReleasing'
                : 'ended.depositReleased',
            )}
            value={format.money(releasedOre)}
          />
        )}
        <BookingCard booking={rental} />
        {depositKept && (
          <Banner
            status="warning"
            title={t('ended.depositKept', { amount: format.money(depositKept.amountOre) })}
            message={depositKept.reason}
          />
        )}
        <ReceiptRow booking={rental} />
      </Section>
      <Section divided title={t('ended.details')}>
        <VehicleRow rental={rental} />
        <Column gap="sm">
          <LabelValue label={t('station.label')} value={rental.pickup.label} />
          <LabelValue label={t('host.title')} value={driver.name} />
          {handOver && (
            <LabelValue label={t('ended.pickedUpAt')} value={format.dateTime(handOver.at)} />
          )}
          {returnTime !== null && (
            <LabelValue label={t('ended.returnedAt')} value={format.dateTime(returnTime)} />
          )}
        </Column>
      </Section>
      <Button label={t('ended.again')} icon="repeat" onPress={onRentAgain} />
    </>
  );
}
