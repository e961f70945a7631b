import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '@domain/account/profile';
import { Button, EmptyState, Screen, Text, Failure } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { useCommand } from '@/services/useCommand';
import type { AuthScreenProps } from '../navigation/authStack';
import { EmailField } from '@/components/FormField/fields';

const formSchema = signInSchema.pick({ email: true });

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('account');
  const language = useLanguage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: route.params.email },
  });
  const reset = useCommand('sendPasswordReset');
  const submit = handleSubmit(({ email }) => reset.mutate({ email, language }));

  return (
    <Screen title={t('reset.title')} onBack={navigation.goBack}>
      {reset.isSuccess ? (
        <EmptyState
          icon="mail-unread-outline"
          title={t('verify.title')}
          message={t('reset.sent', { email: reset.variables.email })}
          action={{ label: t('reset.back'), onPress: navigation.goBack }}
        />
      ) : (
        <>
          <Text tone="muted">{t('reset.intro')}</Text>
          <EmailField
            control={control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={() => submit()}
          />
          <Failure error={reset.error} />
          <Button label={t('reset.submit')} busy={reset.isPending} onPress={submit} />
        </>
      )}
    </Screen>
  );
}
