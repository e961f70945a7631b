import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signUpSchema, type Credentials } from '@domain/account/profile';
import { Button, Screen, Text, Failure } from '@/components';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';
import { LegalLinks } from '../components/LegalLinks';
import { signUp } from '../queries';
import type { AuthScreenProps } from '../navigation/authStack';
import { CredentialFields } from './CredentialFields';

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const attempt = useAction({ mutationFn: (login: Credentials) => signUp(firebase, login) });
  const submit = form.handleSubmit(login => attempt.mutate(login));

  return (
    <Screen title={t('signUp.title')} onBack={navigation.goBack}>
      <Text tone="muted">{t('signUp.intro')}</Text>
      <CredentialFields form={form} newPassword onSubmit={submit} />
      <Failure error={attempt.error} />
      <Button label={t('signUp.submit')} busy={attempt.isPending} onPress={submit} />
      <LegalLinks />
    </Screen>
  );
}
