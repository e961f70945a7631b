import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, Text } from '@/components';
import type { ScreenProps } from '@/navigation/stack';

const PUBLIC_DOMAIN = 'publicDomain';

const SOURCES = [
  { gives: 'openStreetMap', name: '© OpenStreetMap contributors', licence: 'ODbL 1.0' },
  { gives: 'geoNames', name: 'GeoNames', licence: 'CC BY 4.0' },
  { gives: 'kartverket', name: '© Kartverket', licence: 'CC BY 4.0' },
  { gives: 'entur', name: 'Entur', licence: 'NLOD' },
  { gives: 'naturalEarth', name: 'Natural Earth', licence: PUBLIC_DOMAIN },
  { gives: 'ourAirports', name: 'OurAirports', licence: PUBLIC_DOMAIN },
  { gives: 'wikidata', name: 'Wikidata', licence: 'CC0' },
  { gives: 'yr', name: 'Yr', licence: undefined },
  { gives: 'kyogre', name: 'Kyogre (orcalabs)', licence: undefined },
  { gives: 'type', name: 'Inter', licence: 'OFL 1.1' },
] as const;

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'credits' });
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Text tone="muted">{t('intro')}</Text>
      <ListGroup>
        {SOURCES.map(({ gives, name, licence }) => (
          <ListRow
            key={gives}
            title={name}
            detail={t(gives)}
            description={licence === PUBLIC_DOMAIN ? t(licence) : licence}
          />
        ))}
        <ListRow title="Fjordvei" detail={t('own')} />
      </ListGroup>
    </Screen>
  );
}
