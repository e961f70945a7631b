import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import { Button, Fill, IconButton, LiveText, Row, Screen, Text, TextScaleCap } from '@/components';
import { refusalText } from '@/i18n/errors';
import { TripMap } from '@/map/TripMap';
import { SavePlaceSheet } from '@/modules/favourites';
import type { ScreenProps } from '@/navigation/stack';
import { HEADER_TEXT_SCALE } from '@/theme';
import { useNamedPoint } from '../../hooks/useNamedPoint';
import { useStopLabel } from '../../hooks/useStopLabel';
import { useSubmitRouteForm } from '../../hooks/useSubmitRouteForm';
import { getFieldRole } from '../../planning/routeForm';
import { JumpSheet } from './JumpSheet';

const REST_MS = 300;

export function PinPickerScreen({ navigation, route }: ScreenProps<'PinPicker'>): ReactElement {
  const { t } = useTranslation('ride');
  const { form, start, typedLabel } = route.params;
  const getStopLabel = useStopLabel();
  const { choose } = useSubmitRouteForm(next => navigation.popTo('PlaceSearch', { form: next }));
  const [jump, setJump] = useState({ point: start, count: 0 });
  const [centre, setCentre] = useState(start);
  const [openSheet, setOpenSheet] = useState<'jump' | 'save' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const located = useNamedPoint(centre, REST_MS);
  const typedPlace =
    located && typedLabel ? { ...located, label: typedLabel, placedByHand: true } : null;
  const isOutside = located?.inNorway === false;
  const isUsable = located !== null && !isOutside;
  const locatedLabel = located ? getStopLabel(located) : t('pin.hint');

  function jumpTo(point: Point): void {
    setJump({ point, count: jump.count + 1 });
    setCentre(point);
    closeSheet();
  }

  function choosePin(): void {
    if (centre) choose(form, typedPlace ?? { ...centre, followsRider: false });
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
          disabled={!isUsable}
          onPress={() => setOpenSheet('save')}
        />
      }
      scroll={false}
      footer={
        <TextScaleCap max={HEADER_TEXT_SCALE}>
          <Row>
            <Fill>
              {!!typedLabel && <Text variant="strong">{t('pin.place', { text: typedLabel })}</Text>}
              <LiveText
                variant={typedLabel ? 'body' : 'strong'}
                tone={isOutside ? 'danger' : 'default'}
              >
                {isOutside ? refusalText('outside_service_area') : locatedLabel}
              </LiveText>
            </Fill>
            <IconButton
              icon="search"
              variant="tinted"
              label={t('pin.jump')}
              onPress={() => setOpenSheet('jump')}
            />
          </Row>
          <Button label={t(`pin.${getFieldRole(form)}`)} disabled={!isUsable} onPress={choosePin} />
        </TextScaleCap>
      }
    >
      {/* The key brings the map back also when the rider jumps to the same place again. */}
      <TripMap key={jump.count} focus={jump.point ? [jump.point] : []} onCentreChange={setCentre} />
      {openSheet === 'jump' && <JumpSheet from={centre} onJump={jumpTo} onClose={closeSheet} />}
      <SavePlaceSheet
        place={openSheet === 'save' ? (typedPlace ?? located) : null}
        onClose={closeSheet}
      />
    </Screen>
  );
}
