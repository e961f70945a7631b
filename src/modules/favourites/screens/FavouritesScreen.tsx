import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FAVOURITES, type Favourite } from '@domain/account/favourites';
import {
  Banner,
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Screen,
  Text,
  UnloadedList,
} from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { useOnline } from '@/services/connectionStore';
import { editFavourites, useFavouriteStore } from '../store';
import { getQueuedInputs, useOutbox } from '@/services/outbox';
import { useSession } from '@/modules/auth';
import { LabelSheet } from '../components/LabelSheet';
import { deleteFavourite, useFavourites } from '../hooks/useFavourites';

export function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>): ReactElement {
  const { t } = useTranslation('favourites');
  const online = useOnline();
  const { favourites } = useFavourites();
  const { saved } = useFavouriteStore();
  const outbox = getQueuedInputs(useOutbox().entries, 'editFavourite');
  const driving = useSession(state => state.mode === 'driver');
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Rides' });

  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      {!online && outbox.length > 0 && (
        <Banner status="warning" icon="cloud-offline-outline" title={t('unsent')} />
      )}
      {favourites.length > 0 ? (
        <>
          <ListGroup>
            {favourites.map(favourite => (
              <FavouriteRow key={favourite.id} favourite={favourite} />
            ))}
          </ListGroup>
          <Text tone="muted" align="center">
            {t('used', { used: favourites.length, max: MAX_FAVOURITES })}
          </Text>
        </>
      ) : saved ? (
        <EmptyState
          icon="star-outline"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={driving ? undefined : { label: t('find'), onPress: goHome }}
        />
      ) : (
        <UnloadedList list="favourites" />
      )}
    </Screen>
  );
}

function FavouriteRow({ favourite }: { favourite: Favourite }): ReactElement {
  const { t } = useTranslation('favourites');
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  const { id, label, address } = favourite;

  return (
    <>
      <ListRow
        title={label}
        detail={address === label ? undefined : address}
        trailing={
          <>
            <IconButton
              icon="create-outline"
              tone="primary"
              label={t('renameNamed', { label })}
              onPress={() => setSheet('rename')}
            />
            <IconButton
              icon="trash-outline"
              tone="danger"
              label={t('deleteNamed', { label })}
              onPress={() => setSheet('delete')}
            />
          </>
        }
      />
      {sheet === 'rename' && (
        <LabelSheet
          title={t('renameTitle')}
          address={address}
          label={label}
          onSave={typed => editFavourites({ action: 'rename', id, label: typed })}
          onClose={close}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          visible
          danger
          title={t('deleteTitle')}
          message={label}
          confirmLabel={t('delete')}
          onConfirm={() => deleteFavourite(favourite)}
          onClose={close}
        />
      )}
    </>
  );
}
