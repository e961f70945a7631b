import type { RentalCode, ServiceType } from '@domain/booking/fleet';
import type { RentalVehicle } from '@domain/rental/availability';
import type { Station } from '@domain/rental/station';
import {
  CHILD_BIKE,
  CITY_BIKE,
  CRUISER,
  DAY_CRUISER,
  E_BIKE,
  FLYBRIDGE,
  PICNIC,
  SKIFF,
  type Model,
} from './rentalModels';

// Sample data. The harbours and towns are real; prices, hours, directions, rules and vessels are made up.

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

type Craft = Model & { plateOrName: string };

function named(model: Model, plateOrName: string): Craft {
  return { ...model, plateOrName };
}

function bikes(cityCount: number, electricCount: number, childCount = 0): Craft[] {
  const repeat = (model: Model, count: number): Model[] => Array<Model>(count).fill(model);
  return [
    ...repeat(CITY_BIKE, cityCount),
    ...repeat(E_BIKE, electricCount),
    ...repeat(CHILD_BIKE, childCount),
  ].map((model, index) => named(model, `#${index + 1}`));
}

const STATION_DEFAULTS = { season: null, directions: null, rules: null, active: true };

type Site = Omit<Station, 'serviceCodes' | keyof typeof STATION_DEFAULTS> &
  Partial<Station> & { fleet: Craft[] };

const SITES: Site[] = [
  {
    id: 'aker-brygge',
    name: 'Aker Brygge',
    town: 'Oslo',
    lat: 59.91037,
    lng: 10.72916,
    // Never closed, so that a rental can be tried from start to end at any hour.
    openingHours: null,
    directions: {
      en: 'Meet your host at the green hut by the clock tower, at the inner end of the pier.',
      nb: 'Møt verten ved den grønne boden ved klokketårnet, innerst på brygga.',
    },
    rules: {
      en: 'Boats stay north of Drøbak and keep to 5 knots near land. In a strong breeze or fog the host cancels, and you pay nothing.',
      nb: 'Båtene skal holde seg nord for Drøbak og gå i høyst 5 knop nær land. Ved liten kuling eller tåke avlyser verten, og du betaler ingenting.',
    },
    fleet: [
      named(SKIFF, 'Terna'),
      named(PICNIC, 'Stilla'),
      named(DAY_CRUISER, 'Havørn'),
      named(CRUISER, 'Solgang'),
      named(FLYBRIDGE, 'Nordlys'),
      ...bikes(6, 3, 3),
    ],
  },
  {
    id: 'vagen-bergen',
    name: 'Vågen',
    town: 'Bergen',
    lat: 60.39728,
    lng: 5.32252,
    openingHours: null,
    directions: {
      en: 'Meet your host on the floating jetty opposite the wooden houses of Bryggen.',
      nb: 'Møt verten på flytebrygga rett overfor trehusene på Bryggen.',
    },
    rules: {
      en: 'Boats stay in Byfjorden and give way to the express boats. We go out in rain, but not in a strong breeze.',
      nb: 'Båtene skal holde seg i Byfjorden og vike for hurtigbåtene. Vi går ut i regn, men ikke i liten kuling.',
    },
    fleet: [
      named(SKIFF, 'Måken'),
      named(DAY_CRUISER, 'Ulriken'),
      named(CRUISER, 'Hansa'),
      ...bikes(4, 4, 2),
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
    season: { from: '01.05', until: '30.09' },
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
export function sampleRentals(
  hostId: string,
): Record<string, ServiceType | Station | RentalVehicle> {
  const documents: Record<string, ServiceType | Station | RentalVehicle> = {};
  for (const type of Object.values(RENTAL_TARIFFS)) documents[`serviceTypes/${type.code}`] = type;
  for (const { fleet, ...site } of SITES) {
    const serviceCodes = [...new Set(fleet.map(craft => craft.serviceCode))];
    documents[`rentalStations/${site.id}`] = { ...STATION_DEFAULTS, ...site, serviceCodes };
    fleet.forEach((craft, index) => {
      const id = `${site.id}-${index + 1}`;
      const placement = { id, driverId: hostId, stationId: site.id };
      documents[`vehicles/${id}`] = { ...craft, ...placement, features: [], active: true };
    });
  }
  return documents;
}
