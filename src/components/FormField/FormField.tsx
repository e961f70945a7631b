import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../TextField/TextField';

interface Props<Values extends FieldValues, Parsed> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  /** What to say when the value is refused, or a function that words the schema's message. */
  errorText: string | ((message: string) => string);
}

export function FormField<Values extends FieldValues, Parsed = Values>({
  control,
  name,
  errorText,
  ...rest
}: Props<Values, Parsed>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (typeof errorText === 'string' ? errorText : errorText(error.message ?? ''))}
    />
  );
}
