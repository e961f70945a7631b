import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PICKUP_CODE_LENGTH } from '@domain/rental/booking';
import { formatRentalName } from '@domain/rental/names';
import { Banner, Button, Checkbox, FormField, Segmented, Sheet } from '@/components';
import { errorText, refusalText } from '@/i18n/errors';
import { useOnline } from '@/services/connectionStore';
import { BikeNumbers } from './BikeNumbers';
import { handOverSchema, type HandOverForm } from './forms';
import { useTask, type TaskProps } from './task';

export function HandOverSheet({ rental, onClose }: TaskProps): ReactElement {
  const { t } = useTranslation('host');
  const isOnline = useOnline();
  const handOver = useTask(
    'handOverRental',
    t('handOver.done'),
    onClose,
    () => rental.state === 'active',
  );
  const { control, handleSubmit, setError } = useForm<HandOverForm>({
    resolver: zodResolver(handOverSchema(rental)),
    defaultValues: { by: 'code', code: '', idChecked: false, licenceChecked: false },
  });
  const { value: by, onChange: setBy } = useController({ control, name: 'by' }).field;
  const { name } = rental.rider;

  const submit = handleSubmit(({ code, licenceChecked }) =>
    handOver.mutate(
      {
        bookingId: rental.id,
        proof: by === 'code' ? { code } : { idChecked: true },
        licenceChecked,
      },
      {
        onError(error) {
          if (error.code === 'wrong_code')
            setError('code', { message: error.code }, { shouldFocus: true });
          if (error.code === 'code_locked') setBy('id');
        },
      },
    ),
  );

  const tickBox = (
    box: 'idChecked' | 'licenceChecked',
    label: string,
    error: string,
  ): ReactElement => (
    <Controller
      control={control}
      name={box}
      render={({ field, fieldState }) => (
        <Checkbox
          label={label}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error && error}
        />
      )}
    />
  );

  return (
    <Sheet
      visible
      title={t('handOver.title', { name: formatRentalName(rental) })}
      footer={
        <Button
          label={t('handOver.action')}
          busy={handOver.isPending}
          disabled={!isOnline}
          onPress={submit}
        />
      }
      busy={handOver.isPending}
      onClose={onClose}
    >
      {!isOnline && (
        <Banner
          status="warning"
          icon="cloud-offline-outline"
          title={t('handOver.needsSignal')}
          message={t('handOver.needsSignalReason')}
        />
      )}
      {isOnline && handOver.error && handOver.error.code !== 'wrong_code' && (
        <Banner status="danger" title={errorText(handOver.error)} />
      )}
      <BikeNumbers rental={rental} />
      <Segmented
        label={t('handOver.proof')}
        value={by}
        onChange={setBy}
        options={[
          { value: 'code', label: t('handOver.byCode') },
          { value: 'id', label: t('handOver.byId') },
        ]}
      />
      {by === 'code' ? (
        <FormField
          control={control}
          name="code"
          label={t('handOver.code')}
          hint={t('handOver.codeHint', { name })}
          errorText={fault =>
            fault === 'wrong_code'
              ? refusalText(fault)
              : t('handOver.codeError', { digits: PICKUP_CODE_LENGTH })
          }
          inputMode="numeric"
          autoComplete="off"
          onSubmitEditing={() => void submit()}
        />
      ) : (
        tickBox('idChecked', t('handOver.idChecked', { name }), t('handOver.idError'))
      )}

      {rental.declaration &&
        tickBox(
          'licenceChecked',
          t(`handOver.licence.${rental.declaration}`),
          refusalText('licence_unchecked'),
        )}
    </Sheet>
  );
}
