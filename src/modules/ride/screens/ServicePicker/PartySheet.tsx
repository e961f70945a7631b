import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VEHICLE_FEATURES, type VehicleFeature } from '@domain/booking/fleet';
import { MAX_PASSENGERS, normalizeNeeds, type TravelParty } from '@domain/ride/party';
import { Button, Checkbox, Column, Sheet, Stepper, Text, TextScaleCap } from '@/components';
import { HEADER_TEXT_SCALE } from '@/theme';
import { updateDraft } from '../../stores/draft';

interface Props {
  party: TravelParty;
  onClose: () => void;
}

/** Mount it to open it. Closing it in any way keeps the choices, and asks for one new quote. */
export function PartySheet({ party, onClose }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const [passengers, setPassengers] = useState(party.passengers);
  const [needs, setNeeds] = useState(party.needs);

  function setNeed(feature: VehicleFeature, isNeeded: boolean): void {
    setNeeds(
      isNeeded ? normalizeNeeds([...needs, feature]) : needs.filter(need => need !== feature),
    );
  }

  function saveAndClose(): void {
    updateDraft({ passengers, needs });
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('party.title')}
      onClose={saveAndClose}
      footer={<Button label={t('common:done')} onPress={saveAndClose} />}
    >
      <TextScaleCap max={HEADER_TEXT_SCALE}>
        <Stepper
          label={t('party.passengers')}
          value={passengers}
          valueText={t('party.count', { count: passengers })}
          min={1}
          max={MAX_PASSENGERS}
          onChange={setPassengers}
        />
      </TextScaleCap>
      <Column gap="sm">
        {VEHICLE_FEATURES.map(feature => (
          <Checkbox
            key={feature}
            label={t(`party.${feature}`)}
            value={needs.includes(feature)}
            onChange={isNeeded => setNeed(feature, isNeeded)}
          />
        ))}
      </Column>
      <Text tone="muted">{t('party.hint')}</Text>
    </Sheet>
  );
}
