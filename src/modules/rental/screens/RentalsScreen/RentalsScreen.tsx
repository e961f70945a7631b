import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { RentalCode } from '@domain/booking/fleet';
import type { Group } from '@domain/rental/availability';
import {
  Button,
  EmptyState,
  HeroScreen,
  ListGroup,
  ListRow,
  Section,
  QueryState,
} from '@/components';
import { NextRental } from '../../components/NextRental/NextRental';
import { StationRow } from '../../components/StationRow/StationRow';
import { usePlan } from '../../hooks/usePlan';
import { useRentalWords } from '../../hooks/useRentalWords';
import { createSelection } from '../../selection';
import { useRentalSearch } from '../../stores';
import { KindPicker } from './KindPicker';
import { StationFleet } from './StationFleet';

const STATIONS_SHOWN = 3;

export function RentalsScreen(): ReactElement {
  const { t } = useTranslation('rental');
  const navigation = useNavigation();
  const words = useRentalWords();
  const page = useRef<ScrollView>(null);
  const { catalogue, tariff, stations, station, period, now } = usePlan();
  const others = stations.filter(({ id }) => id !== station?.id).slice(0, STATIONS_SHOWN);

  function book(serviceCode: RentalCode, stationId: string, group: Group): void {
    // The station must not follow the rider from here on, and a start that has passed is dropped.
    useRentalSearch.setState(({ start }) => ({
      stationId,
      start: start === period.start ? start : null,
    }));
    const selection = createSelection(group.key, group.vehicles[0]);
    navigation.navigate('RentalBooking', { serviceCode, selection, start: period.start });
  }

  function showStation(stationId: string): void {
    useRentalSearch.setState({ stationId });
    page.current?.scrollTo({ y: 0 });
  }

  const searchCard = tariff && (
    <ListGroup>
      <ListRow
        icon="location-outline"
        title={station?.name ?? t('station.choose')}
        detail={station && words.whereabouts(station)}
        onPress={() => navigation.navigate('RentalStations')}
      />
      <ListRow
        icon="calendar-outline"
        title={words.period(period, now)}
        detail={words.hours(period.hours)}
        onPress={() => navigation.navigate('RentalTime', { start: period.start })}
      />
    </ListGroup>
  );

  return (
    <HeroScreen title={t('title')} hero={searchCard} scrollRef={page}>
      <NextRental onOpen={bookingId => navigation.navigate('Rental', { bookingId })} />
      {!catalogue.data && <QueryState query={catalogue} />}
      {catalogue.data && !tariff && (
        <EmptyState icon="boat-outline" title={t('none.title')} message={t('none.message')} />
      )}
      {catalogue.data && tariff && (
        <KindPicker
          tariffs={catalogue.data.tariffs}
          value={tariff.code}
          onChange={serviceCode => useRentalSearch.setState({ serviceCode })}
        />
      )}
      {tariff && station && (
        <StationFleet
          station={station}
          tariff={tariff}
          period={period}
          now={now}
          onChoose={group => book(tariff.code, station.id, group)}
        />
      )}
      {tariff && others.length > 0 && (
        <Section title={t(station ? 'station.others' : 'station.list')}>
          <ListGroup>
            {others.map(other => (
              <StationRow
                key={other.id}
                station={other}
                serviceCode={tariff.code}
                period={period}
                now={now}
                onPress={() => showStation(other.id)}
              />
            ))}
          </ListGroup>
          <Button
            label={t('station.all')}
            icon="map-outline"
            variant="outlined"
            onPress={() => navigation.navigate('RentalStations')}
          />
        </Section>
      )}
    </HeroScreen>
  );
}
