import { useTranslation } from 'react-i18next';
import type { ServiceType } from '@domain/booking/fleet';
import type { ErrorCode } from '@domain/errors';
import { toReferenceInstant, type Season } from '@domain/rental/season';
import { distanceM } from '@domain/shared/geometry';
import { endOf, type Period } from '@domain/rental/period';
import type { Station } from '@domain/rental/station';
import { LATE_GRACE_MS } from '@domain/rental/terms';
import { MINUTE } from '@domain/shared/time';
import { refusalText } from '@/i18n/errors';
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
  /** "Season: 1 May–30 Sep" */
  season(season: Season): string;
  lateTerms(tariff: ServiceType, quantity: number): string;
  /** Why the vehicle called `name` cannot be booked as chosen. */
  problem(code: ErrorCode, name: string, availableCount: number): string;
}

export function useRentalWords(): RentalWords {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const here = usePosition(state => state.point);
  const formatDayOfYear = (dayOfYear: string): string =>
    format.date(toReferenceInstant(dayOfYear)).replace(/ \d{4}$/, '');
  return {
    hours: count => t('hours', { count }),
    period: (period, now) => `${format.dayTime(period.start, now)}–${format.time(endOf(period))}`,
    whereabouts: station =>
      [station.town, here && format.distance(distanceM(here, station))].filter(Boolean).join(' · '),
    openingHours: ({ openingHours }) =>
      openingHours ? t('station.open', openingHours) : t('station.alwaysOpen'),
    season: ({ from, until }) =>
      t('station.season', { from: formatDayOfYear(from), until: formatDayOfYear(until) }),
    lateTerms: ({ perHourOre }, quantity) =>
      t('terms.late', {
        minutes: LATE_GRACE_MS / MINUTE,
        price: format.money(perHourOre * quantity),
      }),
    problem(code, name, count) {
      if (code !== 'time_taken') return refusalText(code);
      return count > 0 ? t('clash.tooFew', { count }) : t('clash.taken', { name });
    },
  };
}
