import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  freeDuring,
  groupIdentical,
  nearestFreeStart,
  type Group,
} from '@domain/rental/availability';
import { periodProblem, spanOf, type Period } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { rentalFare } from '@domain/rental/terms';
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
  onChoose: (groupKey: string) => void;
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

  const calendar = { day, vehicles: fleet.data, openingHours: station.openingHours, now };
  const isFree = ({ vehicles }: Group): boolean => freeDuring(vehicles, spanOf(period)).length > 0;
  const groups = groupIdentical(fleet.data).sort((a, b) => Number(isFree(b)) - Number(isFree(a)));
  const problem = periodProblem(period, station.openingHours, now);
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
          message={words.openingHours(station)}
          action={move}
        />
      )}
      {groups.map(group => (
        <VehicleCard
          key={group.key}
          group={group}
          calendar={calendar}
          period={period}
          totalOre={rentalFare(tariff, period.hours).totalOre}
          onPress={() => onChoose(group.key)}
        />
      ))}
    </Section>
  );
}
