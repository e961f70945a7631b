import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FIELD_PROBLEMS, MAX_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/account/profile';
import { FormField, IconButton } from '..';
import { i18n } from '@/i18n';

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormField<Values>>,
  'label' | 'errorText'
>;

/** Words a schema's code. Any other message is in words already. */
export function problemText(message: string): string {
  const problem = FIELD_PROBLEMS.find(code => code === message);
  return problem ? i18n.t(`account:problems.${problem}`, { length: MIN_PASSWORD_LENGTH }) : message;
}

export function EmailField<Values extends FieldValues>(
  props: Props<Values> & { label?: string },
): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('fields.email')}
      errorText={problemText}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      label={t('fields.password')}
      errorText={problemText}
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

export function NameField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('fields.name')}
      errorText={problemText}
      autoComplete="name"
      autoCapitalize="words"
      maxLength={MAX_NAME_LENGTH}
      enterKeyHint="next"
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('fields.phone')}
      hint={t('fields.phoneHint')}
      errorText={problemText}
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  );
}
