import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { PricedOption, RideOption } from '@domain/ride/quote';
import { HOUR, SECOND } from '@domain/shared/time';
import { Icon, OptionCard, Row, Text, VehicleDrawing } from '@/components';
import { refusalText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useTextScale } from '@/theme';
import type { Quays } from '../../planning/serviceRows';
import { updateDraft } from '../../stores/draft';

/** Beyond this, a time of day does not tell the day of arrival. */
const LONG_TRIP_MS = 12 * HOUR;
/** The drawing gets the width that two unbroken lines of text leave, or else gives way. */
const DRAWING_WIDTH = { min: 44, max: 68 };
const TEXT_WIDTH = 236;
const PADDING_WIDTH = 70;

interface Props {
  option: RideOption;
  isSelected: boolean;
  scheduledFor: number | null;
  now: number;
}

/** A greyed water row with a quay nearby offers that quay, and a tap on it accepts. */
export function ServiceRow({ option, isSelected, scheduledFor, now }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const format = useFormat();
  const drawingWidth = Math.min(
    useSafeAreaFrame().width - PADDING_WIDTH - TEXT_WIDTH * useTextScale(),
    DRAWING_WIDTH.max,
  );

  function describeTimes({ etaS, durationS }: PricedOption): string {
    const tripTime = t('picker.tripTime', { time: format.duration(durationS) });
    if (scheduledFor === null && etaS === null) return `${t('picker.noneNear')} · ${tripTime}`;
    const arrivesAt = (scheduledFor ?? now) + ((etaS ?? 0) + durationS) * SECOND;
    const time =
      durationS * SECOND > LONG_TRIP_MS ? format.dayTime(arrivesAt, now) : format.time(arrivesAt);
    const start = etaS === null ? tripTime : t('picker.eta', { time: format.duration(etaS) });
    return `${start} · ${t('picker.arrival', { time })}`;
  }

  function describeOffer({ pickup, dropoff }: Quays): string {
    if (pickup) return t('picker.offerFromQuay', { quay: pickup.quay.label });
    return t('picker.offerToQuay', { quay: dropoff?.quay.label ?? '' });
  }

  const { serviceCode, capacity } = option;
  const title = t(`common:service.${serviceCode}`);
  const price = option.available ? format.money(option.fare.totalOre) : undefined;
  const detail = option.available ? describeTimes(option) : refusalText(option.reason);
  const offer = !option.available && option.instead ? describeOffer(option.instead) : undefined;

  return (
    <OptionCard
      compact
      title={title}
      value={price}
      detail={detail}
      remedy={offer}
      label={[title, price, detail, offer, t('picker.seats', { count: capacity })]
        .filter(Boolean)
        .join(', ')}
      leading={
        drawingWidth >= DRAWING_WIDTH.min && (
          <VehicleDrawing service={serviceCode} width={drawingWidth} />
        )
      }
      besideTitle={
        <Row gap="xs">
          <Icon name="person-outline" size="small" tone="muted" />
          <Text tone="muted">{capacity}</Text>
        </Row>
      }
      selected={isSelected}
      disabled={!option.available}
      onPress={() => updateDraft(offer ? { serviceCode, usesQuays: true } : { serviceCode })}
    />
  );
}
