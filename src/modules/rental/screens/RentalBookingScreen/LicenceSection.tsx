import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalVehicle } from '@domain/rental/availability';
import {
  CERTIFICATE_FROM_M,
  declarationsFor,
  LICENCE_ABOVE_HP,
  LICENCE_ABOVE_M,
  licenceFor,
  mayOperate,
  type Declaration,
} from '@domain/rental/licence';
import { Column, FieldError, OptionCard, Section, Text } from '@/components';
import { refusalText } from '@/i18n/errors';

interface Props {
  vehicle: RentalVehicle;
  value: Declaration | null;
  onChange: (declaration: Declaration) => void;
  /** True once the rider has tried to confirm without one. */
  insist: boolean;
}

export function LicenceSection({ vehicle, value, onChange, insist }: Props): ReactElement | null {
  const { t } = useTranslation('rental');
  const requirement = licenceFor(vehicle);
  if (requirement === 'none') return null;
  return (
    <Section divided title={t('licence.title')}>
      {insist && !mayOperate(vehicle, value) && (
        <FieldError message={refusalText('licence_needed')} />
      )}
      <Text tone="muted">
        {t(`licence.why.${requirement}`, {
          licenceM: LICENCE_ABOVE_M,
          licenceHp: LICENCE_ABOVE_HP,
          certificateM: CERTIFICATE_FROM_M,
        })}
      </Text>
      <Column gap="sm" role="radiogroup" aria-label={t('licence.title')}>
        {declarationsFor(vehicle).map(each => (
          <OptionCard
            key={each}
            title={t(`licence.declare.${each}`)}
            selected={each === value}
            onPress={() => onChange(each)}
          />
        ))}
      </Column>
    </Section>
  );
}
