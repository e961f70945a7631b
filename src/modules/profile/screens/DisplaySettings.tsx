import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_SCALES } from '@domain/account/profile';
import { languageSchema, type Language } from '@domain/shared/language';
import { Column, Section, Segmented, Text } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { useServices } from '@/services/services';
import { usePreferences } from '@/services/preferences';
import { editProfile } from '../store';
import { LANGUAGE_NAMES } from '@/i18n/languages';

const TEXT_SIZES = ['normal', 'large', 'largest'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function DisplaySettings({ textScale }: { textScale: number }): ReactElement {
  const { t } = useTranslation('profile');
  const { firebase } = useServices();
  const appearance = usePreferences(state => state.appearance);

  function chooseLanguage(language: Language): void {
    editProfile(firebase, { language });
    usePreferences.setState({ language });
  }

  return (
    <Section title={t('display')}>
      <Setting
        label={t('textSize.title')}
        options={TEXT_SIZES.map(size => ({
          value: TEXT_SCALES[size],
          label: t(`textSize.${size}`),
        }))}
        value={textScale}
        onChange={chosen => editProfile(firebase, { textScale: chosen })}
      />
      <Setting
        label={t('language')}
        options={languageSchema.options.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
        value={useLanguage()}
        onChange={chooseLanguage}
      />
      <Setting
        label={t('appearance.title')}
        options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={chosen => usePreferences.setState({ appearance: chosen })}
      />
    </Section>
  );
}

function Setting<Value extends string | number>(
  props: ComponentProps<typeof Segmented<Value>>,
): ReactElement {
  return (
    <Column gap="xs">
      <Text tone="muted" aria-hidden>
        {props.label}
      </Text>
      <Segmented {...props} />
    </Column>
  );
}
