import { join } from 'node:path';
import { lazy } from '../lazy';
import { createAddressSearch } from '../search/addresses';
import { createIndexSearch, resolveRows } from '../search/search';
import { buildSearchIndex, type IndexArrays, type SearchIndex } from '../search/searchIndex';
import { listStreetAliases } from '../search/streetAliases';
import { areaFiles } from '../storage/areaFiles';
import { readArrays, writeArrays } from '../storage/arrayFiles';
import { readJson, writeJson } from '../storage/jsonFiles';
import { AddressTable, type HouseArrays, type Street } from './addressTable';
import type { LocalPlaces } from './directory';
import type { Place } from './place';
import { getRecord, packRecords, type RecordArrays } from './records';

type Table = 'streets' | 'named';

function getPath(packDir: string, ...parts: string[]): string {
  return join(areaFiles(packDir).dir, 'places', ...parts);
}

/** Stores the search indexes ready for use, so that a new server instance builds nothing. */
export function writeLocalPlaces(
  packDir: string,
  { streets, houses, named }: { streets: Street[]; houses: HouseArrays; named: Place[] },
): void {
  function writeTable(table: Table, rows: Place[], { spellings, arrays }: SearchIndex): void {
    writeArrays(getPath(packDir, table, 'records'), packRecords(rows));
    writeArrays(getPath(packDir, table, 'index'), arrays);
    writeJson(getPath(packDir, table, 'spellings.json'), spellings);
  }
  writeTable('streets', streets, buildSearchIndex(streets, listStreetAliases));
  writeTable('named', named, buildSearchIndex(named));
  writeArrays(getPath(packDir, 'houses'), houses);
  const harbours = named.filter(({ kind }) => kind === 'harbour');
  writeJson(getPath(packDir, 'harbours.json'), harbours);
}

function readIndex(packDir: string, table: Table): SearchIndex {
  return {
    spellings: readJson(getPath(packDir, table, 'spellings.json')),
    arrays: readArrays<IndexArrays>(getPath(packDir, table, 'index')),
  };
}

function readRecords(packDir: string, table: Table): RecordArrays {
  return readArrays<RecordArrays>(getPath(packDir, table, 'records'));
}

export function openAddressTable(packDir: string): AddressTable {
  const getStreetRecords = lazy(() => readRecords(packDir, 'streets'));
  return new AddressTable(readArrays<HouseArrays>(getPath(packDir, 'houses')), getStreetRecords);
}

/** Each file is read when it is first needed. */
export function openLocalPlaces(packDir: string): LocalPlaces {
  const getTable = lazy(() => openAddressTable(packDir));
  const getAddressSearch = lazy(() =>
    createAddressSearch(readIndex(packDir, 'streets'), getTable()),
  );
  const getNamedSearch = lazy(() => {
    const records = readRecords(packDir, 'named');
    const search = createIndexSearch(readIndex(packDir, 'named'));
    return resolveRows(search, row => getRecord<Place>(records, row));
  });

  return {
    searchNamed: (text, options) => getNamedSearch()(text, options),
    searchAddresses: (text, options) => getAddressSearch()(text, options),
    listHarbours: lazy(() => readJson<Place[]>(getPath(packDir, 'harbours.json'))),
    findNearestAddress: (point, withinM) => getTable().findNearestAddress(point, withinM),
    findStreetAccess: point => getTable().findStreetAccess(point),
  };
}
