import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signInSchema, type Credentials } from '@domain/account/profile';
import {
  Button,
  Column,
  Fill,
  HeroScreen,
  Icon,
  Row,
  Text,
  TextScaleCap,
  Wordmark,
  type IconName,
  Failure,
} from '@/components';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';
import { signIn } from '../queries';
import type { AuthScreenProps } from '../navigation/authStack';
import { CredentialFields } from './CredentialFields';
import { LanguageSwitch } from './LanguageSwitch';
import { SocialButtons } from './SocialButtons';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const attempt = useAction({ mutationFn: (login: Credentials) => signIn(firebase, login) });
  const submit = form.handleSubmit(login => attempt.mutate(login));
  const open = (screen: 'SignUp' | 'ResetPassword'): void =>
    navigation.navigate(screen, { email: form.getValues('email') });

  return (
    <HeroScreen
      title={t('signIn.title')}
      subtitle={t('signIn.subtitle')}
      top={
        <Row wrap spread>
          <Wordmark onHero />
          <LanguageSwitch />
        </Row>
      }
      hero={
        <Column gap="sm">
          <Claim icon="shield-checkmark-outline" text={t('signIn.safe')} />
          <Claim icon="leaf-outline" text={t('signIn.green')} />
        </Column>
      }
    >
      <Column>
        <CredentialFields form={form} onSubmit={submit} />
        <Column gap="sm">
          <Failure error={attempt.error} />
          <Button label={t('signIn.submit')} busy={attempt.isPending} onPress={submit} />
          <Button
            variant="outlined"

            label={t('signIn.create')}
            onPress={() => open('SignUp')}
          />
          <Button
            variant="plain"
            label={t('signIn.forgot')}
            onPress={() => open('ResetPassword')}
          />
          <SocialButtons />
        </Column>
      </Column>
    </HeroScreen>
  );
}

function Claim({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <TextScaleCap>
      <Row gap="md">
        <Icon name={icon} tone="onHero" />
        <Fill>
          <Text tone="onHero">{text}</Text>
        </Fill>
      </Row>
    </TextScaleCap>
  );
}
