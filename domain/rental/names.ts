import type { Vehicle } from '../booking/fleet';

type Named = Pick<Vehicle, 'serviceCode' | 'model' | 'colour' | 'plateOrName'>;

/** While browsing, a boat goes by its name and a bike by its model. */
export function listingName({ serviceCode, model, plateOrName }: Named): string {
  return serviceCode === 'bike_rental' ? model : plateOrName;
}

/** Once booked, it matters which of the bikes it is. */
export function bookedName({ serviceCode, model, plateOrName }: Named): string {
  return serviceCode === 'bike_rental' ? `${model} ${plateOrName}` : plateOrName;
}

/** What the name leaves out. */
export function vehicleDescription({ serviceCode, model, colour }: Named): string {
  return (serviceCode === 'bike_rental' ? [colour] : [model, colour]).filter(Boolean).join(' · ');
}
