import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { favouriteSchema, MAX_LABEL_LENGTH } from '@domain/account/favourites';
import type { ErrorCode } from '@domain/errors';
import { Button, FormField, Sheet, Text } from '@/components';
import { refusalText } from '@/i18n/errors';
import { problemText } from '@/components/FormField/fields';

const formSchema = favouriteSchema.pick({ label: true });

interface Props {
  title: string;
  address: string;
  label: string;
  /** A refusal keeps the sheet open, and shows beside the field. */
  onSave: (label: string) => ErrorCode | null;
  onClose: () => void;
}

export function LabelSheet({ title, address, label, onSave, onClose }: Props): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { label },
  });
  const submit = handleSubmit(typed => {
    const refusal = onSave(typed.label);
    if (refusal) setError('label', { message: refusalText(refusal) });
    else onClose();
  });

  return (
    <Sheet
      visible
      title={title}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={submit} />}
    >
      <Text tone="muted">{address}</Text>
      <FormField
        control={control}
        name="label"
        label={t('label')}
        errorText={problemText}
        maxLength={MAX_LABEL_LENGTH}
        counter
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
