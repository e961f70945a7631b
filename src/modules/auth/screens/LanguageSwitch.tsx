import type { ReactElement } from 'react';
import { Text, TextScaleCap, Touchable } from '@/components';
import { usePreferences } from '@/services/preferences';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useStyles } from './styles';

export function LanguageSwitch(): ReactElement {
  const styles = useStyles();
  const other = usePreferences(({ language }) => (language === 'nb' ? 'en' : 'nb'));
  return (
    <Touchable
      label={LANGUAGE_NAMES[other]}
      onPress={() => usePreferences.setState({ language: other })}
      style={styles.language}
    >
      <TextScaleCap>
        <Text variant="strong" tone="onHero">
          {LANGUAGE_NAMES[other]}
        </Text>
      </TextScaleCap>
    </Touchable>
  );
}
