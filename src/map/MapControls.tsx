import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components';
import type { ControlsLayout } from './controlsLayout';
import { useStyles } from './styles';

interface Props {
  layout: ControlsLayout;
  /** A button without a handler is disabled. */
  onZoomIn?: () => void;
  onZoomOut?: () => void;
  onRecentre: () => void;
  onLocate?: () => void;
}

export function MapControls({
  layout,
  onZoomIn,
  onZoomOut,
  onRecentre,
  onLocate,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <View style={[styles.controls, { flexDirection: layout.direction, bottom: layout.bottom }]}>
      <IconButton
        variant="floating"
        icon="add"
        label={t('zoomIn')}
        disabled={!onZoomIn}
        onPress={() => onZoomIn?.()}
      />
      <IconButton
        variant="floating"
        icon="remove"
        label={t('zoomOut')}
        disabled={!onZoomOut}
        onPress={() => onZoomOut?.()}
      />
      <IconButton
        variant="floating"
        tone="primary"
        icon={onLocate ? 'locate' : 'scan-outline'}
        label={onLocate ? t('locate') : t('recentre')}
        onPress={() => {
          onRecentre();
          onLocate?.();
        }}
      />
    </View>
  );
}
