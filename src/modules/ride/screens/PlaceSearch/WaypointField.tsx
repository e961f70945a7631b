import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '@domain/commands/ride';
import { IconButton, TextField, type TextFieldHandle } from '@/components';
import { refusalText } from '@/i18n/errors';
import { useNamedWaypoint } from '../../hooks/useNamedPoint';
import { useStopLabel } from '../../hooks/useStopLabel';
import type { RouteField } from '../../planning/routeForm';
import type { ChosenPlace } from '../../planning/waypoint';

interface Props {
  label: string;
  field: RouteField;
  here: ChosenPlace | null;
  isActive: boolean;
  onType: (text: string) => void;
  onActivate: () => void;
  onEnter: () => void;
  /** Given for a stop. */
  onRemove?: () => void;
}

export function WaypointField({
  label,
  field,
  here,
  isActive,
  onType,
  onActivate,
  onEnter,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation('ride');
  const getStopLabel = useStopLabel();
  const input = useRef<TextFieldHandle>(null);
  const needsKeyboard = useIsFocused() && isActive;
  useEffect(() => {
    if (needsKeyboard) input.current?.focus();
  }, [needsKeyboard]);

  const chosenPlace = useNamedWaypoint(field.value === 'position' ? null : field.value);
  const place = field.value === 'position' ? here : chosenPlace;
  const value = field.text ?? (place ? getStopLabel(place) : '');

  function getError(): string | undefined {
    if (field.text !== null) return isActive ? undefined : t('search.unchosen');
    return place?.inNorway === false ? refusalText('outside_service_area') : undefined;
  }

  function clearText(): void {
    onType('');
    input.current?.focus();
  }

  return (
    <TextField
      ref={input}
      label={label}
      placeholder={t('search.placeholder')}
      value={value}
      error={getError()}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      selectTextOnFocus
      enterKeyHint="search"
      onFocus={() => !isActive && onActivate()}
      onChangeText={onType}
      onSubmitEditing={onEnter}
      trailing={
        onRemove ? (
          <IconButton
            icon="trash-outline"
            tone="muted"
            label={t('search.remove', { label })}
            onPress={onRemove}
          />
        ) : (
          isActive &&
          value !== '' && (
            <IconButton
              icon="close-circle"
              tone="muted"
              label={t('search.clear')}
              onPress={clearText}
            />
          )
        )
      }
    />
  );
}
