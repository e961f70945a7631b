import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RENTAL_HORIZON_DAYS } from '@domain/rental/period';
import { addDays, dayOf, MINUTE, startOfDay } from '@domain/shared/time';
import {
  Column,
  Icon,
  IconButton,
  OptionCard,
  Row,
  Sheet,
  Text,
  TextScaleCap,
  Touchable,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { HEADER_TEXT_SCALE, useStacked } from '@/theme';
import { useStyles } from './styles';

/** Rides can be scheduled as far ahead as rentals. */
const DAYS_AHEAD = RENTAL_HORIZON_DAYS;

export interface DayChooserProps {
  /** `YYYY-MM-DD` */
  day: string;
  onDayChange: (day: string) => void;
}

export function DayChooser({ day, onDayChange }: DayChooserProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('booking');
  const format = useFormat();
  const stacked = useStacked();
  const now = useNow(MINUTE);
  const [listing, setListing] = useState(false);
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, ahead) => addDays(dayOf(now), ahead));
  const [previous, next] = [addDays(day, -1), addDays(day, 1)];
  const nameOf = (each: string): string => format.day(startOfDay(each), now);

  const horizonNote = (
    <Text tone="muted" align="center">
      {t('day.horizon', { days: DAYS_AHEAD })}
    </Text>
  );

  function choose(each: string): void {
    setListing(false);
    onDayChange(each);
  }

  return (
    <>
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <Row>
          <IconButton
            icon="chevron-back"
            label={t('day.previous')}
            variant="outlined"
            disabled={!days.includes(previous)}
            onPress={() => choose(previous)}
          />
          <Touchable
            label={t('day.change', { day: nameOf(day) })}
            style={styles.day}
            onPress={() => setListing(true)}
          >
            {!stacked && <Icon name="calendar-outline" tone="primary" />}
            <Text variant="strong" tone="primary" align="center">
              {nameOf(day)}
            </Text>
          </Touchable>
          <IconButton
            icon="chevron-forward"
            label={t('day.next')}
            variant="outlined"
            disabled={!days.includes(next)}
            onPress={() => choose(next)}
          />
        </Row>
      </TextScaleCap>
      {day === days.at(-1) && horizonNote}
      <Sheet visible={listing} title={t('day.title')} onClose={() => setListing(false)}>
        <Column gap="sm" role="radiogroup" aria-label={t('day.title')}>
          {days.map(each => (
            <OptionCard
              key={each}
              title={nameOf(each)}
              selected={each === day}
              onPress={() => choose(each)}
            />
          ))}
        </Column>
        {horizonNote}
      </Sheet>
    </>
  );
}
