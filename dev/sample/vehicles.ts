import { VEHICLE_FEATURES, type RideCode, type Vehicle } from '@domain/booking/fleet';
import { RIDE_TARIFFS } from './tariffs';

export type RideVehicle = Vehicle & { serviceCode: RideCode };

type Model = Pick<Vehicle, 'model' | 'colour' | 'electric' | 'features'>;

const MODELS: Record<RideCode, Model> = {
  taxi: { model: 'Volkswagen ID.4', colour: 'Black', electric: true, features: [] },
  limo: { model: 'Mercedes-Benz EQV', colour: 'Silver', electric: true, features: ['child_seat'] },
  boat: { model: 'Candela C-8', colour: 'White', electric: true, features: ['pet'] },
  yacht: { model: 'Princess F55', colour: 'White', electric: false, features: [] },
};

/** A large taxi with every feature. */
export const MAXI_TAXI: Partial<RideVehicle> = {
  model: 'Mercedes-Benz eVito',
  colour: 'White',
  seats: 7,
  features: [...VEHICLE_FEATURES],
};

/** A sample vehicle. Its plate or name is made from `number`. */
export function sampleVehicle(
  driverId: string,
  serviceCode: RideCode,
  number: number,
): RideVehicle {
  const { capacity, waterOnly } = RIDE_TARIFFS[serviceCode];
  return {
    ...MODELS[serviceCode],
    id: `${driverId}-${serviceCode}`,
    driverId,
    serviceCode,
    plateOrName: waterOnly ? `MS Eksempel ${number}` : `EX ${10_000 + number}`,
    seats: capacity,
    photoUrl: '',
    active: true,
    stationId: null,
    lengthM: null,
    horsepower: null,
  };
}
