import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Point } from '@domain/shared/geometry';
import { MINUTE, SECOND } from '@domain/shared/time';
import { locateOnDevice } from '@geo/device';
import { Button, Card, Column, Sheet, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { callNumber, shareText } from '@/components/links';
import { useLanguage } from '@/i18n/useLanguage';
import { toServerTime } from '@/services/serverClock';
import { useNow } from '@/services/useNow';
import { usePosition } from '../../position';
import { choosePosition } from './choosePosition';
import { degreesAndMinutes } from './degreesAndMinutes';

interface ContentProps {
  onWater: boolean;
  /** Shown, as the pickup, when no position is known. */
  pickup: Point;
  /** Given only while the rider is aboard. `at` is by the server's clock. */
  vehiclePosition?: Point & { at: number };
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

function Content({ onWater, pickup, vehiclePosition, details }: ContentProps): ReactElement {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const now = useNow(5 * SECOND);
  const phone = usePosition();
  const position = choosePosition(
    phone.point && { point: phone.point, ageMs: now - toServerTime(phone.measuredAt) },
    vehiclePosition ? { point: vehiclePosition, ageMs: now - vehiclePosition.at } : null,
  );
  const point = position?.point ?? pickup;
  const isStale = position !== null && position.ageMs >= MINUTE;
  const heading = !position ? 'pickup' : isStale ? 'lastKnown' : position.source;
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
          <Text tone="muted">{t(`safety.${heading}`)}</Text>
          <Text variant="heading" selectable>
            {inWords('north', point.lat)}
          </Text>
          <Text variant="heading" selectable>
            {inWords('east', point.lng)}
          </Text>
          <Text>{place}</Text>
          {position &&
            (isStale ? (
              <Text variant="strong" tone="warning">
                {t('safety.age', { age: format.duration(position.ageMs / SECOND) })}
              </Text>
            ) : (
              <Text tone="muted">{t('safety.fresh')}</Text>
            ))}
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
