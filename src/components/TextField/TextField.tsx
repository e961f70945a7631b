import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useIsInputLocked } from '@/services/inputLock';
import { typeStyle, useTextScale, useTheme } from '@/theme';
import { FieldError } from '../FieldError/FieldError';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

export type TextFieldHandle = TextInput;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'allowFontScaling'> {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** An IconButton at the end of the field. */
  trailing?: ReactNode;
  /** Shows how much of `maxLength` is used. */
  counter?: boolean;
  ref?: Ref<TextFieldHandle>;
}

export function TextField({
  label,
  hint,
  error,
  icon,
  trailing,
  counter,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const isLocked = useIsInputLocked();
  const { colours, dark } = useTheme();
  const { lineHeight, ...type } = typeStyle('body', useTextScale());
  const [focused, setFocused] = useState(false);

  return (
    <View style={styles.field}>
      <Text variant="strong" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone={focused ? 'primary' : 'muted'} />
          </View>
        )}
        <TextInput
          {...input}
          readOnly={isLocked || input.readOnly}
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colours.textMuted}
          cursorColor={colours.primary}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            type,
            input.multiline && [styles.multiline, { lineHeight, minHeight: lineHeight * 5 }],
          ]}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : !!hint && <Text tone="muted">{hint}</Text>}
      {counter && (
        <Text tone="muted" align="right" tabular>
          {input.value.length} / {input.maxLength}
        </Text>
      )}
    </View>
  );
}
