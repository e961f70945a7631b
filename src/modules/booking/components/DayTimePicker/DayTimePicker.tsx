import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { HALF_HOUR, halfHoursOn, MINUTE, norwegianClock } from '@domain/shared/time';
import { Chip, Column, EmptyState, Section } from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { useTextScale } from '@/theme';
import { DayChooser, type DayChooserProps } from './DayChooser';
import { useStyles } from './styles';

/** Six hours each. */
const PARTS_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const;
const CHIP_WIDTH = 104;

interface Props extends DayChooserProps {
  /** A time between two chips shows on the earlier one. */
  value: number | null;
  onChange: (instant: number) => void;
  isDisabled: (instant: number) => boolean;
}

/** A Norwegian day's half-hours. Omits past slots, and parts of the day with no enabled slot. */
export function DayTimePicker({
  day,
  onDayChange,
  value,
  onChange,
  isDisabled,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('booking');
  const format = useFormat();
  const fitting = Math.floor(useSafeAreaFrame().width / (CHIP_WIDTH * useTextScale()));
  const columns = Math.min(Math.max(fitting, 1), 3);

  const now = useNow(MINUTE);
  const halfHours = halfHoursOn(day).filter(slot => slot > now || !isDisabled(slot));
  const parts = PARTS_OF_DAY.map((part, index) => ({
    title: t(`partOfDay.${part}`),
    slots: halfHours.filter(slot => Math.floor(norwegianClock(slot).hour() / 6) === index),
  })).filter(({ slots }) => !slots.every(slot => isDisabled(slot)));

  function chipFor(slot: number): ReactElement {
    const selected = value !== null && value >= slot && value < slot + HALF_HOUR;
    const instant = selected ? value : slot;
    return (
      <View key={slot} style={[styles.cell, { width: `${100 / columns}%` }]}>
        <Chip
          label={format.time(instant)}
          selected={selected}
          disabled={isDisabled(slot)}
          onPress={() => onChange(instant)}
        />
      </View>
    );
  }

  return (
    <Column>
      <DayChooser day={day} onDayChange={onDayChange} />
      {parts.map(({ title, slots }) => (
        <Section key={title} title={title}>
          <View role="radiogroup" aria-label={title} style={styles.grid}>
            {slots.map(chipFor)}
          </View>
        </Section>
      ))}
      {parts.length === 0 && (
        <EmptyState icon="calendar-outline" title={t('day.full')} message={t('day.fullHint')} />
      )}
    </Column>
  );
}
