import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { RentalCode } from '@domain/booking/fleet';
import { OptionCard, Text, Touchable, VehicleDrawing } from '@/components';
import { useFormat } from '@/i18n/format';
import type { RentalTariff } from '../../queries';
import { useTextScale } from '@/theme';
import { useStyles } from './styles';

/** The narrowest screen, in unscaled points, that holds three prices side by side. */
const TILES_WIDTH = 370;

interface Props {
  tariffs: RentalTariff[];
  value: RentalCode;
  onChange: (code: RentalCode) => void;
}

export function KindPicker({ tariffs, value, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['rental', 'common']);
  const format = useFormat();
  const asTiles = useSafeAreaFrame().width / useTextScale() >= TILES_WIDTH;

  function choice({ code, perHourOre }: RentalTariff): ReactElement {
    const name = t(`common:service.${code}`);
    const price = format.money(perHourOre);
    const hourly = `${price} ${t('perHour')}`;
    const selected = code === value;
    const drawing = <VehicleDrawing service={code} width={72} />;
    if (!asTiles) {
      return (
        <OptionCard
          key={code}
          title={name}
          detail={hourly}
          leading={drawing}
          selected={selected}
          onPress={() => onChange(code)}
        />
      );
    }
    return (
      <Touchable
        key={code}
        role="radio"
        label={`${name}, ${hourly}`}
        aria-checked={selected}
        style={[styles.tile, selected && styles.chosenTile]}
        onPress={() => onChange(code)}
      >
        {drawing}
        <Text variant="heading" align="center">
          {name}
        </Text>
        <Text variant="strong" tone="primary" align="center">
          {price}
        </Text>
        <Text tone="muted" align="center">
          {t('perHour')}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('kinds')} style={[styles.kinds, asTiles && styles.tiles]}>
      {tariffs.map(choice)}
    </View>
  );
}
