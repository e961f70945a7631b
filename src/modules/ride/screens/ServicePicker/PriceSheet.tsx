import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CANCEL_FEE_ORE } from '@domain/booking/cancellation';
import type { PricedOption } from '@domain/ride/quote';
import type { Itinerary } from '@domain/ride/stops';
import { Sheet, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { FareBreakdown } from '@/modules/booking';
import { RideItinerary } from '../../components/RideItinerary/RideItinerary';

interface Props {
  itinerary: Itinerary;
  option: PricedOption;
  onClose: () => void;
}

/** The fare's lines and terms. Mount it to open it. */
export function PriceSheet({ itinerary, option, onClose }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  return (
    <Sheet visible title={t('price.title')} onClose={onClose}>
      <RideItinerary ride={itinerary} />
      <FareBreakdown lines={option.fare.lines} />
      {option.estimated && <Text tone="muted">{t('price.estimate')}</Text>}
      <Text tone="muted">{t('price.terms')}</Text>
      <Text tone="muted">{t('price.cancelling', { fee: format.money(CANCEL_FEE_ORE) })}</Text>
    </Sheet>
  );
}
