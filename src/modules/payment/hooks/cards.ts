import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { CommandError } from '@domain/errors';
import type { PaymentMethod } from '@domain/account/user';
import { useServices } from '@/services/services';
import { call } from '@/services/commands';
import { rememberCard, useCards } from '../store';

export interface CardChoice {
  /** Undefined while the rider has no card. */
  card: PaymentMethod | undefined;
  onChoose: (card: PaymentMethod) => void;
}

export function cardName({ brand, last4 }: PaymentMethod): string {
  return `${brand.charAt(0).toUpperCase()}${brand.slice(1)} ••\u00A0${last4}`;
}

/** The card for one booking: the default, until the rider chooses another. */
export function useCardChoice(): CardChoice {
  const cards = useCards(state => state.cards);
  const [chosen, onChoose] = useState<PaymentMethod>();
  const card =
    cards?.find(({ id }) => id === chosen?.id) ?? cards?.find(({ isDefault }) => isDefault);
  return { card, onChoose };
}

/** Opens the vendor's sheet and saves the card. Backing out of the sheet adds nothing. */
export function useAddCard(
  onAdded: (card: PaymentMethod) => void,
): UseMutationResult<void, Error, void> {
  const { firebase, cardSheet } = useServices();
  return useMutation({
    async mutationFn() {
      if (!cardSheet) throw new CommandError('payments_not_set_up');
      const token = await cardSheet.present();
      if (token === null) return;
      const card = await call(firebase, 'addCard', { token });
      rememberCard(card);
      onAdded(card);
    },
  });
}
