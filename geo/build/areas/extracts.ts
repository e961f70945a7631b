import { existsSync, readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';
import { InputError } from '../../inputError';
import type { Bounds } from '../../mapPack';
import { isInside, type Border } from '../../places/border';
import { listBlocks, readBlock, refusal, type Block, type Element, type Header } from './pbf';

/**
 * For the national file, and for all other extracts together. Up to here, the build fits in Node's
 * usual heap. A single file above the regional limit is taken for the national one.
 */
export const SIZE_LIMIT_MB = { national: 2000, regional: 150 };

/** As Geofabrik names it: norway-latest.osm.pbf, or with a date. */
const NATIONAL_NAME = /^norway-(latest|\d{6})/i;
/** Notes, checksums, outlines to cut by, and what file managers leave behind. */
const BESIDE_EXTRACTS = /^\.|\.(md|txt|md5|poly|geojson|json|ini|db)$/i;
const SAMPLE = { blocks: 24, nodesInBlock: 200 };

export interface Extract {
  file: string;
  blocks: Block[];
  /** What the file says that it covers. */
  statedBounds?: Bounds;
  madeAt: number;
  /** Its streets are drawn only in the listed towns. */
  isNational: boolean;
}

export const outsideNorway = (file: string): InputError =>
  refusal(file, 'covers an area outside Norway. Svalbard and Jan Mayen are not served.');

/** Newest first. Refuses whatever can be found wrong without reading a file through. */
export function openExtracts(areasDir: string, border: Border): Extract[] {
  checkTotalSize(areasDir);
  return listExtractFiles(areasDir)
    .map(file => openExtract(file, border))
    .sort((a, b) => b.madeAt - a.madeAt);
}

function listExtractFiles(areasDir: string): string[] {
  return (existsSync(areasDir) ? readdirSync(areasDir) : [])
    .filter(name => !BESIDE_EXTRACTS.test(name))
    .sort()
    .map(name => join(areasDir, name))
    .filter(file => statSync(file).isFile());
}

const getMegabytes = (files: string[]) =>
  Math.ceil(files.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6);

const isNationalFile = (file: string) =>
  NATIONAL_NAME.test(basename(file)) || getMegabytes([file]) > SIZE_LIMIT_MB.regional;

/** Throws if the extracts in `areasDir` exceed `SIZE_LIMIT_MB`. It reads none of them. */
export function checkTotalSize(areasDir: string): void {
  const files = listExtractFiles(areasDir);
  const national = files.filter(isNationalFile);
  const regional = files.filter(file => !isNationalFile(file));
  const describeSize = (group: string[], limitMb: number) =>
    `too large: ${getMegabytes(group)} MB, and the limit is ${limitMb} MB.`;

  if (national.length > 1) {
    const names = national.map(file => basename(file)).join(' and ');
    const rule = `Only one file may be the national one, or above ${SIZE_LIMIT_MB.regional} MB`;
    throw new InputError(`${rule}, but ${names} are. Keep the newest (see docs/areas.md).`);
  }
  if (getMegabytes(national) > SIZE_LIMIT_MB.national) {
    const advice = 'Use the file of Norway alone (see docs/areas.md).';
    throw refusal(national[0]!, `is ${describeSize(national, SIZE_LIMIT_MB.national)} ${advice}`);
  }
  if (getMegabytes(regional) > SIZE_LIMIT_MB.regional) {
    const size = describeSize(regional, SIZE_LIMIT_MB.regional);
    const advice = 'Use the national file instead (see docs/areas.md).';
    throw new InputError(`The ${regional.length} extracts together are ${size} ${advice}`);
  }
}

function openExtract(file: string, border: Border): Extract {
  if (statSync(file).size === 0) throw refusal(file, 'is empty. Download or copy it again.');
  const [first, ...blocks] = listBlocks(file);
  const { bbox, required_features, osmosis_replication_timestamp } = readBlock<Header>(first!)[0]!;
  if (required_features.includes('HistoricalInformation')) {
    throw refusal(file, 'is a history file. Use an extract of the present map.');
  }
  if (liesAbroad(blocks, border)) throw outsideNorway(file);
  return {
    file,
    blocks,
    statedBounds: bbox
      ? [bbox.left / 1e9, bbox.bottom / 1e9, bbox.right / 1e9, bbox.top / 1e9]
      : undefined,
    madeAt: osmosis_replication_timestamp,
    isNational: isNationalFile(file),
  };
}

function liesAbroad(blocks: Block[], border: Border): boolean {
  let hasNodes = false;
  for (const block of evenSample(blocks, SAMPLE.blocks)) {
    const nodes = readBlock<Element>(block).filter(element => element.type === 'node');
    const sample = evenSample(nodes, SAMPLE.nodesInBlock);
    if (sample.some(({ lat, lon }) => isInside(border, { lat, lng: lon }))) return false;
    hasNodes ||= nodes.length > 0;
  }
  return hasNodes;
}

function evenSample<Item>(items: Item[], count: number): Item[] {
  const stride = Math.ceil(items.length / count);
  return items.filter((_, index) => index % stride === 0);
}
