import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fare } from '@domain/booking/fare';
import { calculateDepositOre } from '@domain/rental/deposit';
import { Card, Column, LabelValue, Section } from '@/components';
import { useFormat } from '@/i18n/format';
import type { RentalTariff } from '../../queries';
import { FareBreakdown } from '@/modules/booking';
import { useRentalWords } from '../../hooks/useRentalWords';
import { Term } from './Term';

interface Props {
  tariff: RentalTariff;
  quantity: number;
  fare: Fare;
  /** The card to pay with. */
  children: ReactNode;
}

export function PriceSection({ tariff, quantity, fare, children }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const words = useRentalWords();
  return (
    <Section divided title={t('booking.price')}>
      <FareBreakdown lines={fare.lines} />
      <LabelValue
        label={t('booking.deposit')}
        value={format.money(calculateDepositOre({ tariff, quantity }))}
      />
      {children}
      <Card variant="tinted">
        <Column>
          <Term icon="lock-closed-outline" text={t('terms.deposit')} />
          <Term icon="time-outline" text={words.lateTerms(tariff, quantity)} />
        </Column>
      </Card>
    </Section>
  );
}
