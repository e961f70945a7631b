import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { endOf } from '@domain/rental/period';
import { calculateRentalFare, listExtensionLengths, validateNewPeriod } from '@domain/rental/terms';
import { dayOf, MINUTE } from '@domain/shared/time';
import { Banner, Button, LabelValue, Sheet, showToast, Stepper, QueryState } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText, refusalText } from '@/i18n/errors';
import { useNow } from '@/services/useNow';
import { useBookedPool } from '../../hooks/useBookedPool';
import { useRentalCommand } from '../../hooks/useRentalCommand';
import { useRentalWords } from '../../hooks/useRentalWords';

interface Props {
  rental: Rental;
  onClose: () => void;
}

export function ExtendSheet({ rental, onClose }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const format = useFormat();
  const words = useRentalWords();
  const now = useNow(MINUTE);
  const { vehicles, station, pendingQuery } = useBookedPool(rental, dayOf(rental.scheduledFor));
  const extend = useRentalCommand('extendRental', { onSuccess: () => showToast(t('extend.done')) });
  const [step, setStep] = useState(0);

  const lengths = pendingQuery ? [] : listExtensionLengths(rental, vehicles, station, now);
  const hours = lengths[step] ?? lengths.at(-1);

  function renderObstacle(): ReactElement {
    if (pendingQuery) return <QueryState query={pendingQuery} />;
    const oneMoreHour = { start: rental.scheduledFor, hours: rental.rentalHours + 1 };
    const problem =
      vehicles.length > 0
        ? validateNewPeriod(rental, oneMoreHour, station, now)
        : 'vehicle_inactive';
    return (
      <Banner
        title={t('extend.impossible')}
        message={
          problem && problem !== 'extension_too_short' ? refusalText(problem) : t('extend.taken')
        }
      />
    );
  }

  const added = (hours ?? 0) - rental.rentalHours;
  const footer = hours !== undefined && (
    <Button
      label={t('extend.confirm', { hours: words.hours(added) })}
      busy={extend.isPending || extend.isSuccess}
      onPress={() => extend.mutate({ bookingId: rental.id, hours })}
    />
  );

  return (
    <Sheet
      visible
      title={t('extend.title')}
      footer={footer}
      busy={extend.isPending}
      onClose={onClose}
    >
      {extend.error && (
        <Banner
          status="danger"
          title={
            extend.error.code === 'card_declined' ? t('extend.declined') : errorText(extend.error)
          }
        />
      )}
      {hours === undefined ? (
        renderObstacle()
      ) : (
        <>
          <Stepper
            label={t('extend.more')}
            value={lengths.indexOf(hours)}
            valueText={`+ ${words.hours(added)}`}
            min={0}
            max={lengths.length - 1}
            onChange={setStep}
          />
          <LabelValue
            label={t('extend.newReturn')}
            value={format.dayTime(endOf({ start: rental.scheduledFor, hours }), now)}
          />
          <LabelValue
            total
            label={t('extend.cost')}
            value={format.money(
              calculateRentalFare(rental.tariff, { hours: added, quantity: rental.quantity })
                .totalOre,
            )}
          />
        </>
      )}
    </Sheet>
  );
}
