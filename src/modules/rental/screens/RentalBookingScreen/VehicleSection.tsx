import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CANCEL_FEE_ORE } from '@domain/booking/cancellation';
import { countAvailable, type Group } from '@domain/rental/availability';
import { listingName } from '@domain/rental/names';
import { spanOf } from '@domain/rental/period';
import { Button, Card, Column, Fill, Row, Sheet, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useVehicleDescription } from '@/modules/booking';
import { BikesStepper } from '../../components/Steppers/Steppers';
import { VehicleFacts } from '../../components/VehicleFacts/VehicleFacts';
import { VehicleGallery } from '../../components/VehicleGallery/VehicleGallery';
import type { Choice } from './choice';
import { Term } from './Term';
import { VehicleOption } from './VehicleOption';

interface Props {
  choice: Choice;
  onChooseGroup: (group: Group) => void;
  onChangeQuantity: (quantity: number) => void;
}

export function VehicleSection({ choice, onChooseGroup, onChangeQuantity }: Props): ReactElement {
  const describeVehicle = useVehicleDescription();
  const { t } = useTranslation('rental');
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const { vehicle, group, groups, period, availableCount, calendar } = choice;
  const name = listingName(vehicle);
  const another = t(`vehicle.another.${vehicle.serviceCode}`);

  return (
    <>
      <VehicleGallery key={group.key} vehicle={vehicle} />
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
      {vehicle.serviceCode === 'bike_rental' ? (
        <Card>
          <BikesStepper
            value={calendar.quantity}
            availableCount={availableCount}
            onChange={onChangeQuantity}
          />
        </Card>
      ) : (
        <VehicleFacts vehicle={vehicle} />
      )}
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
              available={countAvailable(each.vehicles, spanOf(period)) > 0}
              onPress={() => {
                onChooseGroup(each);
                setChoosing(false);
              }}
            />
          ))}
        </Column>
      </Sheet>
    </>
  );
}
