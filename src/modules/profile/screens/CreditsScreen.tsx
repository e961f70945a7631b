import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Screen, Text } from '@/components';
import { openWebPage } from '@/components/links';
import type { ScreenProps } from '@/navigation/stack';
import { EnturLogo } from '../components/EnturLogo/EnturLogo';

const LICENCE_URLS = {
  'ODbL 1.0': 'https://www.openstreetmap.org/copyright',
  'CC BY 4.0': 'https://creativecommons.org/licenses/by/4.0/',
  CC0: 'https://creativecommons.org/publicdomain/zero/1.0/',
  NLOD: 'https://data.norge.no/nlod/',
  'OFL 1.1': 'https://openfontlicense.org/',
};

const SOURCES = [
  { id: 'openStreetMap', name: '© OpenStreetMap contributors', licence: 'ODbL 1.0' },
  { id: 'geoNames', name: 'GeoNames', licence: 'CC BY 4.0' },
  { id: 'kartverket', name: '© Kartverket', licence: 'CC BY 4.0' },
  { id: 'entur', name: 'Data made available by Entur', licence: 'NLOD' },
  { id: 'naturalEarth', name: 'Natural Earth', licence: 'publicDomain' },
  { id: 'ourAirports', name: 'OurAirports', licence: 'publicDomain' },
  { id: 'wikidata', name: 'Wikidata', licence: 'CC0' },
  { id: 'yr', name: 'Yr (MET Norway and NRK)', licence: 'CC BY 4.0' },
  { id: 'kyogre', name: 'Kyogre, © Orca Labs', licence: undefined },
  { id: 'type', name: 'Inter', licence: 'OFL 1.1' },
] as const;

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'credits' });
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <Text tone="muted">{t('intro')}</Text>
      <ListGroup>
        {SOURCES.map(({ id, name, licence }) =>
          licence === 'publicDomain' ? (
            <ListRow key={id} title={name} detail={t(id)} description={t(licence)} />
          ) : (
            <ListRow
              key={id}
              title={name}
              detail={t(id)}
              description={licence}
              trailing={id === 'entur' && <EnturLogo />}
              onPress={licence && (() => openWebPage(LICENCE_URLS[licence]))}
            />
          ),
        )}
        <ListRow title="Fjordvei" detail={t('own')} />
      </ListGroup>
    </Screen>
  );
}
