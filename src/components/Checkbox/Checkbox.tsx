import type { ReactElement } from 'react';
import { FieldError } from '../FieldError/FieldError';
import { Column } from '../Column/Column';
import { Text } from '../Text/Text';
import { Tick } from '../Tick/Tick';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  error?: string;
}

export function Checkbox({ label, value, onChange, error }: Props): ReactElement {
  return (
    <Column gap="xs">
      <Touchable
        label={label}
        role="checkbox"
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Tick on={value} shape="square" />
        <Text>{label}</Text>
      </Touchable>
      {!!error && <FieldError message={error} />}
    </Column>
  );
}
