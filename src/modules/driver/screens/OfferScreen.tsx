import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Offer } from '@domain/ride/offer';
import {
  Badge,
  Button,
  Card,
  Divider,
  Fill,
  Row,
  Screen,
  showToast,
  StopsTimeline,
  Text,
  TextScaleCap,
  VehicleDrawing,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useAnnouncement } from '@/components/hooks/useAnnouncement';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errors';
import { useCommand } from '@/services/useCommand';
import { useStacked } from '@/theme';
import { Countdown } from '../components/Countdown/Countdown';

export function OfferScreen({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();
  const tight = useStacked();
  const answered = useRef(false);
  const handlers = {
    onMutate: () => {
      answered.current = true;
    },
    onError: (error: unknown) => showToast(errorText(error), 'danger'),
  };
  const accept = useCommand('acceptOffer', handlers);
  const decline = useCommand('declineOffer', handlers);
  const [accepting, declining] = [accept, decline].map(
    answer => answer.isPending || answer.isSuccess,
  );

  useAnnouncement(`${t('offer.title')}: ${offer.pickup.label}, ${format.money(offer.fareOre)}`);
  useEffect(
    () => () => {
      if (!answered.current) showToast(i18n.t('offer.gone', { ns: 'driver' }), 'warning');
    },
    [],
  );

  return (
    <Screen
      title={t('offer.title')}
      footer={
        <>
          <Countdown expiresAt={offer.expiresAt} />
          <Button
            large
            icon="checkmark"
            label={t('offer.accept')}
            busy={accepting}
            disabled={declining}
            onPress={() => accept.mutate({ offerId: offer.id })}
          />
          <Button
            variant="outlined"
            label={t('offer.decline')}
            busy={declining}
            disabled={accepting}
            onPress={() => decline.mutate({ offerId: offer.id })}
          />
        </>
      }
    >
      {/* Thirty seconds leave no time to scroll through the largest text. */}
      <TextScaleCap>
        <Card>
          <Row gap="md">
            <Fill>
              <Text variant={tight ? 'heading' : 'display'} tone="primary">
                {format.money(offer.fareOre)}
              </Text>
              <Text variant="strong" tone="muted">
                {t(`common:service.${offer.serviceCode}`)}
              </Text>
            </Fill>
            {!tight && <VehicleDrawing service={offer.serviceCode} />}
          </Row>
          {offer.scheduledFor !== null && (
            <Badge
              status="warning"
              icon="time-outline"
              label={t('job.bookedFor', { time: format.time(offer.scheduledFor) })}
            />
          )}
          <Divider />
          <StopsTimeline
            pickup={offer.pickup.label}
            pickupDetail={t('offer.away', { time: format.duration(offer.toPickupS) })}
            destination={offer.dropoff.label}
            destinationDetail={t('offer.trip', { distance: format.distance(offer.distanceM) })}
          />
        </Card>
      </TextScaleCap>
    </Screen>
  );
}
