import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { isOnWater } from '@domain/booking/fleet';
import type { NearbyQuay, PricedOption } from '@domain/ride/quote';
import { isSameWaypoint, listWaypoints, type Itinerary } from '@domain/ride/stops';
import { FieldError, ScrollArea, Text } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useFormat } from '@/i18n/format';
import { getCrewRole } from '../../crew';
import { usePartyFacts } from '../../hooks/usePartyFacts';
import { useStopLabel } from '../../hooks/useStopLabel';
import type { Draft } from '../../planning/draft';
import { useStyles } from './styles';
import type { ServiceChoice } from './useServiceChoice';

/** Longer notes scroll, so that the rows keep their room. */
const MAX_SCREEN_SHARE = 0.18;

interface Props {
  draft: Draft;
  itinerary: Itinerary;
  choice: ServiceChoice;
  option: PricedOption;
  errorMessage: string | undefined;
  /** What Confirm waits for, in words. */
  waitsFor: string | undefined;
}

/** What Confirm will send beyond its own label, and what the app has changed. None on the plain path. */
export function ConfirmNotes({
  draft,
  itinerary,
  choice,
  option,
  errorMessage,
  waitsFor,
}: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation(['ride', 'common']);
  const format = useFormat();
  const getStopLabel = useStopLabel();
  const maxHeight = useSafeAreaFrame().height * MAX_SCREEN_SHARE;
  const quays = isOnWater(option.serviceCode) ? choice.quays : null;
  const { pickup, stops, dropoff } = itinerary;

  function describeQuay(end: 'fromQuay' | 'toQuay', { quay, distanceM }: NearbyQuay): string {
    return t(`confirm.${end}`, { quay: quay.label, distance: format.distance(distanceM) });
  }

  function describeWay(): string | null {
    if (!draft.tour)
      return stops.length > 0 ? t('via', { places: stops.map(getStopLabel).join(', ') }) : null;
    return isSameWaypoint(pickup, dropoff)
      ? t('confirm.roundTrip')
      : t('confirm.oneWay', { place: dropoff.label });
  }

  const warning = [
    waitsFor,
    draft.adjustment && t(`confirm.${draft.adjustment}`),
    choice.replacedServiceCode &&
      t('confirm.serviceReplaced', {
        previous: t(`common:service.${choice.replacedServiceCode}`),
        current: t(`common:service.${option.serviceCode}`),
      }),
    quays?.pickup && describeQuay('fromQuay', quays.pickup),
    quays?.dropoff && describeQuay('toQuay', quays.dropoff),
    draft.scheduledFor !== null && !errorMessage && t(`${getCrewRole(option)}.notPromised`),
  ]
    .filter(Boolean)
    .join('\n');
  const facts = [
    describeWay(),
    ...usePartyFacts(draft),
    draft.note && t('confirm.withNote'),
    listWaypoints(itinerary).some(({ placedByHand }) => placedByHand) && t('placedByHand'),
  ]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(warning || undefined);

  if (!errorMessage && !warning && !facts) return null;
  return (
    <ScrollArea style={[styles.notes, { maxHeight }]}>
      {!!errorMessage && <FieldError message={errorMessage} />}
      {!!warning && (
        <Text role="status" tone="warning">
          {warning}
        </Text>
      )}
      {!!facts && <Text tone="muted">{facts}</Text>}
    </ScrollArea>
  );
}
