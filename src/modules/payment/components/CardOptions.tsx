import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCard } from '@domain/account/card';
import { Button, Column, OptionCard, Text, Failure, UnloadedList } from '@/components';
import { useCards } from '../store';
import { useAddCard, type CardChoice } from '../hooks/cards';

/** The rider's cards to choose from. A card added here is chosen at once. */
export function CardOptions({ card, onChoose }: CardChoice): ReactElement {
  const { t } = useTranslation('payment');
  const cards = useCards(state => state.cards);
  const add = useAddCard(onChoose);
  if (!cards) return <UnloadedList list="cards" />;

  return (
    <Column>
      {cards.length === 0 ? (
        <Text tone="muted">{t('howItWorks')}</Text>
      ) : (
        <Column gap="sm" role="radiogroup" aria-label={t('choose')}>
          {cards.map(each => (
            <OptionCard
              key={each.id}
              title={formatCard(each)}
              detail={each.isDefault ? t('default') : undefined}
              selected={each.id === card?.id}
              onPress={() => onChoose(each)}
            />
          ))}
        </Column>
      )}
      <Failure error={add.error} />
      <Button
        variant="outlined"
        icon="add"
        label={t('add')}
        busy={add.isPending}
        onPress={add.mutate}
      />
    </Column>
  );
}
