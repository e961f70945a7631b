import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OFFER_MS } from '@domain/ride/dispatch';
import { SECOND } from '@domain/shared/time';
import { Fill, ProgressBar, Row, Text } from '@/components';
import { useNow } from '@/services/useNow';

const HURRY_MS = 10 * SECOND;

export function Countdown({ expiresAt }: { expiresAt: number }): ReactElement {
  const { t } = useTranslation('driver');
  const leftMs = Math.min(Math.max(expiresAt - useNow(200), 0), OFFER_MS);
  const tone = leftMs <= HURRY_MS ? 'danger' : 'primary';

  return (
    <Row gap="md">
      <Fill>
        <ProgressBar label={t('offer.timeLeft')} value={leftMs / OFFER_MS} tone={tone} />
      </Fill>
      <Text variant="heading" tone={tone} role="timer" tabular>
        {t('offer.seconds', { seconds: Math.ceil(leftMs / SECOND) })}
      </Text>
    </Row>
  );
}
