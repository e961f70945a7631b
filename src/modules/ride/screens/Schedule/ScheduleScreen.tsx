import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_AHEAD_MS, scheduleProblem } from '@domain/ride/schedule';
import {
  dayOf,
  HALF_HOUR,
  MINUTE,
  norwegianClock,
  SECOND,
  startOfDay,
  stepsOn,
} from '@domain/shared/time';
import {
  Button,
  FieldError,
  Fill,
  IconButton,
  Row,
  Screen,
  LiveText,
  Text,
  TextScaleCap,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { refusalText } from '@/i18n/errors';
import type { ScreenProps } from '@/navigation/stack';
import { useNow } from '@/services/useNow';
import { HEADER_TEXT_SCALE } from '@/theme';
import { DayTimePicker } from '@/modules/booking';
import { updateDraft } from '../../stores/draft';

const STEP = 5 * MINUTE;

/** Leaves a step's time to confirm in. */
function firstSuggestion(now: number): number {
  return Math.ceil((now + MIN_AHEAD_MS) / STEP) * STEP + STEP;
}

/** The same time of day on another day, or the next that exists there. */
function sameTimeOn(day: string, instant: number): number {
  const shown = (each: number): string => norwegianClock(each).format('HH:mm');
  return stepsOn(day, STEP).find(each => shown(each) >= shown(instant)) ?? startOfDay(day);
}

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const now = useNow(10 * SECOND);
  const { bookingId, scheduledFor } = route.params;
  const [picked, setTime] = useState(scheduledFor);
  const time = picked ?? firstSuggestion(now);
  const problem = scheduleProblem(time, now);

  function submitTime(): void {
    if (bookingId) return navigation.navigate('ChangeRide', { bookingId, scheduledFor: time });
    updateDraft({ scheduledFor: time, adjustment: null });
    navigation.goBack();
  }

  return (
    <Screen
      title={t('schedule.title')}
      onBack={navigation.goBack}
      footer={
        <TextScaleCap max={HEADER_TEXT_SCALE}>
          <Row>
            <IconButton
              icon="remove"
              variant="outlined"
              label={t('schedule.earlier', { minutes: STEP / MINUTE })}
              disabled={time - STEP <= now}
              onPress={() => setTime(time - STEP)}
            />
            <Fill>
              <LiveText variant="heading" align="center" tabular>
                {format.dayTime(time, now)}
              </LiveText>
            </Fill>
            <IconButton
              icon="add"
              variant="outlined"
              label={t('schedule.later', { minutes: STEP / MINUTE })}
              disabled={problem === 'too_far_ahead'}
              onPress={() => setTime(time + STEP)}
            />
          </Row>
          {problem && <FieldError message={refusalText(problem)} />}
          <Button label={t('schedule.keep')} disabled={problem !== null} onPress={submitTime} />
        </TextScaleCap>
      }
    >
      <DayTimePicker
        day={dayOf(time)}
        onDayChange={day => setTime(Math.max(sameTimeOn(day, time), firstSuggestion(now)))}
        value={time}
        onChange={setTime}
        isDisabled={slot => slot + HALF_HOUR <= now}
      />
      {!bookingId && <Text tone="muted">{t('schedule.howItWorks')}</Text>}
      <Text tone="muted">{t('schedule.zone')}</Text>
    </Screen>
  );
}
