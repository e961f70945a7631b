import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCard } from '@domain/account/card';
import type { PaymentMethod } from '@domain/account/user';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  ConfirmSheet,
  EmptyState,
  Fill,
  IconButton,
  IconDisc,
  Row,
  Screen,
  showToast,
  Text,
  Failure,
  UnloadedList,
} from '@/components';
import { errorText } from '@/i18n/errors';
import type { ScreenProps } from '@/navigation/stack';
import { useCommand } from '@/services/useCommand';
import { useCards } from '../store';
import { useOnline } from '@/services/connectionStore';
import { useStacked } from '@/theme';
import { useAddCard } from '../hooks/cards';

export function PaymentMethodsScreen({ navigation }: ScreenProps<'PaymentMethods'>): ReactElement {
  const { t } = useTranslation('payment');
  const online = useOnline();
  const cards = useCards(state => state.cards);
  const add = useAddCard(() => showToast(t('added')));

  return (
    <Screen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="add"
          label={t('add')}
          disabled={!online}
          busy={add.isPending}
          onPress={add.mutate}
        />
      }
    >
      {!online && cards && (
        <Banner status="warning" icon="cloud-offline-outline" title={t('offline')} />
      )}
      <Failure error={add.error} />
      {!cards ? (
        <UnloadedList list="cards" />
      ) : cards.length === 0 ? (
        <EmptyState icon="card-outline" title={t('emptyTitle')} message={t('howItWorks')} />
      ) : (
        <Column>
          {cards.map(card => (
            <SavedCard key={card.id} card={card} disabled={!online} />
          ))}
          <Text tone="muted">{t('howItWorks')}</Text>
        </Column>
      )}
    </Screen>
  );
}

function SavedCard({ card, disabled }: { card: PaymentMethod; disabled: boolean }): ReactElement {
  const { t } = useTranslation('payment');
  const stacked = useStacked();
  const [removing, setRemoving] = useState(false);
  const makeDefault = useCommand('setDefaultCard');
  const remove = useCommand('removeCard', { onSuccess: () => showToast(t('removed')) });
  const thisCard = { paymentMethodId: card.id };

  function askToRemove(): void {
    remove.reset();
    setRemoving(true);
  }

  return (
    <Card>
      <Column>
        <Row gap="md">
          {!stacked && <IconDisc icon="card-outline" />}
          <Fill>
            <Text variant="strong">{formatCard(card)}</Text>
          </Fill>
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('removeNamed', { card: formatCard(card) })}
            disabled={disabled}
            onPress={askToRemove}
          />
        </Row>
        {!card.isDefault && <Failure error={makeDefault.error} />}
        {card.isDefault ? (
          <Badge status="success" icon="checkmark" label={t('default')} />
        ) : (
          <Button
            variant="outlined"
            label={t('makeDefault')}
            disabled={disabled}
            busy={makeDefault.isPending}
            onPress={() => makeDefault.mutate(thisCard)}
          />
        )}
      </Column>
      <ConfirmSheet
        visible={removing}
        danger
        title={t('removeTitle')}
        message={formatCard(card)}
        confirmLabel={t('remove')}
        busy={remove.isPending || remove.isSuccess}
        error={remove.error ? errorText(remove.error) : undefined}
        onConfirm={() => remove.mutate(thisCard)}
        onClose={() => setRemoving(false)}
      />
    </Card>
  );
}
