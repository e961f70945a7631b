import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import { locateOnDevice } from '@geo/device';
import { Button, Card, Column, Sheet, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { callNumber, shareText } from '@/components/links';
import { useLanguage } from '@/i18n/useLanguage';
import { usePosition } from '../../position';
import { degreesAndMinutes } from './degreesAndMinutes';

interface ContentProps {
  onWater: boolean;
  /** Used when the phone has no position of its own. */
  lastKnown: Point;
  /** The trip in words, for the share sheet. */
  details: string;
}

interface Props extends ContentProps {
  visible: boolean;
  onClose: () => void;
}

export function SafetySheet({ visible, onClose, ...content }: Props): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Sheet visible={visible} title={t('safety.title')} onClose={onClose}>
      <Content {...content} />
    </Sheet>
  );
}

function Content({ onWater, lastKnown, details }: ContentProps): ReactElement {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const here = usePosition(state => state.point);
  const point = here ?? lastKnown;
  const place = locateOnDevice(point, useLanguage()).label;
  const coordinates = `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;

  function inWords(direction: 'north' | 'east', angle: number): string {
    const { degrees, minutes } = degreesAndMinutes(angle);
    return t(`safety.${direction}`, { degrees, minutes: format.number(minutes, 3) });
  }

  return (
    <>
      <Card variant="tinted">
        <Column gap="xs">
          <Text tone="muted">{t(here ? 'safety.position' : 'safety.lastKnown')}</Text>
          <Text variant="heading" selectable>
            {inWords('north', point.lat)}
          </Text>
          <Text variant="heading" selectable>
            {inWords('east', point.lng)}
          </Text>
          <Text>{place}</Text>
        </Column>
      </Card>
      <Button
        label={t('safety.emergency')}
        icon="call"
        variant="danger"
        onPress={() => callNumber('112')}
      />
      {onWater && (
        <Button
          label={t('safety.coastRadio')}
          icon="help-buoy"
          variant="danger"
          onPress={() => callNumber('120')}
        />
      )}
      <Button
        label={t('safety.share')}
        icon="share-outline"
        variant="outlined"
        onPress={() =>
          shareText(`${details}\n${t('safety.sharedPosition', { place, coordinates })}`)
        }
      />
    </>
  );
}
