import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/stack';

const SOURCES = [
  { gives: 'openStreetMap', name: '© OpenStreetMap contributors', licence: 'ODbL 1.0' },
  { gives: 'geoNames', name: 'GeoNames', licence: 'CC BY 4.0' },
  { gives: 'kartverket', name: '© Kartverket', licence: 'CC BY 4.0' },
  { gives: 'entur', name: 'Entur', licence: 'NLOD' },
  { gives: 'naturalEarth', name: 'Natural Earth', licence: null },
  { gives: 'ourAirports', name: 'OurAirports', licence: null },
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
            detail={`${t(gives)}. ${licence ?? t('publicDomain')}.`}
          />
        ))}
        <ListRow title="Fjordvei" detail={`${t('own')}.`} />
      </ListGroup>
    </Screen>
  );
}
