import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { detailsSchema, formatPhone, getChangedDetails } from '@domain/account/profile';
import type { User } from '@domain/account/user';
import { Button, Sheet } from '@/components';
import { useServices } from '@/services/services';
import { editProfile } from '../store';
import { EmailField, NameField, PhoneField } from '@/components/FormField/fields';

export function DetailsSheet({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['profile', 'account', 'common']);
  const { firebase } = useServices();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      name: user.name,
      phone: formatPhone(user.phone),
      receiptEmail: user.receiptEmail,
    },
  });
  // Another device may change the other fields while the sheet is open.
  const [userAtOpen] = useState(user);
  const submit = handleSubmit(details => {
    const edit = getChangedDetails(userAtOpen, details);
    if (Object.keys(edit).length > 0) editProfile(firebase, edit);
    onClose();
  });

  return (
    <Sheet
      visible
      title={t('details')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} onPress={submit} />}
    >
      <NameField control={control} name="name" onSubmitEditing={() => setFocus('phone')} />
      <PhoneField control={control} name="phone" />
      <EmailField
        control={control}
        name="receiptEmail"
        label={t('account:fields.receiptEmail')}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
