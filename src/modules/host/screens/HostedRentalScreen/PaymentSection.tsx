import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasEnded, type Rental } from '@domain/booking/booking';
import { calculateDepositOre } from '@domain/rental/deposit';
import { Banner, LabelValue, Section, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { FareBreakdown } from '@/modules/booking';

export function PaymentSection({ rental }: { rental: Rental }): ReactElement {
  const { t } = useTranslation('host');
  const format = useFormat();
  const { fareLines, depositKept, paymentStatus } = rental;
  const isCharged =
    paymentStatus === 'paid' || paymentStatus === 'settling' || paymentStatus === 'due';

  return (
    <Section divided title={t('details.payment')}>
      {fareLines.length > 0 ? (
        <FareBreakdown lines={fareLines} />
      ) : (
        <Text>{t('details.nothingCharged')}</Text>
      )}
      {depositKept && <LabelValue label={t('takeBack.reason')} value={depositKept.reason} />}
      {!hasEnded(rental) && (
        <LabelValue
          label={t('details.deposit')}
          value={format.money(calculateDepositOre(rental))}
        />
      )}
      {isCharged && fareLines.length > 0 && (
        <Banner
          status={paymentStatus === 'paid' ? 'success' : 'warning'}
          title={t(`details.${paymentStatus}`)}
        />
      )}
    </Section>
  );
}
