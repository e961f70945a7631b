import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PricedOption, RideOption } from '@domain/ride/quote';
import { Icon, OptionCard, Row, Text, VehicleDrawing } from '@/components';
import { useFormat } from '@/i18n/format';
import { refusalText } from '@/i18n/errors';

interface Props {
  option: RideOption;
  selected: boolean;
  /** A driver's ETA says nothing about a ride that is booked ahead. */
  scheduled: boolean;
  onPress: () => void;
}

export function ServiceRow({ option, selected, scheduled, onPress }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const format = useFormat();

  function timesOf({ etaS, durationS }: PricedOption): string {
    const trip = t('picker.tripTime', { time: format.duration(durationS) });
    if (scheduled) return trip;
    return `${etaS === null ? t('picker.noneNear') : t('picker.eta', { time: format.duration(etaS) })} · ${trip}`;
  }

  const title = t(`common:service.${option.serviceCode}`);
  const price = option.available ? format.money(option.fare.totalOre) : undefined;
  const detail = option.available ? timesOf(option) : refusalText(option.reason);

  return (
    <OptionCard
      title={title}
      value={price}
      detail={detail}
      label={[title, price, detail, t('picker.seats', { count: option.capacity })]
        .filter(Boolean)
        .join(', ')}
      leading={<VehicleDrawing service={option.serviceCode} width={68} />}
      besideTitle={
        <Row gap="xs">
          <Icon name="person-outline" size="small" tone="muted" />
          <Text tone="muted">{option.capacity}</Text>
        </Row>
      }
      selected={selected}
      disabled={!option.available}
      onPress={onPress}
    />
  );
}
