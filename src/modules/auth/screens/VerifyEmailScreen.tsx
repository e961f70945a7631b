import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VERIFICATION_COOLDOWN_MS } from '@domain/account/signIn';
import { CommandError } from '@domain/errors';
import { SECOND } from '@domain/shared/time';
import { Button, Column, Failure, HeroScreen, showToast, Text, Wordmark } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { serverNow } from '@/services/serverClock';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';
import { useCommand } from '@/services/useCommand';
import { useNow } from '@/services/useNow';
import { checkVerification, signedInEmail } from '../queries';
import { useVerificationMail } from '../store';
import { OtherAccountButton } from './OtherAccountButton';

const CHECK_INTERVAL = 3 * SECOND;

export function VerifyEmailScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { firebase } = useServices();
  const language = useLanguage();
  const wasSent = useVerificationMail(state => state.sent);

  useQuery({
    queryKey: ['verification'],
    queryFn: () => checkVerification(firebase),
    refetchInterval: CHECK_INTERVAL,
  });
  const check = useAction({
    mutationFn: async () => {
      if (!(await checkVerification(firebase))) throw new CommandError('email_unverified');
    },
  });

  const { mutate: send, ...mail } = useCommand('sendVerification', {
    onSuccess: () => useVerificationMail.setState({ sent: true }),
    onSettled(_result, error) {
      if (error?.code === 'unreachable') return;
      useVerificationMail.setState({ cooldownEndsAt: serverNow() + VERIFICATION_COOLDOWN_MS });
    },
  });
  useEffect(() => {
    if (!useVerificationMail.getState().sent) send({ language });
  }, [send, language]);

  function resend(): void {
    check.reset();
    send({ language }, { onSuccess: () => showToast(t('verify.resent')) });
  }

  const progress = wasSent ? 'sent' : 'sending';
  const status = mail.isError ? 'failed' : progress;
  return (
    <HeroScreen
      top={<Wordmark onHero />}
      title={t(status === 'sent' ? 'verify.title' : 'verify.unsentTitle')}
    >
      <Text>{t(`verify.${status}`, { email: signedInEmail(firebase) })}</Text>
      <Column gap="sm">
        <Failure error={mail.error ?? check.error} />
        {status === 'sent' && (
          <Button label={t('verify.check')} busy={check.isPending} onPress={check.mutate} />
        )}
        <ResendButton busy={mail.isPending} onPress={resend} />
        <OtherAccountButton />
      </Column>
    </HeroScreen>
  );
}

function ResendButton(props: { busy: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const remainingMs = useVerificationMail(state => state.cooldownEndsAt) - useNow(SECOND);
  const seconds = Math.ceil(Math.min(remainingMs, VERIFICATION_COOLDOWN_MS) / SECOND);
  return (
    <Button
      {...props}
      variant="outlined"
      label={seconds > 0 ? t('verify.resendIn', { seconds }) : t('verify.resend')}
      disabled={seconds > 0}
    />
  );
}
