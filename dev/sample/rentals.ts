import type { RentalCode, ServiceType, Vehicle } from '@domain/booking/fleet';
import type { Station } from '@domain/rental/station';
import { PICTURES } from './rentalPictures';

// Sample data. The harbours and towns are real; prices, hours and vessels are made up.

function tariff(
  code: RentalCode,
  perHourKr: number,
  depositKr: number,
  seats: number,
): ServiceType {
  return {
    code,
    kind: 'rental',
    baseOre: 0,
    perKmOre: 0,
    perMinOre: 0,
    perHourOre: perHourKr * 100,
    minFareOre: 0,
    depositOre: depositKr * 100,
    vatPercent: 25,
    lowestPriceApplies: false,
    capacity: seats,
    waterOnly: code !== 'bike_rental',
    active: true,
  };
}

export const RENTAL_TARIFFS: Record<RentalCode, ServiceType> = {
  boat_rental: tariff('boat_rental', 450, 2000, 7),
  yacht_rental: tariff('yacht_rental', 2400, 10_000, 12),
  bike_rental: tariff('bike_rental', 79, 500, 1),
};

type Craft = Omit<Vehicle, 'id' | 'driverId' | 'stationId' | 'active' | 'features'>;
type Model = Omit<Craft, 'plateOrName'>;

const boat = { serviceCode: 'boat_rental', colour: 'White', electric: false } as const;
const yacht = { ...boat, serviceCode: 'yacht_rental' } as const;
const bike = { serviceCode: 'bike_rental', seats: 1, lengthM: null, horsepower: null } as const;

const SKIFF: Model = {
  ...boat,
  model: 'Pioner 14',
  photoUrl: PICTURES.skiff,
  colour: 'Red',
  seats: 4,
  lengthM: 4.1,
  horsepower: 20,
};
const PICNIC: Model = {
  ...boat,
  model: 'Rand Picnic 18',
  photoUrl: PICTURES.picnic,
  seats: 7,
  lengthM: 5.4,
  horsepower: 10,
  electric: true,
};
const DAY_CRUISER: Model = {
  ...boat,
  model: 'Askeladden C65',
  photoUrl: PICTURES.dayCruiser,
  seats: 7,
  lengthM: 6.4,
  horsepower: 150,
};
const CRUISER: Model = {
  ...yacht,
  model: 'Marex 375',
  photoUrl: PICTURES.cruiser,
  seats: 10,
  lengthM: 12,
  horsepower: 440,
};
const FLYBRIDGE: Model = {
  ...yacht,
  model: 'Princess F55',
  photoUrl: PICTURES.flybridge,
  seats: 12,
  lengthM: 17.7,
  horsepower: 1600,
};
const CITY_BIKE: Model = {
  ...bike,
  model: 'DBS Classic',
  photoUrl: PICTURES.cityBike,
  colour: 'Green',
  electric: false,
};
const E_BIKE: Model = {
  ...bike,
  model: 'Buddy M1',
  photoUrl: PICTURES.eBike,
  colour: 'Black',
  electric: true,
};

function named(model: Model, plateOrName: string): Craft {
  return { ...model, plateOrName };
}

function bikes(city: number, electric: number): Craft[] {
  return Array.from({ length: city + electric }, (_, index) =>
    named(index < city ? CITY_BIKE : E_BIKE, `#${index + 1}`),
  );
}

interface Site extends Omit<Station, 'serviceCodes' | 'active'> {
  fleet: Craft[];
}

const SITES: Site[] = [
  {
    id: 'aker-brygge',
    name: 'Aker Brygge',
    town: 'Oslo',
    lat: 59.91037,
    lng: 10.72916,
    // Never closed, so that a rental can be tried from start to end at any hour.
    openingHours: null,
    fleet: [
      named(SKIFF, 'Terna'),
      named(PICNIC, 'Stilla'),
      named(DAY_CRUISER, 'Havørn'),
      named(CRUISER, 'Solgang'),
      named(FLYBRIDGE, 'Nordlys'),
      ...bikes(6, 3),
    ],
  },
  {
    id: 'vagen-bergen',
    name: 'Vågen',
    town: 'Bergen',
    lat: 60.39728,
    lng: 5.32252,
    openingHours: null,
    fleet: [
      named(SKIFF, 'Måken'),
      named(DAY_CRUISER, 'Ulriken'),
      named(CRUISER, 'Hansa'),
      ...bikes(4, 4),
    ],
  },
  {
    id: 'skagenkaien',
    name: 'Skagenkaien',
    town: 'Stavanger',
    lat: 58.9722,
    lng: 5.7293,
    openingHours: { opens: '08:00', closes: '22:00' },
    fleet: [
      named(SKIFF, 'Brisling'),
      named(DAY_CRUISER, 'Kjerag'),
      named(CRUISER, 'Lyse'),
      ...bikes(4, 0),
    ],
  },
  {
    id: 'fiskebrygga',
    name: 'Fiskebrygga',
    town: 'Kristiansand',
    lat: 58.1413,
    lng: 7.9962,
    openingHours: { opens: '08:00', closes: '21:00' },
    fleet: [named(SKIFF, 'Blindleia'), named(PICNIC, 'Bris'), ...bikes(3, 0)],
  },
  {
    id: 'flam',
    name: 'Flåm kai',
    town: 'Aurland',
    lat: 60.86289,
    lng: 7.11566,
    openingHours: { opens: '09:00', closes: '19:00' },
    fleet: [named(SKIFF, 'Nærøy'), named(PICNIC, 'Huldra'), ...bikes(2, 4)],
  },
  {
    id: 'geiranger',
    name: 'Geiranger kai',
    town: 'Stranda',
    lat: 62.1029,
    lng: 7.20586,
    openingHours: { opens: '09:00', closes: '18:00' },
    fleet: [named(PICNIC, 'Friaren')],
  },
  {
    id: 'brosundet',
    name: 'Brosundet',
    town: 'Ålesund',
    lat: 62.47485,
    lng: 6.15458,
    openingHours: { opens: '08:00', closes: '20:00' },
    fleet: [named(DAY_CRUISER, 'Aksla'), named(CRUISER, 'Jugend')],
  },
  {
    id: 'ravnkloa',
    name: 'Ravnkloa',
    town: 'Trondheim',
    lat: 63.4342,
    lng: 10.3932,
    openingHours: { opens: '08:00', closes: '20:00' },
    fleet: [named(SKIFF, 'Munken'), named(PICNIC, 'Nidelv'), ...bikes(5, 2)],
  },
  {
    id: 'svolvaer',
    name: 'Svolvær havn',
    town: 'Vågan',
    lat: 68.23148,
    lng: 14.56615,
    openingHours: { opens: '08:00', closes: '02:00' },
    fleet: [
      named(SKIFF, 'Skrei'),
      named(DAY_CRUISER, 'Trollfjord'),
      named(FLYBRIDGE, 'Midnattsol'),
    ],
  },
  {
    id: 'voss',
    name: 'Voss stasjon',
    town: 'Voss',
    lat: 60.62918,
    lng: 6.41035,
    openingHours: { opens: '07:00', closes: '21:00' },
    fleet: bikes(4, 4),
  },
];

/** The rental tariffs, stations and vehicles by document path, all with one host. */
export function sampleRentals(hostId: string): Record<string, ServiceType | Station | Vehicle> {
  const documents: Record<string, ServiceType | Station | Vehicle> = {};
  for (const type of Object.values(RENTAL_TARIFFS)) documents[`serviceTypes/${type.code}`] = type;
  for (const { fleet, ...site } of SITES) {
    const serviceCodes = [...new Set(fleet.map(craft => craft.serviceCode))];
    documents[`rentalStations/${site.id}`] = { ...site, serviceCodes, active: true };
    fleet.forEach((craft, index) => {
      const id = `${site.id}-${index + 1}`;
      const placement = { id, driverId: hostId, stationId: site.id };
      documents[`vehicles/${id}`] = { ...craft, ...placement, features: [], active: true };
    });
  }
  return documents;
}
