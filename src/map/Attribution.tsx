import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStyles } from './styles';

interface Props {
  /** The corner it sits in. */
  at: { bottom: number; left: number } | { bottom: number; right: number };
}

/** Like the map's labels, the credit is small print that does not follow the text size. */
export function Attribution({ at }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <Text testID="map-attribution" allowFontScaling={false} style={[styles.attribution, at]}>
      {t('attribution')}
    </Text>
  );
}
