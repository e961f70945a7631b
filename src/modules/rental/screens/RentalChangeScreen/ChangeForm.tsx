import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import type { Rental } from '@domain/booking/booking';
import { isTransientError } from '@domain/errors';
import { countAvailable } from '@domain/rental/availability';
import { findReturnDarkness } from '@domain/rental/darkness';
import { calculateDepositOre } from '@domain/rental/deposit';
import { formatRentalName, listingName } from '@domain/rental/names';
import { endOf, getPeriod, spanOf, type Period } from '@domain/rental/period';
import {
  calculateRentalCancelFeeOre,
  calculateRentalFare,
  validateNewPeriod,
} from '@domain/rental/terms';
import { dayOf, SECOND } from '@domain/shared/time';
import { Banner, Card, Screen, showToast, Text } from '@/components';
import { errorText, refusalText } from '@/i18n/errors';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { ConfirmBar } from '../../components/ConfirmBar/ConfirmBar';
import { DarknessWarning } from '../../components/DarknessWarning/DarknessWarning';
import { StartPicker } from '../../components/StartPicker/StartPicker';
import { BikesStepper, HoursStepper } from '../../components/Steppers/Steppers';
import { useBookedPool } from '../../hooks/useBookedPool';
import { useRentalCommand } from '../../hooks/useRentalCommand';
import { useRentalWords } from '../../hooks/useRentalWords';

interface Props {
  rental: Rental;
  onBack: () => void;
  onChanged: () => void;
}

export function ChangeForm({ rental, onBack, onChanged }: Props): ReactElement {
  const { t } = useTranslation(['rental', 'common']);
  const format = useFormat();
  const words = useRentalWords();
  const now = useNow(15 * SECOND);
  const page = useRef<ScrollView>(null);
  const [start, setStart] = useState(rental.scheduledFor);
  const [hours, setHours] = useState(rental.rentalHours);
  const [quantity, setQuantity] = useState(rental.quantity);
  const [day, setDay] = useState(dayOf(start));
  const { vehicles, station, pendingQuery } = useBookedPool(rental, day);
  const isAsBooked = (terms: Partial<Period & { quantity: number }>): boolean =>
    terms.start === rental.scheduledFor &&
    terms.hours === rental.rentalHours &&
    terms.quantity === rental.quantity;
  const change = useRentalCommand('changeRental', {
    hasTakenEffect: isAsBooked,
    onError: () => page.current?.scrollTo({ y: 0 }),
    onDone() {
      showToast(t('change.done'));
      onChanged();
    },
  });

  const { tariff } = rental;
  const period = { start, hours };
  const { totalOre } = calculateRentalFare(tariff, { hours, quantity });
  const depositOre = calculateDepositOre({ tariff, quantity });
  const cancelFeeOre = calculateRentalCancelFeeOre(rental, now);
  const darkness = findReturnDarkness(rental.serviceCode, rental.pickup, endOf(period));

  function describeProblem(at: number): string | null {
    if (vehicles.length === 0) return refusalText('vehicle_inactive');
    const availableCount = countAvailable(vehicles, spanOf({ start: at, hours }));
    const problem =
      validateNewPeriod(rental, { start: at, hours }, station, now) ??
      (availableCount < quantity ? 'time_taken' : null);
    return problem && words.problem(problem, listingName(rental.vehicle), availableCount);
  }

  function getObstacle(): string | null {
    if (pendingQuery || dayOf(start) !== day) return t('when.choose');
    return (
      describeProblem(start) ?? (isAsBooked({ ...period, quantity }) ? t('change.nothing') : null)
    );
  }

  const footer = (
    <ConfirmBar
      summary={`${formatRentalName({ ...rental, quantity })} · ${format.dayTime(start, now)}`}
      returnAt={endOf(period)}
      totalOre={totalOre}
      depositOre={depositOre}
      obstacle={getObstacle()}
      warning={darkness ? t('dark.title') : undefined}
      actionLabel={t('common:save')}
      isBusy={change.isPending || change.isSuccess}
      onPress={() =>
        change.mutate({
          bookingId: rental.id,
          start,
          hours,
          quantity,
          seenPriceOre: totalOre,
          seenDepositOre: depositOre,
        })
      }
    />
  );

  return (
    <Screen title={t('change.title')} onBack={onBack} footer={footer} scrollRef={page}>
      {change.error && (
        <Banner
          status="danger"
          title={t(isTransientError(change.error.code) ? 'unanswered.title' : 'change.refused')}
          message={
            change.error.code.endsWith('_declined') ? t('change.declined') : errorText(change.error)
          }
        />
      )}
      <Card variant="tinted">
        <View accessible>
          <Text tone="muted">{t('change.current')}</Text>
          <Text variant="strong">{words.period(getPeriod(rental), now)}</Text>
          <Text>{`${formatRentalName(rental)} · ${format.money(rental.quoteOre)}`}</Text>
        </View>
      </Card>
      {cancelFeeOre > 0 && (
        <Banner title={t('change.keepsFee', { fee: format.money(cancelFeeOre) })} />
      )}
      {rental.serviceCode === 'bike_rental' && (
        <BikesStepper
          value={quantity}
          availableCount={countAvailable(vehicles, spanOf(period))}
          onChange={setQuantity}
        />
      )}
      <HoursStepper value={hours} onChange={setHours} />
      <StartPicker
        season={station.season}
        pendingQuery={pendingQuery}
        day={day}
        onDayChange={setDay}
        value={start}
        onChange={setStart}
        isDisabled={at => describeProblem(at) !== null}
      />
      <DarknessWarning darkness={darkness} />
    </Screen>
  );
}
