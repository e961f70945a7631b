import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MIN_PASSWORD_LENGTH, type Credentials } from '@domain/account/profile';
import { EmailField, PasswordField } from '@/components/FormField/fields';

interface Props {
  form: UseFormReturn<Credentials>;
  newPassword?: boolean;
  onSubmit: () => void;
}

export function CredentialFields({ form, newPassword, onSubmit }: Props): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete={newPassword ? 'new-password' : 'current-password'}
        hint={newPassword ? t('signUp.passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
