import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '@domain/commands/ride';
import { IconButton, TextField, type TextFieldHandle } from '@/components';
import { refusalText } from '@/i18n/errors';
import type { ChosenPlace, End } from '../../stores/draft';

interface Props {
  end: End;
  place: ChosenPlace | null;
  active: boolean;
  /** Null until the rider types, while the field shows its place. */
  typed: string | null;
  onType: (text: string) => void;
  onActivate: () => void;
}

export function EndField({ end, place, active, typed, onType, onActivate }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const field = useRef<TextFieldHandle>(null);
  const wantsKeyboard = useIsFocused() && active;
  useEffect(() => {
    if (wantsKeyboard) field.current?.focus();
  }, [wantsKeyboard]);
  const value = typed ?? place?.label ?? '';
  const outside = typed === null && place?.inNorway === false;

  return (
    <TextField
      ref={field}
      label={t(end === 'pickup' ? 'common:pickup' : 'common:destination')}
      placeholder={t('search.placeholder')}
      value={value}
      error={outside ? refusalText('outside_service_area') : undefined}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      selectTextOnFocus
      enterKeyHint="search"
      onFocus={() => !active && onActivate()}
      onChangeText={onType}
      trailing={
        active &&
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="muted"
            label={t('search.clear')}
            onPress={() => {
              onType('');
              field.current?.focus();
            }}
          />
        )
      }
    />
  );
}
