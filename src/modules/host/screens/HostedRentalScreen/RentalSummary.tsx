import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPeriod } from '@domain/rental/period';
import { getReturnTime } from '@domain/rental/terms';
import { Badge, Card, Column, IconButton, LabelValue, ListRow } from '@/components';
import { callNumber } from '@/components/links';
import { useFormat } from '@/i18n/format';
import { useRentalWords, VehicleRow } from '@/modules/rental';
import type { HostedRental } from '../../hooks/useHostedRentals';
import { useStatusBadge } from '../../hooks/useStatusBadge';

interface Props {
  rental: HostedRental;
  now: number;
}

export function RentalSummary({ rental, now }: Props): ReactElement {
  const { t } = useTranslation('host');
  const format = useFormat();
  const words = useRentalWords();
  const badge = useStatusBadge(rental, now);
  const { name, phone } = rental.rider;
  const returnTime = getReturnTime(rental);

  return (
    <>
      <Badge {...badge} />
      <VehicleRow rental={rental} />
      <Card flush>
        <ListRow
          icon="person-outline"
          title={name}
          trailing={
            phone && (
              <IconButton
                icon="call-outline"
                variant="tinted"
                label={t('call', { name })}
                onPress={() => callNumber(phone)}
              />
            )
          }
        />
      </Card>
      <Column gap="sm">
        <LabelValue label={t('details.time')} value={words.period(getPeriod(rental), now)} />
        <LabelValue label={t('details.station')} value={rental.pickup.label} />
        {rental.handOver && (
          <LabelValue
            label={t('details.handedOver')}
            value={format.dayTime(rental.handOver.at, now)}
          />
        )}
        {returnTime !== null && (
          <LabelValue label={t('details.returned')} value={format.dayTime(returnTime, now)} />
        )}
      </Column>
    </>
  );
}
