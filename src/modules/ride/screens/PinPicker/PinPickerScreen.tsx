import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import { Button, IconButton, Screen, LiveText } from '@/components';
import { refusalText } from '@/i18n/errors';
import { TripMap } from '@/map/TripMap';
import type { ScreenProps } from '@/navigation/stack';
import { SavePlaceSheet } from '@/modules/favourites';
import { useChoosePlace } from '../../hooks/useChoosePlace';
import { useHere, useNamedPoint } from '../../hooks/useNamedPoint';
import { useDraft } from '../../stores/draft';

const REST_MS = 300;

export function PinPickerScreen({ navigation, route }: ScreenProps<'PinPicker'>): ReactElement {
  const { t } = useTranslation('ride');
  const { end } = route.params;
  const here = useHere();
  const choosePlace = useChoosePlace(here);
  const [start] = useState(() => useDraft.getState()[end] ?? useDraft.getState().pickup ?? here);
  const [centre, setCentre] = useState<Point | null>(start && { lat: start.lat, lng: start.lng });
  const [saving, setSaving] = useState(false);
  const place = useNamedPoint(centre, REST_MS);
  const outside = place?.inNorway === false;
  const unusable = !place || outside;

  function choose(): void {
    const missing = choosePlace(end, place);
    if (missing) navigation.popTo('PlaceSearch', { end: missing });
  }

  return (
    <Screen
      title={t('search.onMap')}
      onBack={navigation.goBack}
      action={
        <IconButton
          icon="star-outline"
          variant="outlined"
          label={t('pin.save')}
          disabled={unusable}
          onPress={() => setSaving(true)}
        />
      }
      scroll={false}
      footer={
        <>
          <LiveText variant="strong" tone={outside ? 'danger' : 'default'} align="center">
            {outside ? refusalText('outside_service_area') : (place?.label ?? t('pin.hint'))}
          </LiveText>
          <Button label={t(`pin.${end}`)} disabled={unusable} onPress={choose} />
        </>
      }
    >
      <TripMap focus={start ? [start] : []} onCentreChange={setCentre} />
      <SavePlaceSheet place={saving ? place : null} onClose={() => setSaving(false)} />
    </Screen>
  );
}
