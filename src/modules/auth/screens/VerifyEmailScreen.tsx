import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommandError } from '@domain/errors';
import { SECOND } from '@domain/shared/time';
import { Button, Column, HeroScreen, showToast, Text, Wordmark, Failure } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/services';
import { checkVerification, signedInEmail } from '../queries';
import { useCommand } from '@/services/useCommand';
import { useVerificationMail } from '../store';
import { OtherAccountButton } from './OtherAccountButton';

const CHECK_INTERVAL = 3 * SECOND;

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  const language = useLanguage();

  useQuery({
    queryKey: ['verification'],
    queryFn: () => checkVerification(firebase),
    refetchInterval: CHECK_INTERVAL,
  });
  const check = useMutation({
    mutationFn: async () => {
      if (!(await checkVerification(firebase))) throw new CommandError('email_unverified');
    },
  });

  const { mutate: send, ...mail } = useCommand('sendVerification', {
    onSuccess: () => useVerificationMail.setState({ sent: true }),
  });
  useEffect(() => {
    if (!useVerificationMail.getState().sent) send({ language });
  }, [send, language]);

  function resend(): void {
    check.reset();
    send({ language }, { onSuccess: () => showToast(t('verify.resent')) });
  }

  return (
    <HeroScreen top={<Wordmark onHero />} title={t('verify.title')}>
      <Text>{t('verify.message', { email: signedInEmail(firebase) })}</Text>
      <Column gap="sm">
        <Failure error={mail.error ?? check.error} />
        <Button label={t('verify.check')} busy={check.isPending} onPress={check.mutate} />
        <Button
          variant="outlined"
          label={t('verify.resend')}
          busy={mail.isPending}
          onPress={resend}
        />
        <OtherAccountButton />
      </Column>
    </HeroScreen>
  );
}
