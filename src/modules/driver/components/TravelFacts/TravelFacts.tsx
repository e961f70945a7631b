import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TravelParty } from '@domain/ride/party';
import { Badge, Row } from '@/components';

interface Props {
  party: TravelParty;
  /** For where the stops themselves are not listed. */
  stopCount?: number;
  /** Further badges. */
  children?: ReactNode;
}

export function TravelFacts({ party, stopCount = 0, children }: Props): ReactElement {
  const { t } = useTranslation('driver');
  return (
    <Row wrap>
      {children}
      {stopCount > 0 && (
        <Badge icon="location-outline" label={t('party.stops', { count: stopCount })} />
      )}
      <Badge icon="people-outline" label={t('party.passengers', { count: party.passengers })} />
      {party.needs.map(need => (
        <Badge key={need} status="warning" label={t(`party.${need}`)} />
      ))}
    </Row>
  );
}
