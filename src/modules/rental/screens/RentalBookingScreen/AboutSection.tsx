import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RentalVehicle } from '@domain/rental/availability';
import { EQUIPMENT_CODES, EQUIPMENT_NAMES } from '@domain/rental/details';
import { Column, Section, Text } from '@/components';
import { useLanguage } from '@/i18n/useLanguage';
import { Term } from './Term';

/** The operator's description of a vehicle, and the equipment that comes with it. */
export function AboutSection({ vehicle }: { vehicle: RentalVehicle }): ReactElement | null {
  const { t } = useTranslation('rental');
  const language = useLanguage();
  // A newer server may list equipment that this app has no name for.
  const equipment = EQUIPMENT_CODES.filter(code => vehicle.equipment.includes(code));
  if (!vehicle.description && equipment.length === 0) return null;

  return (
    <Section divided title={t(`vehicle.about.${vehicle.serviceCode}`)}>
      {vehicle.description && <Text>{vehicle.description[language]}</Text>}
      {equipment.length > 0 && (
        <Column gap="sm">
          {equipment.map(code => (
            <Term key={code} icon="checkmark" text={EQUIPMENT_NAMES[code][language]} />
          ))}
        </Column>
      )}
    </Section>
  );
}
