import type { UseQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { isInSeason, type Season } from '@domain/rental/season';
import { startOfDay } from '@domain/shared/time';
import { Banner, QueryState } from '@/components';
import { refusalText } from '@/i18n/errors';
import { DayChooser, DayTimePicker } from '@/modules/booking';
import { useRentalWords } from '../../hooks/useRentalWords';

interface Props extends ComponentProps<typeof DayTimePicker> {
  season: Season | null;
  /** The query that the day's times are waiting for, if any. */
  pendingQuery: UseQueryResult | undefined;
}

/** A day's start times, or why there are none to show. */
export function StartPicker({ season, pendingQuery, ...picker }: Props): ReactElement {
  const words = useRentalWords();
  const isOutOfSeason = season && !isInSeason(season, startOfDay(picker.day));
  if (!isOutOfSeason && !pendingQuery) return <DayTimePicker {...picker} />;
  return (
    <>
      <DayChooser day={picker.day} onDayChange={picker.onDayChange} />
      {isOutOfSeason ? (
        <Banner title={refusalText('out_of_season')} message={words.season(season)} />
      ) : (
        pendingQuery && <QueryState query={pendingQuery} />
      )}
    </>
  );
}
