import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import type { SocialProvider } from '../../providers/ports';
import { useServices } from '../../providers/services';
import { signInWithProvider } from '../../services/auth';
import { Failure } from '../shared/Failure';

const PROVIDERS: SocialProvider[] = ['apple', 'google'];

/** One button for each provider that the operator has configured. */
export function SocialButtons(): ReactElement {
  const { t } = useTranslation('account');
  const { firebase, socialSignIn } = useServices();
  const attempt = useMutation({
    mutationFn: (provider: SocialProvider) => signInWithProvider(firebase, socialSignIn, provider),
  });
  return (
    <>
      <Failure error={attempt.error} />
      {PROVIDERS.filter(provider => socialSignIn[provider]).map(provider => (
        <Button
          key={provider}
          variant="outlined"
          icon={`logo-${provider}`}
          label={t(`signIn.${provider}`)}
          busy={attempt.isPending && attempt.variables === provider}
          onPress={() => attempt.mutate(provider)}
        />
      ))}
    </>
  );
}
