import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { PaymentMethod } from '@domain/account/user';
import { CommandError, errorCodeOf } from '@domain/errors';
import { call } from '@/services/commands';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';
import { rememberCard, useCards } from '../store';

export interface CardChoice {
  /** Undefined while the rider has no card. */
  card: PaymentMethod | undefined;
  onChoose: (card: PaymentMethod) => void;
}

/** The card for one booking: the default, or the card that the rider has chosen since it was set. */
export function useCardChoice(): CardChoice {
  const cards = useCards(state => state.cards);
  const defaultCard = cards?.find(({ isDefault }) => isDefault);
  const [choice, setChoice] = useState<{ cardId: string; defaultId: string | undefined }>();
  if (choice && choice.defaultId !== defaultCard?.id) setChoice(undefined);
  return {
    card: cards?.find(({ id }) => id === choice?.cardId) ?? defaultCard,
    onChoose: card => setChoice({ cardId: card.id, defaultId: defaultCard?.id }),
  };
}

function isOutcomeUnknown(error: Error | null): boolean {
  const code = errorCodeOf(error);
  return code === 'unreachable' || code === 'payment_timeout';
}

/**
 * Opens the vendor's sheet and saves the card. Backing out of the sheet adds nothing. After a call
 * with an unknown outcome, the next try sends the same token, unless the card has been listed since.
 */
export function useAddCard(
  onAdded: (card: PaymentMethod) => void,
): Pick<UseMutationResult<void, Error, void>, 'mutate' | 'isPending' | 'error'> {
  const { firebase, cardSheet } = useServices();
  const cardCount = useCards(({ cards }) => cards?.length ?? 0);
  const [unanswered, setUnanswered] = useState<{ token: string; cardCount: number } | null>(null);
  if (unanswered && unanswered.cardCount !== cardCount) setUnanswered(null);

  const { mutate, isPending, error } = useAction({
    async mutationFn() {
      if (!cardSheet) throw new CommandError('payments_not_set_up');
      const token = unanswered?.token ?? (await cardSheet.present());
      if (token === null) return;
      setUnanswered({ token, cardCount });
      const card = await call(firebase, 'addCard', { token });
      rememberCard(card);
      onAdded(card);
    },
    onSettled(_result, failure) {
      if (!isOutcomeUnknown(failure)) setUnanswered(null);
    },
  });
  return { mutate, isPending, error: isOutcomeUnknown(error) && !unanswered ? null : error };
}
