import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton/IconButton';
import { Fill, Row } from '../Row/Row';
import { LiveText } from '../Text/LiveText';
import { TextScaleCap } from '../TextScaleCap/TextScaleCap';

interface Props {
  /** Names the buttons for screen readers. */
  label: string;
  value: number;
  /** The value in words, such as "3 hours". */
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, onChange }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <TextScaleCap>
      <Row role="group" aria-label={label}>
        <IconButton
          icon="remove"
          variant="tinted"
          label={t('decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Fill>
          <LiveText variant="heading" align="center">
            {valueText}
          </LiveText>
        </Fill>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </TextScaleCap>
  );
}
