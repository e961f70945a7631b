import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countAvailable,
  groupIdentical,
  nearestFreeStart,
  type Group,
} from '@domain/rental/availability';
import { spanOf, validatePeriod, type Period } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { calculateRentalFare } from '@domain/rental/terms';
import { dayOf } from '@domain/shared/time';
import { Banner, Section, QueryState } from '@/components';
import { useFormat } from '@/i18n/format';
import { refusalText } from '@/i18n/errors';
import type { RentalTariff } from '../../queries';
import { VehicleCard } from '../../components/VehicleCard/VehicleCard';
import { useFleet } from '../../hooks/useFleet';
import { useRentalWords } from '../../hooks/useRentalWords';
import { useRentalSearch } from '../../stores';

interface Props {
  station: Station;
  tariff: RentalTariff;
  period: Period;
  now: number;
  onChoose: (group: Group) => void;
}

export function StationFleet({ station, tariff, period, now, onChoose }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const words = useRentalWords();
  const day = dayOf(period.start);
  const fleet = useFleet(station.id, tariff.code, day);
  if (!fleet.data) return <QueryState query={fleet} />;
  if (fleet.data.length === 0)
    return <Banner title={t(`noneAt.${tariff.code}`)} message={t('tryAnother')} />;

  const calendar = { day, vehicles: fleet.data, quantity: 1, station, now };
  const isFree = ({ vehicles }: Group): boolean => countAvailable(vehicles, spanOf(period)) > 0;
  const groups = groupIdentical(fleet.data).sort((a, b) => Number(isFree(b)) - Number(isFree(a)));
  const problem = validatePeriod(period, station, now);
  const start = problem && nearestFreeStart(calendar, period);
  const move =
    start === null
      ? undefined
      : {
          label: t('clash.moveTo', { time: format.dayTime(start, now) }),
          onPress: () => useRentalSearch.setState({ start }),
        };

  return (
    <Section title={t(`fleetAt.${tariff.code}`, { station: station.name })}>
      {problem && (
        <Banner
          status="warning"
          title={refusalText(problem)}
          message={
            problem === 'out_of_season' && station.season
              ? words.season(station.season)
              : words.openingHours(station)
          }
          action={move}
        />
      )}
      {groups.map(group => (
        <VehicleCard
          key={group.key}
          group={group}
          calendar={calendar}
          period={period}
          totalOre={calculateRentalFare(tariff, { hours: period.hours, quantity: 1 }).totalOre}
          onPress={() => onChoose(group)}
        />
      ))}
    </Section>
  );
}
