import type { RentalVehicle } from '@domain/rental/availability';
import { PICTURES } from './rentalPictures';

export type Model = Omit<
  RentalVehicle,
  'id' | 'driverId' | 'stationId' | 'active' | 'features' | 'plateOrName'
>;

const boat = { serviceCode: 'boat_rental', colour: 'White', electric: false } as const;
const yacht = { ...boat, serviceCode: 'yacht_rental' } as const;
const bike = {
  serviceCode: 'bike_rental',
  seats: 1,
  lengthM: null,
  horsepower: null,
  electric: false,
} as const;

export const SKIFF: Model = {
  ...boat,
  ...PICTURES.skiff,
  model: 'Pioner 14',
  colour: 'Red',
  seats: 4,
  lengthM: 4.1,
  horsepower: 20,
  description: {
    en: 'A steady open boat that is easy to handle on a first trip. Good for fishing and for landing on the islands.',
    nb: 'En stødig, åpen båt som er lett å føre på første tur. Fin til fiske og til å gå i land på øyene.',
  },
  equipment: ['life_jackets', 'child_life_jackets', 'fuel_included', 'anchor', 'fishing_gear'],
};
export const PICNIC: Model = {
  ...boat,
  ...PICTURES.picnic,
  model: 'Rand Picnic 18',
  seats: 7,
  lengthM: 5.4,
  horsepower: 10,
  electric: true,
  description: {
    en: 'A quiet electric boat with everyone seated around one table. It leaves fully charged.',
    nb: 'En stillegående elbåt der alle sitter rundt samme bord. Den leveres fulladet.',
  },
  equipment: ['life_jackets', 'child_life_jackets', 'swim_ladder', 'anchor'],
};
export const DAY_CRUISER: Model = {
  ...boat,
  ...PICTURES.dayCruiser,
  model: 'Askeladden C65',
  seats: 7,
  lengthM: 6.4,
  horsepower: 150,
  description: {
    en: 'A fast, dry centre-console boat for a whole day among the outer islands.',
    nb: 'En rask og tørr styrepultbåt for en hel dag i den ytre skjærgården.',
  },
  equipment: ['life_jackets', 'fuel_included', 'chart_plotter', 'swim_ladder', 'anchor', 'lights'],
};
export const CRUISER: Model = {
  ...yacht,
  ...PICTURES.cruiser,
  model: 'Marex 375',
  seats: 10,
  lengthM: 12,
  horsepower: 440,
  description: {
    en: 'A heated saloon and a sheltered aft deck make it comfortable in any season.',
    nb: 'Oppvarmet salong og lunt akterdekk gjør den behagelig hele året.',
  },
  equipment: [
    'life_jackets',
    'chart_plotter',
    'vhf_radio',
    'toilet',
    'galley',
    'heating',
    'lights',
  ],
};
export const FLYBRIDGE: Model = {
  ...yacht,
  ...PICTURES.flybridge,
  model: 'Princess F55',
  seats: 12,
  lengthM: 17.7,
  horsepower: 1600,
  description: {
    en: 'Two decks and a flybridge with the best view on the fjord, for a large party.',
    nb: 'To dekk og flybridge med fjordens beste utsikt, for et stort selskap.',
  },
  equipment: [...CRUISER.equipment, 'swim_ladder'],
};
export const CITY_BIKE: Model = {
  ...bike,
  ...PICTURES.cityBike,
  model: 'DBS Classic',
  colour: 'Green',
  description: {
    en: 'An upright city bike with seven gears, for riders from 155 to 190 cm.',
    nb: 'En bysykkel med oppreist sittestilling og sju gir, for deg mellom 155 og 190 cm.',
  },
  equipment: ['helmet', 'lock', 'lights', 'basket'],
};
export const E_BIKE: Model = {
  ...bike,
  ...PICTURES.eBike,
  model: 'Buddy M1',
  colour: 'Black',
  electric: true,
  description: {
    en: 'An electric bike that flattens the hills, with a battery for a day out.',
    nb: 'En elsykkel som flater ut bakkene, med batteri til en hel dagstur.',
  },
  equipment: ['helmet', 'lock', 'lights', 'repair_kit'],
};
export const CHILD_BIKE: Model = {
  ...bike,
  ...PICTURES.childBike,
  model: 'DBS Junior 20',
  colour: 'Red',
  description: {
    en: 'A child’s bike with 20-inch wheels and a safety flag, for children from 115 to 135 cm.',
    nb: 'En barnesykkel med 20-tommers hjul og vimpel, for barn mellom 115 og 135 cm.',
  },
  equipment: ['helmet', 'lock', 'lights'],
};
