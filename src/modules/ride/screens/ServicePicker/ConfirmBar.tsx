import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stop } from '@domain/shared/places';
import type { PricedOption } from '@domain/ride/quote';
import { scheduleProblem } from '@domain/ride/schedule';
import { SECOND } from '@domain/shared/time';
import type { PaymentMethod } from '@domain/account/user';
import { Button, FieldError, TextScaleCap } from '@/components';
import { useFormat } from '@/i18n/format';
import { refusalText } from '@/i18n/errors';
import { useServices } from '@/services/services';
import { useNow } from '@/services/useNow';
import { useOnline } from '@/services/connectionStore';
import { HEADER_TEXT_SCALE, useStacked } from '@/theme';
import { useConfirmRide } from '../../hooks/useConfirmRide';
import { useDraft } from '../../stores/draft';

interface Props {
  trip: { pickup: Stop; dropoff: Stop };
  /** Undefined while there is no price to stand by. */
  option: PricedOption | undefined;
  card: PaymentMethod | undefined;
  onBooked: (bookingId: string) => void;
  onStaleQuote: () => void;
  /** Shown just above the button. */
  children: ReactNode;
}

export function ConfirmBar({
  trip,
  option,
  card,
  onBooked,
  onStaleQuote,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { cardSheet } = useServices();
  const separator = useStacked() ? '\n' : ' · ';
  const online = useOnline();
  const now = useNow(10 * SECOND);
  const { scheduledFor, note } = useDraft();
  const wrongTime = scheduledFor === null ? null : scheduleProblem(scheduledFor, now);
  const obstacle = cardSheet ? wrongTime : 'payments_not_set_up';

  const order =
    option && card
      ? {
          ...trip,
          serviceCode: option.serviceCode,
          seenPriceOre: option.fare.totalOre,
          paymentMethodId: card.id,
          scheduledFor,
          note,
        }
      : null;
  const { confirm, busy, refusal } = useConfirmRide(order, {
    onBooked,
    onRefused: ({ code }) =>
      (code === 'price_changed' || code === 'service_inactive') && onStaleQuote(),
  });
  const problem = obstacle ?? refusal?.code;

  return (
    <>
      {problem && (
        <TextScaleCap max={HEADER_TEXT_SCALE}>
          <FieldError message={refusalText(problem)} />
        </TextScaleCap>
      )}
      {children}
      <Button
        label={t('confirm') + (option ? separator + format.money(option.fare.totalOre) : '')}
        disabled={!order || !online || obstacle !== null}
        busy={busy}
        onPress={confirm}
      />
    </>
  );
}
