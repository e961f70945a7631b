import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { hasEnded } from '@domain/booking/booking';
import type { HostedVehicle } from '@domain/rental/blocks';
import { getHeldSpan, nextHalfHour, overlaps } from '@domain/rental/period';
import { listVehicleIds } from '@domain/rental/vehicles';
import { dayOf, HALF_HOUR, MINUTE } from '@domain/shared/time';
import {
  Banner,
  Button,
  ListGroup,
  LiveText,
  Screen,
  Section,
  Segmented,
  showToast,
  Stepper,
  Text,
  TextScaleCap,
} from '@/components';
import { errorText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { DayTimePicker } from '@/modules/booking';
import { useRentalCommand } from '@/modules/rental';
import { useNow } from '@/services/useNow';
import { HEADER_TEXT_SCALE } from '@/theme';
import { HostedRow } from '../../components/HostedRow/HostedRow';
import { useHostedRentals } from '../../hooks/useHostedRentals';
import { BlockCard } from './BlockCard';
import { calculateBlockEnd, MAX_LENGTHS, type LengthUnit } from './blockEnd';

const UNITS = Object.keys(MAX_LENGTHS) as LengthUnit[];

interface Props {
  vehicle: HostedVehicle;
  onBack: () => void;
  onOpenRental: (bookingId: string) => void;
}

export function BlockForm({ vehicle, onBack, onOpenRental }: Props): ReactElement {
  const { t } = useTranslation('host');
  const format = useFormat();
  const now = useNow(MINUTE);
  const page = useRef<ScrollView>(null);
  const [unit, setUnit] = useState<LengthUnit>('day');
  const [length, setLength] = useState(1);
  const [laterStart, setLaterStart] = useState<number | null>(null);
  const [day, setDay] = useState(dayOf(now));
  const name = `${vehicle.model}, ${vehicle.plateOrName}`;
  const block = useRentalCommand('blockVehicle', {
    onError: () => page.current?.scrollTo({ y: 0 }),
    hasTakenEffect: sent =>
      vehicle.blocks.some(span => span.from === sent.from && span.until === sent.until),
    onDone() {
      showToast(t('block.done', { name }));
      onBack();
    },
  });

  const from = laterStart ?? Math.floor(now / HALF_HOUR) * HALF_HOUR;
  const until = calculateBlockEnd(from, length, unit);
  const rentals = useHostedRentals() ?? [];
  const metRentals = rentals.filter(
    rental =>
      !hasEnded(rental) &&
      listVehicleIds(rental).includes(vehicle.id) &&
      overlaps(getHeldSpan(rental), { from, until }),
  );
  const isRefusedForBooking = block.error?.code === 'block_meets_booking';
  const isConflictCleared =
    isRefusedForBooking &&
    metRentals.length === 0 &&
    rentals.some(({ id }) => id === block.error?.bookingId);

  const footer = (
    <>
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <LiveText variant="strong" align="center">
          {`${format.dayTime(from, now)} – ${format.dayTime(until, now)}`}
        </LiveText>
      </TextScaleCap>
      <Button
        label={t('block.action')}
        busy={block.isPending}
        onPress={() => block.mutate({ vehicleId: vehicle.id, from, until })}
      />
    </>
  );

  return (
    <Screen title={name} onBack={onBack} footer={footer} scrollRef={page}>
      {block.error && !isConflictCleared && (
        <Banner
          status="danger"
          title={errorText(block.error)}
          message={isRefusedForBooking ? t('block.conflictHint') : undefined}
        />
      )}
      {isRefusedForBooking && metRentals.length > 0 && (
        <ListGroup>
          {metRentals.map(rental => (
            <HostedRow
              key={rental.id}
              rental={rental}
              now={now}
              onOpen={() => onOpenRental(rental.id)}
            />
          ))}
        </ListGroup>
      )}
      {vehicle.blocks.map(span => (
        <BlockCard key={`${span.from}/${span.until}`} {...span} vehicleId={vehicle.id} now={now} />
      ))}
      <Section title={t('block.title')}>
        <Text tone="muted">{t('block.hint')}</Text>
        <Segmented
          label={t('block.length')}
          value={unit}
          options={UNITS.map(value => ({ value, label: t(`block.unit.${value}`) }))}
          onChange={value => {
            setUnit(value);
            setLength(Math.min(length, MAX_LENGTHS[value]));
          }}
        />
        <Stepper
          label={t('block.length')}
          value={length}
          valueText={t(`block.${unit}`, { count: length })}
          min={1}
          max={MAX_LENGTHS[unit]}
          onChange={setLength}
        />
      </Section>
      <Section divided title={t('block.from')}>
        <Segmented
          label={t('block.from')}
          value={laterStart === null ? 'now' : 'later'}
          options={(['now', 'later'] as const).map(value => ({
            value,
            label: t(`block.${value}`),
          }))}
          onChange={value =>
            setLaterStart(value === 'now' ? null : (laterStart ?? nextHalfHour(now)))
          }
        />
        {laterStart !== null && (
          <DayTimePicker
            day={day}
            onDayChange={setDay}
            value={laterStart}
            onChange={setLaterStart}
            isDisabled={at => at < now}
          />
        )}
      </Section>
    </Screen>
  );
}
