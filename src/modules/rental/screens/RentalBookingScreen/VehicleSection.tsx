import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CANCEL_FEE_ORE } from '@domain/booking/cancellation';
import { listingName } from '@domain/rental/names';
import { Banner, Button, Column, Fill, Row, Sheet, Text, VehiclePicture } from '@/components';
import { useFormat } from '@/i18n/format';
import { useVehicleDescription } from '@/modules/booking';
import { refusalText } from '@/i18n/errors';
import { ElectricBadge, VehicleFacts } from '../../components/VehicleFacts/VehicleFacts';
import { Alternatives } from './Alternatives';
import type { Choice } from './choice';
import { Term } from './Term';
import { VehicleOption } from './VehicleOption';

interface Props {
  choice: Choice;
  showProblem: boolean;
  onChooseGroup: (key: string) => void;
}

export function VehicleSection({ choice, showProblem, onChooseGroup }: Props): ReactElement {
  const describeVehicle = useVehicleDescription();
  const { t } = useTranslation('rental');
  const format = useFormat();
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
      <VehiclePicture rounded service={vehicle.serviceCode} photoUrl={vehicle.photoUrl}>
        <ElectricBadge vehicle={vehicle} />
      </VehiclePicture>
      <Row stacks>
        <Fill>
          <Text variant="title" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text tone="muted">{describeVehicle(vehicle)}</Text>
        </Fill>
        {groups.length > 1 && (
          <Button
            label={t('vehicle.switch')}
            variant="outlined"
            onPress={() => setChoosing(true)}
          />
        )}
      </Row>
      <VehicleFacts vehicle={vehicle} />
      <Term
        icon="checkmark-circle-outline"
        text={t('terms.cancel', { fee: format.money(CANCEL_FEE_ORE) })}
      />

      <Sheet visible={choosing} title={another} onClose={() => setChoosing(false)}>
        <Column gap="sm" role="radiogroup" aria-label={another}>
          {groups.map(each => (
            <VehicleOption
              key={each.key}
              vehicle={each.vehicles[0]}
              selected={each === group}
              available={freeGroups.includes(each)}
              onPress={() => {
                onChooseGroup(each.key);
                setChoosing(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
