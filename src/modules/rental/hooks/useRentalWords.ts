import { useTranslation } from 'react-i18next';
import type { ServiceType } from '@domain/booking/fleet';
import { distanceM } from '@domain/shared/geometry';
import { endOf, type Period } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { LATE_GRACE_MS } from '@domain/rental/terms';
import { MINUTE } from '@domain/shared/time';
import { useFormat } from '@/i18n/format';
import { usePosition } from '@/modules/booking';

interface RentalWords {
  /** "3 hours" */
  hours(count: number): string;
  /** "Today, 14:30–17:30" */
  period(period: Period, now: number): string;
  /** "Oslo · 1.2 km" */
  whereabouts(station: Station): string;
  /** "Open 08:00–20:00" */
  openingHours(station: Station): string;
  lateTerms(tariff: ServiceType): string;
}

export function useRentalWords(): RentalWords {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const here = usePosition(state => state.point);
  return {
    hours: count => t('hours', { count }),
    period: (period, now) => `${format.dayTime(period.start, now)}–${format.time(endOf(period))}`,
    whereabouts: station =>
      [station.town, here && format.distance(distanceM(here, station))].filter(Boolean).join(' · '),
    openingHours: ({ openingHours }) =>
      openingHours ? t('station.open', openingHours) : t('station.alwaysOpen'),
    lateTerms: ({ perHourOre }) =>
      t('terms.late', { minutes: LATE_GRACE_MS / MINUTE, price: format.money(perHourOre) }),
  };
}
