import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupIdentical, isBookable } from '@domain/rental/availability';
import { MAX_HOURS, MIN_HOURS, periodProblem } from '@domain/rental/period';
import { dayOf } from '@domain/shared/time';
import { Button, Screen, Stepper, LiveText, QueryState } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { useStacked } from '@/theme';
import { DayChooser, DayTimePicker } from '@/modules/booking';
import { useFleet } from '../../hooks/useFleet';
import { usePlan } from '../../hooks/usePlan';
import { useRentalWords } from '../../hooks/useRentalWords';
import { useRentalSearch } from '../../stores';

export function RentalTimeScreen({
  navigation,
  route: { params },
}: ScreenProps<'RentalTime'>): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const words = useRentalWords();
  const stacked = useStacked();
  const { tariff, station, period, now } = usePlan();
  const [start, setStart] = useState(params.start);
  const [hours, setHours] = useState(period.hours);
  const [day, setDay] = useState(dayOf(Math.max(start, now)));
  const fleet = useFleet(station?.id, tariff?.code, day);

  const all = fleet.data ?? [];
  const vehicles = groupIdentical(all).find(({ key }) => key === params.groupKey)?.vehicles ?? all;
  const openingHours = station?.openingHours ?? null;
  // With no vehicles to ask about yet, any time that a station could offer may be searched for.
  const allowed = (at: number): boolean =>
    vehicles.length > 0
      ? isBookable({ day, vehicles, openingHours, now }, { start: at, hours })
      : periodProblem({ start: at, hours }, openingHours, now) === null;
  const loaded = !station || fleet.data !== undefined;
  const chosen = loaded && dayOf(start) === day && allowed(start);

  function done(): void {
    useRentalSearch.setState({ start, hours });
    navigation.goBack();
  }

  const footer = (
    <>
      {!stacked && (
        <LiveText variant="strong" align="center">
          {chosen ? words.period({ start, hours }, now) : t('when.choose')}
        </LiveText>
      )}
      <Button label={t('common:done')} disabled={!chosen} onPress={done} />
    </>
  );

  return (
    <Screen title={t('when.title')} onBack={navigation.goBack} footer={footer}>
      <Stepper
        label={t('when.length')}
        value={hours}
        valueText={words.hours(hours)}
        min={MIN_HOURS}
        max={MAX_HOURS}
        onChange={setHours}
      />
      {loaded ? (
        <DayTimePicker
          day={day}
          onDayChange={setDay}
          value={chosen ? start : null}
          onChange={setStart}
          isDisabled={at => !allowed(at)}
        />
      ) : (
        <>
          <DayChooser day={day} onDayChange={setDay} />
          <QueryState query={fleet} />
        </>
      )}
    </Screen>
  );
}
