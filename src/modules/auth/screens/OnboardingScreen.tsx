import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { contactSchema } from '@domain/account/profile';
import { Button, Column, HeroScreen, Wordmark, Failure } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/services';
import { LegalLinks } from '../components/LegalLinks';
import { nameFromProvider } from '../queries';
import { useCommand } from '@/services/useCommand';
import { NameField, PhoneField } from '@/components/FormField/fields';
import { OtherAccountButton } from './OtherAccountButton';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  const language = useLanguage();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(contactSchema),
    defaultValues: { name: nameFromProvider(firebase), phone: '' },
  });
  const create = useCommand('createAccount');
  const submit = handleSubmit(contact => create.mutate({ ...contact, language }));

  return (
    <HeroScreen
      top={<Wordmark onHero />}
      title={t('onboarding.title')}
      subtitle={t('onboarding.subtitle')}
    >
      <NameField control={control} name="name" onSubmitEditing={() => setFocus('phone')} />
      <PhoneField control={control} name="phone" onSubmitEditing={() => submit()} />
      <Column gap="sm">
        <Failure error={create.error} />
        <Button
          label={t('onboarding.submit')}
          busy={create.isPending || create.isSuccess}
          onPress={submit}
        />
        <OtherAccountButton />
      </Column>
      <LegalLinks />
    </HeroScreen>
  );
}
