import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Divider, Fill, Row, Text, Failure } from '@/components';
import type { SocialProvider } from '@/services/ports';
import { useServices } from '@/services/services';
import { useAction } from '@/services/useAction';
import { signInWithProvider } from '../queries';

const PROVIDERS: SocialProvider[] = ['apple', 'google'];

/** One button for each provider that the operator has configured. */
export function SocialButtons(): ReactElement | null {
  const { t } = useTranslation('account');
  const { firebase, socialSignIn } = useServices();
  const attempt = useAction({
    mutationFn: (provider: SocialProvider) => signInWithProvider(firebase, socialSignIn, provider),
  });
  const configured = PROVIDERS.filter(provider => socialSignIn[provider]);
  if (configured.length === 0) return null;

  return (
    <>
      <Row gap="md">
        <Fill>
          <Divider />
        </Fill>
        <Text tone="muted">{t('signIn.or')}</Text>
        <Fill>
          <Divider />
        </Fill>
      </Row>
      <Failure error={attempt.error} />
      {configured.map(provider => (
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
