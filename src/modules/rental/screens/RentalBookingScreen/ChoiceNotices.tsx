import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { getBookedPoolKey, type Group } from '@domain/rental/availability';
import { formatRentalName, listingName } from '@domain/rental/names';
import { getPeriod } from '@domain/rental/period';
import { Banner, Column } from '@/components';
import { useRentalWords } from '../../hooks/useRentalWords';
import { Alternatives } from './Alternatives';
import type { Choice } from './choice';

interface Props {
  choice: Choice;
  /** The rider's own rentals at the chosen time. */
  overlapping: Rental[];
  onChooseGroup: (group: Group) => void;
  onChangeRental: (bookingId: string) => void;
}

/** What the app has replaced, what the rider has already, and why the choice cannot be booked. */
export function ChoiceNotices({
  choice,
  overlapping,
  onChooseGroup,
  onChangeRental,
}: Props): ReactElement {
  const { t } = useTranslation('rental');
  const words = useRentalWords();
  const { vehicle, group, replaced, problem, availableCount, calendar } = choice;
  const name = listingName(vehicle);
  const samePool = overlapping.find(
    rental => rental.stationId === vehicle.stationId && getBookedPoolKey(rental) === group.key,
  );
  const own = samePool ?? overlapping[0];
  // "Move to" would read as moving their rental, and book a second one.
  const isTakenByRider = samePool !== undefined && problem === 'time_taken';

  return (
    <>
      {replaced && (
        <Banner
          status="warning"
          icon="swap-horizontal"
          title={t('replaced.title', { name: replaced.name })}
          message={t('replaced.message', {
            name,
            seats: t('vehicle.seats', { count: vehicle.seats }),
          })}
        />
      )}
      {own && (
        <Banner
          icon="key-outline"
          title={t('own.title', { name: formatRentalName(own) })}
          message={words.period(getPeriod(own), calendar.now)}
          action={
            samePool?.state === 'confirmed'
              ? { label: t('own.change'), onPress: () => onChangeRental(samePool.id) }
              : undefined
          }
        />
      )}
      {problem && !isTakenByRider && (
        <Column gap="sm">
          <Banner status="warning" title={words.problem(problem, name, availableCount)} />
          <Alternatives choice={choice} onChooseGroup={onChooseGroup} />
        </Column>
      )}
    </>
  );
}
