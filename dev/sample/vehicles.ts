import type { RideCode, Vehicle } from '@domain/booking/fleet';
import { RIDE_TARIFFS } from './tariffs';

export type RideVehicle = Vehicle & { serviceCode: RideCode };

const MODELS: Record<RideCode, Pick<Vehicle, 'model' | 'colour' | 'electric'>> = {
  taxi: { model: 'Volkswagen ID.4', colour: 'Black', electric: true },
  limo: { model: 'Mercedes-Benz EQV', colour: 'Silver', electric: true },
  boat: { model: 'Candela C-8', colour: 'White', electric: true },
  yacht: { model: 'Princess F55', colour: 'White', electric: false },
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
    features: [],
    active: true,
    stationId: null,
    lengthM: null,
    horsepower: null,
  };
}
