import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useStyles } from './styles';

/** Like the map's labels, the credit is small print that does not follow the text size. */
export function Attribution({ bottom }: { bottom: number }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();

  return (
    <Text
      testID="map-attribution"
      allowFontScaling={false}
      style={[styles.attribution, { bottom }]}
    >
      {t('attribution')}
    </Text>
  );
}
