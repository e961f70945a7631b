import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SEARCH_MS } from '@domain/ride/dispatch';
import { SECOND } from '@domain/shared/time';
import { Column, ProgressBar, Text } from '@/components';
import { useNow } from '@/services/useNow';

export function SearchProgress({ startedAt }: { startedAt: number }): ReactElement {
  const { t } = useTranslation('ride');
  const share = (useNow(SECOND) - startedAt) / SEARCH_MS;
  return (
    <Column gap="sm">
      <Text variant="strong" role="heading">
        {t('live.searchTakes')}
      </Text>
      <ProgressBar label={t('live.searchTakes')} value={Math.min(Math.max(share, 0), 1)} />
    </Column>
  );
}
