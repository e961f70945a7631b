import type { RideCode } from '@domain/booking/fleet';
import type { Point } from '@domain/shared/geometry';
import type { Person } from './people';
import { MAXI_TAXI, sampleVehicle, type RideVehicle } from './vehicles';

export interface FleetDriver extends Person {
  vehicle: RideVehicle;
  /** Where the driver waits for work. */
  rank: Point;
}

const RANKS: [place: string, firstName: string, code: RideCode, lat: number, lng: number][] = [
  ['frogner', 'Sindre', 'taxi', 59.9172, 10.7095],
  ['oslo-s', 'Amina', 'taxi', 59.9122, 10.7503],
  ['oslo', 'Henrik', 'limo', 59.9207, 10.7335],
  ['oslo', 'Tuva', 'boat', 59.9025, 10.7255],
  ['oslo', 'Eirik', 'yacht', 59.901, 10.712],
  ['gardermoen', 'Marta', 'taxi', 60.1895, 11.094],
  ['bergen', 'Yusuf', 'taxi', 60.3895, 5.333],
  ['bergen', 'Silje', 'limo', 60.3875, 5.3215],
  ['bergen', 'Vegard', 'boat', 60.404, 5.305],
  ['bergen', 'Ragnhild', 'yacht', 60.408, 5.298],
  ['tromso', 'Mikkel', 'taxi', 69.657, 18.955],
  ['tromso', 'Elle', 'limo', 69.6465, 18.944],
  ['tromso', 'Trond', 'boat', 69.644, 18.962],
  ['tromso', 'Sunniva', 'yacht', 69.638, 18.952],
  ['stavanger', 'Jonas', 'taxi', 58.9655, 5.733],
  ['stavanger', 'Live', 'boat', 58.978, 5.729],
  ['alesund', 'Piotr', 'taxi', 62.472, 6.165],
  ['alesund', 'Oda', 'boat', 62.479, 6.148],
  ['flam', 'Leif', 'taxi', 60.856, 7.108],
  ['flam', 'Guro', 'boat', 60.87, 7.128],
  ['geiranger', 'Anders', 'taxi', 62.097, 7.21],
  ['geiranger', 'Åse', 'boat', 62.106, 7.19],
  ['svolvaer', 'Håkon', 'boat', 68.225, 14.575],
  ['oslo-maxi', 'Nadia', 'taxi', 59.9365, 10.7825],
  ['bergen-maxi', 'Terje', 'taxi', 60.372, 5.345],
];

/** The simulated drivers. Each has a login of their own, apart from those in accounts.json. */
export const FLEET: FleetDriver[] = RANKS.map(([place, firstName, code, lat, lng], index) => {
  const uid = `fleet-${place}-${code}`;
  return {
    uid,
    email: `${uid}@example.com`,
    password: 'fjordvei-fleet',
    name: `${firstName} Eksempel`,
    vehicle: { ...sampleVehicle(uid, code, 11 + index), ...(place.endsWith('-maxi') && MAXI_TAXI) },
    rank: { lat, lng },
  };
});
