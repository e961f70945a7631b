import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCard } from '@domain/account/card';
import { isLiveRide } from '@domain/booking/booking';
import type { ErrorCode } from '@domain/errors';
import type { Itinerary } from '@domain/ride/stops';
import { SECOND } from '@domain/shared/time';
import { Button, Fill, Row, TextScaleCap } from '@/components';
import { errorText, refusalText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useBookings, useConfirmBooking, type BookingRequest } from '@/modules/booking';
import { CardRow, type CardChoice } from '@/modules/payment';
import { useOnline } from '@/services/connectionStore';
import { useServices } from '@/services/services';
import { useNow } from '@/services/useNow';
import { HEADER_TEXT_SCALE, useStacked } from '@/theme';
import { findConfirmBlocker } from '../../planning/confirmBlocker';
import type { Draft } from '../../planning/draft';
import { AnotherVehicleSheet } from './AnotherVehicleSheet';
import { ConfirmNotes } from './ConfirmNotes';
import { useStyles } from './styles';
import type { ServiceChoice } from './useServiceChoice';

/** After these refusals the rows no longer tell the truth. */
const STALE_QUOTE_CODES: ErrorCode[] = [
  'price_changed',
  'service_inactive',
  'too_many_passengers',
  'needs_unmet',
];

interface Props {
  draft: Draft;
  itinerary: Itinerary;
  choice: ServiceChoice;
  payment: CardChoice;
  hasPaymentDue: boolean;
  onBooked: (bookingId: string) => void;
}

/** Sums up what it will book, and says why when it cannot. */
export function ConfirmBar({
  draft,
  itinerary,
  choice,
  payment,
  hasPaymentDue,
  onBooked,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['ride', 'common']);
  const format = useFormat();
  const isStacked = useStacked();
  const now = useNow(10 * SECOND);
  const { scheduledFor, passengers, needs, note } = draft;
  const { card } = payment;
  const option = choice.status === 'priced' ? choice.option : undefined;

  const booking = useConfirmBooking('confirmRide', {
    onBooked,
    onError: ({ code }) => STALE_QUOTE_CODES.includes(code) && choice.refetch(),
  });
  const conditions = {
    isOnline: useOnline(),
    quoteStatus: choice.status,
    hasCardVendor: Boolean(useServices().cardSheet),
    hasCard: card !== undefined,
    hasPaymentDue,
    hasLiveRide: useBookings(({ byId }) => Object.values(byId).some(isLiveRide)),
    scheduledFor,
    now,
  };
  const blocker = booking.isBusy ? null : findConfirmBlocker(conditions);
  const request: BookingRequest<'confirmRide'> | undefined = option &&
    card && {
      ...itinerary,
      serviceCode: option.serviceCode,
      seenPriceOre: option.fare.totalOre,
      paymentMethodId: card.id,
      scheduledFor,
      passengers,
      needs,
      note,
    };

  // A refusal stays in view until the rider chooses another service, time or card.
  const isSameChoice = (['serviceCode', 'scheduledFor', 'paymentMethodId'] as const).every(
    field => request?.[field] === booking.lastRequest?.[field],
  );
  const refusal =
    isSameChoice || STALE_QUOTE_CODES.some(code => code === booking.error?.code)
      ? booking.error
      : null;
  const isDuplicate = refusal?.code === 'duplicate_ride';
  const waitsFor = blocker && 'waitsFor' in blocker ? t(`confirm.${blocker.waitsFor}`) : undefined;

  function getErrorMessage(): string | undefined {
    if (blocker && 'errorCode' in blocker) return refusalText(blocker.errorCode);
    return refusal && !isDuplicate ? errorText(refusal) : undefined;
  }

  const summary =
    option &&
    [
      t(`common:service.${option.serviceCode}`),
      scheduledFor === null ? t('picker.now') : format.dayTime(scheduledFor, now),
      ...(isStacked && card ? [formatCard(card)] : []),
    ].join(' · ');

  return (
    <TextScaleCap max={HEADER_TEXT_SCALE}>
      {option && (
        <ConfirmNotes
          draft={draft}
          itinerary={itinerary}
          choice={choice}
          option={option}
          errorMessage={getErrorMessage()}
          waitsFor={waitsFor}
        />
      )}
      {/* With no room for two buttons, Add card stands in for Confirm until there is a card. */}
      {!card && isStacked ? (
        <CardRow {...payment} />
      ) : (
        <Row style={styles.confirmRow}>
          {!isStacked && <CardRow compact {...payment} />}
          <Fill>
            <Button
              label={
                t('common:confirm') + (option ? ` · ${format.money(option.fare.totalOre)}` : '')
              }
              detail={summary ?? waitsFor}
              disabled={blocker !== null}
              busy={booking.isBusy}
              onPress={() => request && booking.confirm(request)}
            />
          </Fill>
        </Row>
      )}
      {isDuplicate && request && (
        <AnotherVehicleSheet
          priceOre={request.seenPriceOre}
          onConfirm={() => booking.confirm({ ...request, anotherVehicle: true })}
          onClose={booking.reset}
        />
      )}
    </TextScaleCap>
  );
}
