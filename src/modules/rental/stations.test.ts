import { expect, it } from 'vitest';
import { stationSchema } from '@domain/rental/station';
import { searchStations, sortStations } from './stations';

const stations = [
  { id: 'bergen', name: 'Vågen', town: 'Bergen', lat: 60.4, lng: 5.3 },
  { id: 'alesund', name: 'Ålesund havn', lat: 62.5, lng: 6.2 },
  { id: 'oslo', name: 'Aker Brygge', town: 'Oslo', lat: 59.9, lng: 10.7 },
].map(station => stationSchema.parse({ ...station, serviceCodes: ['boat_rental'] }));
const ids = (found: typeof stations) => found.map(({ id }) => id);

it('sorts by distance, or by the Norwegian alphabet without a position', () => {
  expect(ids(sortStations(stations, { lat: 62, lng: 6 }))).toEqual(['alesund', 'bergen', 'oslo']);
  expect(ids(sortStations(stations, null))).toEqual(['oslo', 'bergen', 'alesund']);
});

it.each(['vågen', ' VAGEN ', 'vaagen, berg', 'Bergen'])('finds Vågen from "%s"', text => {
  expect(ids(searchStations(stations, text))).toEqual(['bergen']);
});

it('keeps every station for an empty search, and none for an unknown town', () => {
  expect(searchStations(stations, ' ')).toHaveLength(3);
  expect(searchStations(stations, 'Bodø')).toEqual([]);
});
