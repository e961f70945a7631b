import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer } from '@domain/ride/offer';
import { formatStopLabel } from '@domain/shared/places';
import { Badge, Banner, Screen, Text, TextScaleCap } from '@/components';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { useFormat } from '@/i18n/format';
import { useMapRoom } from '@/map/useMapRoom';
import { HEADER_TEXT_SCALE, PINNED_TEXT_SCALE } from '@/theme';
import { Itinerary } from '../components/Itinerary/Itinerary';
import { OfferAnswer } from '../components/OfferAnswer/OfferAnswer';
import { OfferMap } from '../components/OfferMap/OfferMap';
import { TravelFacts } from '../components/TravelFacts/TravelFacts';
import { styles } from './styles';

/** The characters of both ends that fit a small screen at `PINNED_TEXT_SCALE`. */
const MAX_ENDS_LENGTH = 40;

/** An offer leaves no time to scroll, so its text stops growing while both ends are still in view. */
function getMaxTextScale({ pickup, dropoff }: Offer): number {
  const length = pickup.label.length + formatStopLabel(dropoff, pickup).length;
  const isLong = length > MAX_ENDS_LENGTH || pickup.placedByHand || dropoff.placedByHand;
  return isLong ? HEADER_TEXT_SCALE : PINNED_TEXT_SCALE;
}

/** On a short screen or with large text, the stops and the map move below the two ends. */
export function OfferScreen({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();
  const { tight } = useMapRoom();
  const { pickup, stops, scheduledFor, note } = offer;
  const fare = format.money(offer.fareOre);
  useAnnouncement(`${t('offer.title')}: ${pickup.label}, ${fare}`);

  return (
    <Screen
      title={t('offer.title')}
      action={
        <Text variant={tight ? 'heading' : 'title'} tone="primary" style={styles.offerFare}>
          {fare}
        </Text>
      }
      footer={<OfferAnswer offer={offer} />}
    >
      <TextScaleCap max={getMaxTextScale(offer)}>
        {!tight && <OfferMap offer={offer} />}
        <Itinerary
          trip={tight ? { ...offer, stops: [] } : offer}
          pickupDetail={t('offer.away', { time: format.duration(offer.toPickupS) })}
          destinationDetail={t('offer.trip', { distance: format.distance(offer.distanceM) })}
        />
        {tight && stops.length > 0 && (
          <Text>
            {t('offer.via', {
              stops: stops.map(stop => formatStopLabel(stop, pickup)).join(' – '),
            })}
          </Text>
        )}
        <TravelFacts party={offer}>
          {scheduledFor !== null && (
            <Badge
              status="warning"
              icon="time-outline"
              label={t('job.bookedFor', { time: format.time(scheduledFor) })}
            />
          )}
          <Badge status="success" label={t(`common:service.${offer.serviceCode}`)} />
        </TravelFacts>
        {note !== '' && <Banner icon="chatbubble-outline" title={t('job.note')} message={note} />}
        {tight && <OfferMap offer={offer} />}
      </TextScaleCap>
    </Screen>
  );
}
