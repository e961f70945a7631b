import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_DEPOSIT_REASON_LENGTH } from '@domain/rental/booking';
import { calculateDepositOre } from '@domain/rental/deposit';
import { formatRentalName } from '@domain/rental/names';
import { calculateReturnFare, chargeableLateHours } from '@domain/rental/terms';
import { Button, Checkbox, Column, FormField, Sheet, Stepper, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { FareBreakdown } from '@/modules/booking';
import { useRentalWords } from '@/modules/rental';
import { serverNow } from '@/services/serverClock';
import { enqueueReturn } from '../../returns';
import { useHosted } from '../../store';
import { BikeNumbers } from './BikeNumbers';
import { createTakeBackForm, parseKroner, takeBackSchema, type TakeBackForm } from './forms';
import type { TaskProps } from './task';

export function TakeBackSheet({ rental, now, onClose }: TaskProps): ReactElement {
  const { t } = useTranslation('host');
  const words = useRentalWords();
  const depositOre = calculateDepositOre(rental);
  const deposit = useFormat().money(depositOre);
  // A return that the server refused is taken up with its time and what was typed.
  const refused = useHosted(
    state => state.refusedReturns.find(({ input }) => input.bookingId === rental.id)?.input,
  );
  const [addedHours, setAddedHours] = useState(refused?.lateHours ?? 0);
  const { control, handleSubmit } = useForm<TakeBackForm>({
    resolver: zodResolver(takeBackSchema(depositOre)),
    defaultValues: createTakeBackForm(refused?.depositKept ?? null),
  });
  const { value: keeping, onChange: setKeeping } = useController({
    control,
    name: 'keeping',
  }).field;
  const [amount, reason] = useWatch({ control, name: ['amount', 'reason'] });

  const mostLateHours = chargeableLateHours(rental, refused?.returnedAt ?? now);
  const lateHours = Math.min(addedHours, mostLateHours);
  const depositKept = keeping ? { amountOre: parseKroner(amount) ?? 0, reason } : null;
  const submit = handleSubmit(() => {
    const returnedAt = refused?.returnedAt ?? serverNow();
    enqueueReturn({ bookingId: rental.id, lateHours, depositKept, returnedAt });
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('takeBack.title', { name: formatRentalName(rental) })}
      unsaved={keeping && reason !== ''}
      footer={<Button label={t('takeBack.confirm')} onPress={submit} />}
      onClose={onClose}
    >
      <BikeNumbers rental={rental} />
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
      {depositOre > 0 && (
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
      <FareBreakdown lines={calculateReturnFare(rental, { lateHours, depositKept }).lines} />
    </Sheet>
  );
}
