import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listingName, vehicleDescription } from '../../../../../domain/rental/names';
import {
  Banner,
  Button,
  Column,
  OptionCard,
  Sheet,
  Text,
  VehiclePicture,
} from '../../../../components';
import { refusalText } from '../../../../i18n/errors';
import { VehicleFacts, VehicleFactsLine } from '../../components/VehicleFacts/VehicleFacts';
import { Alternatives } from './Alternatives';
import type { Choice } from './choice';

interface Props {
  choice: Choice;
  showProblem: boolean;
  onChooseGroup: (key: string) => void;
}

export function VehicleSection({ choice, showProblem, onChooseGroup }: Props): ReactElement {
  const { t } = useTranslation('rental');
  const [choosing, setChoosing] = useState(false);
  const { vehicle, group, groups, freeGroups, problem } = choice;
  const name = listingName(vehicle);
  const another = t(`vehicle.another.${vehicle.serviceCode}`);

  return (
    <>
      {showProblem && problem && (
        <Column gap="sm">
          <Banner
            status="warning"
            title={problem === 'time_taken' ? t('clash.taken', { name }) : refusalText(problem)}
          />
          <Alternatives choice={choice} onChooseGroup={onChooseGroup} />
        </Column>
      )}
      <VehiclePicture rounded service={vehicle.serviceCode} photoUrl={vehicle.photoUrl} />
      <View>
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text tone="muted">{vehicleDescription(vehicle)}</Text>
      </View>
      <VehicleFacts vehicle={vehicle} />
      {groups.length > 1 && (
        <Button
          label={another}
          icon="swap-horizontal"
          variant="plain"
          onPress={() => setChoosing(true)}
        />
      )}

      <Sheet visible={choosing} title={another} onClose={() => setChoosing(false)}>
        <Column gap="sm" role="radiogroup" aria-label={another}>
          {groups.map(each => (
            <OptionCard
              key={each.key}
              title={listingName(each.vehicles[0])}
              detail={
                freeGroups.includes(each)
                  ? vehicleDescription(each.vehicles[0])
                  : t('vehicle.taken')
              }
              selected={each === group}
              disabled={!freeGroups.includes(each)}
              onPress={() => {
                onChooseGroup(each.key);
                setChoosing(false);
              }}
            >
              <VehicleFactsLine vehicle={each.vehicles[0]} />
            </OptionCard>
          ))}
        </Column>
      </Sheet>
    </>
  );
}
