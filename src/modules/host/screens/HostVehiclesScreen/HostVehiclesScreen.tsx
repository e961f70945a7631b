import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { HostedVehicle } from '@domain/rental/blocks';
import { MINUTE } from '@domain/shared/time';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  QueryState,
  Screen,
  Section,
  Text,
  type BadgeProps,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useCatalogue } from '@/modules/rental';
import type { ScreenProps } from '@/navigation/stack';
import { useNow } from '@/services/useNow';
import { useHostedVehicles } from '../../hooks/useHostedVehicles';

const STATIONS_PER_PAGE = 2;

function isBike({ serviceCode }: HostedVehicle): boolean {
  return serviceCode === 'bike_rental';
}

/** The host's boats and bikes by station, each with its next block. */
export function HostVehiclesScreen({ navigation }: ScreenProps<'HostVehicles'>): ReactElement {
  const { t } = useTranslation(['host', 'common']);
  const format = useFormat();
  const now = useNow(MINUTE);
  const query = useHostedVehicles();
  const catalogue = useCatalogue();
  const [shownCount, setShownCount] = useState(STATIONS_PER_PAGE);
  const header = { title: t('vehicles.title'), onBack: navigation.goBack };

  if (!query.data || !catalogue.data) {
    return (
      <Screen {...header}>
        <QueryState query={query.data ? catalogue : query} />
      </Screen>
    );
  }

  const { stations } = catalogue.data;
  const vehicles = [...query.data].sort((a, b) => Number(isBike(a)) - Number(isBike(b)));
  const stationIds = [...new Set(vehicles.map(({ stationId }) => stationId))].sort();

  function getBlockBadge({ blocks }: HostedVehicle): BadgeProps | undefined {
    const block = blocks.find(({ until }) => until > now);
    if (!block) return undefined;
    return block.from <= now
      ? {
          status: 'warning',
          label: t('vehicles.blockedUntil', { time: format.dayTime(block.until, now) }),
        }
      : { label: t('vehicles.blockedFrom', { time: format.dayTime(block.from, now) }) };
  }

  return (
    <Screen {...header}>
      {vehicles.length > 0 ? (
        <Text tone="muted">{t('vehicles.hint')}</Text>
      ) : (
        <EmptyState
          icon="boat-outline"
          title={t('vehicles.empty')}
          message={t('vehicles.emptyHint')}
        />
      )}
      {stationIds.slice(0, shownCount).map(stationId => (
        <Section
          key={stationId}
          title={stations.find(({ id }) => id === stationId)?.name ?? t('vehicles.noStation')}
        >
          <ListGroup>
            {vehicles
              .filter(vehicle => vehicle.stationId === stationId)
              .map(vehicle => (
                <ListRow
                  key={vehicle.id}
                  icon={isBike(vehicle) ? 'bicycle-outline' : 'boat-outline'}
                  title={vehicle.plateOrName}
                  detail={vehicle.model}
                  badge={getBlockBadge(vehicle)}
                  onPress={() => navigation.navigate('HostBlock', { vehicleId: vehicle.id })}
                />
              ))}
          </ListGroup>
        </Section>
      ))}
      {stationIds.length > shownCount && (
        <Button
          label={t('common:showMore')}
          variant="outlined"
          onPress={() => setShownCount(shownCount + STATIONS_PER_PAGE)}
        />
      )}
    </Screen>
  );
}
