import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/components';
import { openWebPage } from '@/components/links';
import { useServices } from '@/services/services';

/** The operator's terms and privacy notice. Shows nothing if neither is configured. */
export function LegalLinks(): ReactElement | null {
  const { t } = useTranslation('account');
  const { termsUrl, privacyUrl } = useServices().operator;
  if (!termsUrl && !privacyUrl) return null;
  return (
    <ListGroup>
      {!!termsUrl && (
        <ListRow
          icon="document-text-outline"
          title={t('legal.terms')}
          onPress={() => openWebPage(termsUrl)}
        />
      )}
      {!!privacyUrl && (
        <ListRow
          icon="lock-closed-outline"
          title={t('legal.privacy')}
          onPress={() => openWebPage(privacyUrl)}
        />
      )}
    </ListGroup>
  );
}
