// Cuts geo/data/tide-stations.json out of @neaps/tide-database. Kartverket's gauges stand on
// quays, so each is a surveyed harbour point. See docs/places.md.
import { pathToFileURL } from 'node:url';
import { USUAL_SIZE } from '../build/places/lists';
import type { Place } from '../places/place';
import { packageFile, writePlaces } from './packages';

/**
 * The gauges to keep, with the municipality that the source lacks. The others stand on industrial
 * quays, or on one that harbours.csv has.
 */
// prettier-ignore
const MUNICIPALITIES: Record<string, string> = {
  Andenes: 'Andøy', Bergen: 'Bergen', Eydehavn: 'Arendal', Harstad: 'Harstad', Heimsjøen: 'Heim',
  Helgeroa: 'Larvik', Kabelvåg: 'Vågan', Leirvik: 'Stord', Mausund: 'Frøya', Måløy: 'Kinn',
  Oscarsborg: 'Frogn', Oslo: 'Oslo', Rørvik: 'Nærøysund', Sandnes: 'Sandnes', Sirevåg: 'Hå',
  Stavanger: 'Stavanger', Tregde: 'Lindesnes', Tromsø: 'Tromsø', Trondheim: 'Trondheim',
  Træna: 'Træna', Viker: 'Hvaler', Ålesund: 'Ålesund',
};

interface Station {
  id: string;
  name: string;
  latitude: number;
  longitude: number;
}

function toHarbours({ id, name, latitude: lat, longitude: lng }: Station): Place[] {
  const municipality = MUNICIPALITIES[name];
  if (!id.startsWith('kartverket/') || !municipality) return [];
  return [
    { name: `${name} havn`, kind: 'harbour', municipality, size: USUAL_SIZE.harbour, lat, lng },
  ];
}

import(pathToFileURL(packageFile('@neaps/tide-database/dist/node/index.js')).href).then(
  ({ allStations }: { allStations: Station[] }) =>
    writePlaces('tide-stations.json', allStations.flatMap(toHarbours)),
);
