import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, Segmented, TextScaleCap } from '@/components';
import type { ScreenProps } from '@/navigation/stack';
import { HEADER_TEXT_SCALE } from '@/theme';
import { usePlan } from '../../hooks/usePlan';
import { useRentalSearch } from '../../stores';
import { StationList } from './StationList';
import { StationMap } from './StationMap';
import { useStyles } from './styles';

export function StationsScreen({ navigation }: ScreenProps<'RentalStations'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('rental');
  const { tariff, stations, period, now } = usePlan();
  const [view, setView] = useState<'list' | 'map'>('list');
  const Stations = view === 'list' ? StationList : StationMap;

  function choose(stationId: string): void {
    useRentalSearch.setState({ stationId });
    navigation.goBack();
  }

  return (
    <Screen title={t('station.list')} onBack={navigation.goBack} scroll={false}>
      <View style={styles.views}>
        <TextScaleCap max={HEADER_TEXT_SCALE}>
          <Segmented
            label={t('station.view')}
            value={view}
            onChange={setView}
            options={[
              { value: 'list', label: t('station.asList'), icon: 'list' },
              { value: 'map', label: t('station.asMap'), icon: 'map-outline' },
            ]}
          />
        </TextScaleCap>
      </View>
      {tariff && (
        <Stations
          stations={stations}
          serviceCode={tariff.code}
          period={period}
          now={now}
          onChoose={choose}
        />
      )}
    </Screen>
  );
}
