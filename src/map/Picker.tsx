import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components';
import { DestinationPin } from './markers/DestinationPin';
import { useStyles } from './styles';
import type { MapInsets } from './types';

const ARROWS = [
  { towards: 'west', icon: 'arrow-back', right: -1, down: 0 },
  { towards: 'north', icon: 'arrow-up', right: 0, down: -1 },
  { towards: 'south', icon: 'arrow-down', right: 0, down: 1 },
  { towards: 'east', icon: 'arrow-forward', right: 1, down: 0 },
] as const;

interface Props extends MapInsets {
  onStep: (right: number, down: number) => void;
}

/** A pin that stays still while the map moves under it, and buttons for those who cannot drag. */
export function Picker({ top, bottom, onStep }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <>
      <View style={[styles.picker, { top, bottom }]}>
        <DestinationPin />
      </View>
      <View style={[styles.arrows, { top }]}>
        {ARROWS.map(({ towards, icon, right, down }) => (
          <IconButton
            key={towards}
            variant="floating"
            icon={icon}
            label={t(`movePin.${towards}`)}
            onPress={() => onStep(right, down)}
          />
        ))}
      </View>
    </>
  );
}
