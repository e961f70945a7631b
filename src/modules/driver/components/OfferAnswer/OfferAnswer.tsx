import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError, type CommandError } from '@domain/errors';
import type { Offer } from '@domain/ride/offer';
import { Button, Failure, Fill, Row, showToast, TextScaleCap } from '@/components';
import { i18n } from '@/i18n';
import { call } from '@/services/commands';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';
import { HEADER_TEXT_SCALE } from '@/theme';
import { useIsSettling } from '../../hooks/useIsSettling';
import { Countdown } from '../Countdown/Countdown';

type Answer = 'acceptOffer' | 'declineOffer';

/** The countdown, Decline and Accept. They stay on two lines, so that the trip keeps its room. */
export function OfferAnswer({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation('driver');
  const { firebase } = useServices();
  const isSettling = useIsSettling();
  /** After a lost reply, the server may have taken the answer. */
  const mayBeAnswered = useRef(false);
  const answer = useAction({
    mutationFn: (name: Answer) => {
      mayBeAnswered.current = true;
      return call(firebase, name, { offerId: offer.id });
    },
    onError: ({ code }: CommandError) => {
      mayBeAnswered.current = isTransientError(code);
    },
  });
  const runningAnswer = answer.isPending || answer.isSuccess ? answer.variables : undefined;

  useEffect(
    () => () => {
      if (!mayBeAnswered.current) showToast(i18n.t('offer.gone', { ns: 'driver' }), 'warning');
    },
    [],
  );

  function renderButton(name: Answer): ReactElement {
    return (
      <Fill>
        <Button
          large
          variant={name === 'acceptOffer' ? 'filled' : 'outlined'}
          label={t(`offer.${name}`)}
          busy={runningAnswer === name}
          disabled={isSettling || (runningAnswer !== undefined && runningAnswer !== name)}
          onPress={() => answer.mutate(name)}
        />
      </Fill>
    );
  }

  return (
    <TextScaleCap max={HEADER_TEXT_SCALE}>
      <Failure error={answer.error} />
      <Countdown expiresAt={offer.expiresAt} />
      <Row>
        {renderButton('declineOffer')}
        {renderButton('acceptOffer')}
      </Row>
    </TextScaleCap>
  );
}
