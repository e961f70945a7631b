import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CANCEL_FEE_ORE } from '../../../../../domain/cancellation';
import type { Fare } from '../../../../../domain/fare';
import {
  Card,
  Column,
  Fill,
  Icon,
  LabelValue,
  Row,
  Section,
  Text,
  type IconName,
} from '../../../../components';
import { useFormat } from '../../../../helpers/format';
import type { RentalTariff } from '../../../../services/rentals';
import { useStacked } from '../../../../theme';
import { FareBreakdown } from '../../../booking/components/FareBreakdown/FareBreakdown';
import { useRentalWords } from '../../hooks/useRentalWords';
import { styles } from './styles';

interface Props {
  tariff: RentalTariff;
  fare: Fare;
  /** The card to pay with. */
  children: ReactNode;
}

export function PriceSection({ tariff, fare, children }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const words = useRentalWords();
  return (
    <Section divided title={t('booking.price')}>
      <FareBreakdown lines={fare.lines} />
      <LabelValue label={t('booking.deposit')} value={format.money(tariff.depositOre)} />
      {children}
      <Card variant="tinted">
        <Column>
          <Term
            icon="checkmark-circle-outline"
            text={t('terms.cancel', { fee: format.money(CANCEL_FEE_ORE) })}
          />
          <Term icon="lock-closed-outline" text={t('terms.deposit')} />
          <Term icon="time-outline" text={words.lateTerms(tariff)} />
        </Column>
      </Card>
    </Section>
  );
}

function Term({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row style={styles.term}>
      {!useStacked() && <Icon name={icon} tone="primary" />}
      <Fill>
        <Text>{text}</Text>
      </Fill>
    </Row>
  );
}
