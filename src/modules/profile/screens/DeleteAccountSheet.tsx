import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '@domain/account/profile';
import { errorCodeOf } from '@domain/errors';
import { Banner, ConfirmSheet, showToast } from '@/components';
import { PasswordField } from '@/components/FormField/fields';
import { errorText, refusalText } from '@/i18n/errors';
import {
  getSignInMethod,
  reauthenticateAndRevoke,
  reauthenticateWithPassword,
  signOut,
} from '@/modules/auth';
import { call } from '@/services/commands';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';

const formSchema = signInSchema.pick({ password: true });

function isSignInRequired(error: unknown): boolean {
  return errorCodeOf(error) === 'recent_sign_in_required';
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'deletion' });
  const { firebase, socialSignIn } = useServices();
  const method = getSignInMethod(firebase, socialSignIn);
  // Apple's token can be revoked only with the code of a new sign-in.
  const [needsSignIn, setNeedsSignIn] = useState(method === 'apple');
  const needsPassword = needsSignIn && method === 'password';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { password: '' },
  });

  /** False if the user backs out of the provider's dialog. */
  async function confirmIdentity(password: string): Promise<boolean> {
    if (!needsSignIn || !method) return true;
    if (method !== 'password') return reauthenticateAndRevoke(firebase, socialSignIn, method);
    await reauthenticateWithPassword(firebase, password);
    return true;
  }

  const deletion = useAction({
    async mutationFn(password: string) {
      if (!(await confirmIdentity(password))) return;
      await call(firebase, 'deleteAccount', {});
      await signOut(firebase);
      showToast(t('done'));
    },
    onError(error) {
      if (isSignInRequired(error)) setNeedsSignIn(true);
    },
  });
  const submit = needsPassword
    ? handleSubmit(({ password }) => deletion.mutate(password))
    : () => deletion.mutate('');
  const { error } = deletion;

  return (
    <ConfirmSheet
      visible
      danger
      title={t('title')}
      message={needsPassword ? undefined : t('message')}
      confirmLabel={t('confirm')}
      busy={deletion.isPending}
      disabled={needsSignIn && !method}
      error={error && !isSignInRequired(error) ? errorText(error) : undefined}
      onConfirm={submit}
      onClose={onClose}
    >
      {needsSignIn && (
        <Banner
          icon="lock-closed-outline"
          title={refusalText('recent_sign_in_required')}
          message={method === 'password' ? undefined : t(`signIn.${method ?? 'elsewhere'}`)}
        />
      )}
      {needsPassword && (
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          onSubmitEditing={() => submit()}
        />
      )}
    </ConfirmSheet>
  );
}
