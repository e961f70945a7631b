import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { groupIdentical, isBookable } from '@domain/rental/availability';
import { validatePeriod } from '@domain/rental/period';
import { ALWAYS_OPEN } from '@domain/rental/station';
import { dayOf } from '@domain/shared/time';
import { Button, Screen, LiveText, TextScaleCap } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { HEADER_TEXT_SCALE } from '@/theme';
import { StartPicker } from '../../components/StartPicker/StartPicker';
import { HoursStepper } from '../../components/Steppers/Steppers';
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
  const { quantity = 1 } = params;
  const { tariff, station, period, now } = usePlan();
  const [start, setStart] = useState(params.start);
  const [hours, setHours] = useState(period.hours);
  const [day, setDay] = useState(dayOf(Math.max(start, now)));
  const fleet = useFleet(station?.id, tariff?.code, day);

  const all = fleet.data ?? [];
  const vehicles = groupIdentical(all).find(({ key }) => key === params.groupKey)?.vehicles ?? all;
  const openingTimes = station ?? ALWAYS_OPEN;
  // With no vehicles to ask about yet, any time that a station could offer may be searched for.
  const allowed = (at: number): boolean =>
    vehicles.length > 0
      ? isBookable({ day, vehicles, quantity, station: openingTimes, now }, { start: at, hours })
      : validatePeriod({ start: at, hours }, openingTimes, now) === null;
  const loaded = !station || fleet.data !== undefined;
  const chosen = loaded && dayOf(start) === day && allowed(start);

  function done(): void {
    useRentalSearch.setState({ start, hours });
    navigation.goBack();
  }

  const footer = (
    <>
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <LiveText variant="strong" align="center">
          {chosen ? words.period({ start, hours }, now) : t('when.choose')}
        </LiveText>
      </TextScaleCap>
      <Button label={t('common:done')} disabled={!chosen} onPress={done} />
    </>
  );

  return (
    <Screen title={t('when.title')} onBack={navigation.goBack} footer={footer}>
      <HoursStepper value={hours} onChange={setHours} />
      <StartPicker
        season={openingTimes.season}
        pendingQuery={loaded ? undefined : fleet}
        day={day}
        onDayChange={setDay}
        value={chosen ? start : null}
        onChange={setStart}
        isDisabled={at => !allowed(at)}
      />
    </Screen>
  );
}
