import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Rental } from '@domain/booking/booking';
import { endOf } from '@domain/rental/period';
import { extensionProblem, possibleLengths, rentalFare } from '@domain/rental/terms';
import { dayOf, MINUTE } from '@domain/shared/time';
import { Banner, Button, LabelValue, Sheet, showToast, Stepper, QueryState } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText, refusalText } from '@/i18n/errors';
import { useNow } from '@/services/useNow';
import { useFleet } from '../../hooks/useFleet';
import { useCatalogue } from '../../hooks/useCatalogue';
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
  const catalogue = useCatalogue();
  // Refetched on every open: a cached conflict would refuse an extension that is now possible.
  const fleet = useFleet(rental.stationId, rental.serviceCode, dayOf(rental.scheduledFor), {
    staleTime: 0,
  });
  const extend = useRentalCommand('extendRental', { onSuccess: () => showToast(t('extend.done')) });
  const [step, setStep] = useState(0);

  const openingHours =
    catalogue.data?.stations.find(({ id }) => id === rental.stationId)?.openingHours ?? null;
  const vehicle = catalogue.data && fleet.data?.find(({ id }) => id === rental.vehicleId);
  const lengths = vehicle ? possibleLengths(rental, vehicle.taken, openingHours, now) : [];
  const hours = lengths[step] ?? lengths.at(-1);

  function obstacle(): ReactElement {
    if (!catalogue.data || !fleet.data)
      return <QueryState query={catalogue.data ? fleet : catalogue} />;
    const problem = vehicle
      ? extensionProblem(rental, rental.rentalHours + 1, openingHours, now)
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
    <Sheet visible title={t('extend.title')} footer={footer} onClose={onClose}>
      {extend.error && (
        <Banner
          status="danger"
          title={
            extend.error.code === 'card_declined' ? t('extend.declined') : errorText(extend.error)
          }
        />
      )}
      {hours === undefined ? (
        obstacle()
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
            value={format.money(rentalFare(rental.tariff, added).totalOre)}
          />
        </>
      )}
    </Sheet>
  );
}
