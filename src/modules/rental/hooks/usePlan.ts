import type { UseQueryResult } from '@tanstack/react-query';
import { soonestStart, type Period } from '@domain/rental/period';
import { ALWAYS_OPEN, type Station } from '@domain/rental/station';
import { SECOND } from '@domain/shared/time';
import type { Catalogue, RentalTariff } from '../queries';
import { useNow } from '@/services/useNow';
import { usePosition } from '@/modules/booking';
import { sortStations } from '../stations';
import { useRentalSearch } from '../stores';
import { useCatalogue } from './useCatalogue';

/** The rider's search, with what they left open filled in. */
interface Plan {
  catalogue: UseQueryResult<Catalogue>;
  tariff: RentalTariff | undefined;
  /** Those that offer the chosen kind, nearest first. */
  stations: Station[];
  /** The chosen one, or else the nearest if the rider's position is known. */
  station: Station | undefined;
  period: Period;
  now: number;
}

export function usePlan(): Plan {
  const { serviceCode, stationId, start, hours } = useRentalSearch();
  const here = usePosition(state => state.point);
  const now = useNow(15 * SECOND);
  const catalogue = useCatalogue();

  const { tariffs = [], stations: all = [] } = catalogue.data ?? {};
  const tariff = tariffs.find(({ code }) => code === serviceCode) ?? tariffs[0];
  const offering = all.filter(({ serviceCodes }) => tariff && serviceCodes.includes(tariff.code));
  const stations = sortStations(offering, here);
  const station = all.find(({ id }) => id === stationId) ?? (here ? stations[0] : undefined);
  const period = {
    hours,
    start:
      start !== null && start >= now ? start : soonestStart(hours, station ?? ALWAYS_OPEN, now),
  };
  return { catalogue, tariff, stations, station, period, now };
}
