import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isBookable } from '@domain/rental/availability';
import { endOf, MAX_HOURS, validatePeriod } from '@domain/rental/period';
import { Column, LabelValue, ListGroup, ListRow, Section, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { HoursStepper } from '../../components/Steppers/Steppers';
import { useRentalSearch } from '../../stores';
import type { Choice } from './choice';
import { styles } from './styles';

interface Props {
  choice: Choice;
  onChangeTime: () => void;
}

export function WhenSection({
  choice: { calendar, period, group, problem },
  onChangeTime,
}: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const { station, now } = calendar;
  const { openingHours } = station;
  const longer = { ...period, hours: period.hours + 1 };
  const canGrow = isBookable({ ...calendar, vehicles: group.vehicles }, longer);
  const closes = validatePeriod(longer, station, now) === 'closed_at_return';

  return (
    <Section divided title={t('when.title')}>
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          title={format.dayTime(period.start, now)}
          detail={t('when.start')}
          onPress={onChangeTime}
        />
        <Column gap="sm" style={styles.hours}>
          <HoursStepper
            value={period.hours}
            max={canGrow ? MAX_HOURS : period.hours}
            onChange={hours => useRentalSearch.setState({ hours })}
          />
          {!canGrow && !problem && period.hours < MAX_HOURS && (
            <Text tone="muted" align="center">
              {closes && openingHours
                ? t('when.closesAfter', { time: openingHours.closes })
                : t('when.takenAfter')}
            </Text>
          )}
        </Column>
      </ListGroup>
      <LabelValue label={t('when.returnBy')} value={format.dayTime(endOf(period), now)} />
    </Section>
  );
}
