import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_DEPOSIT_REASON_LENGTH } from '@domain/rental/booking';
import { bookedName } from '@domain/rental/names';
import { chargeableLateHours, rentalFare } from '@domain/rental/terms';
import { Banner, Button, Checkbox, Column, FormField, Sheet, Stepper, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { errorText } from '@/i18n/errors';
import { FareBreakdown } from '@/modules/booking';
import { useRentalWords } from '@/modules/rental';
import { parseKroner, takeBackSchema, type TakeBackForm } from './forms';
import { useTask, type TaskProps } from './task';

export function TakeBackSheet({ rental, now, onClose }: TaskProps): ReactElement {
  const { t } = useTranslation('host');
  const words = useRentalWords();
  const { tariff } = rental;
  const deposit = useFormat().money(tariff.depositOre);
  const takeBack = useTask('takeBackRental', t('takeBack.done'), onClose);
  const [addedHours, setAddedHours] = useState(0);
  const { control, handleSubmit } = useForm<TakeBackForm>({
    resolver: zodResolver(takeBackSchema(tariff.depositOre)),
    defaultValues: { keeping: false, amount: '', reason: '' },
  });
  const { value: keeping, onChange: setKeeping } = useController({
    control,
    name: 'keeping',
  }).field;
  const [amount, reason] = useWatch({ control, name: ['amount', 'reason'] });

  const mostLateHours = chargeableLateHours(rental, now);
  const lateHours = Math.min(addedHours, mostLateHours);
  const depositKeptOre = keeping ? (parseKroner(amount) ?? 0) : 0;
  const submit = handleSubmit(() =>
    takeBack.mutate({
      bookingId: rental.id,
      lateHours,
      depositKept: keeping ? { amountOre: depositKeptOre, reason } : null,
    }),
  );

  return (
    <Sheet
      visible
      title={t('takeBack.title', { name: bookedName(rental.vehicle) })}
      unsaved={keeping && reason !== ''}
      footer={<Button label={t('takeBack.confirm')} busy={takeBack.isPending} onPress={submit} />}
      onClose={onClose}
    >
      {takeBack.error && <Banner status="danger" title={errorText(takeBack.error)} />}
      {mostLateHours > 0 && (
        <Column gap="sm">
          <Text variant="strong">{t('takeBack.lateHours')}</Text>
          <Stepper
            label={t('takeBack.lateHours')}
            value={lateHours}
            valueText={words.hours(lateHours)}
            min={0}
            max={mostLateHours}
            onChange={setAddedHours}
          />
        </Column>
      )}
      {tariff.depositOre > 0 && (
        <Checkbox label={t('takeBack.keep')} value={keeping} onChange={setKeeping} />
      )}
      {keeping && (
        <>
          <FormField
            control={control}
            name="amount"
            label={t('takeBack.amount')}
            hint={t('takeBack.amountHint', { deposit })}
            errorText={t('takeBack.amountError', { deposit })}
            inputMode="decimal"
          />
          <FormField
            control={control}
            name="reason"
            label={t('takeBack.reason')}
            hint={t('takeBack.reasonHint')}
            errorText={t('takeBack.reasonError')}
            maxLength={MAX_DEPOSIT_REASON_LENGTH}
          />
        </>
      )}
      <FareBreakdown
        lines={rentalFare(tariff, rental.rentalHours, { lateHours, depositKeptOre }).lines}
      />
    </Sheet>
  );
}
