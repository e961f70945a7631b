import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { InputError } from '../../inputError';
import type { Bounds } from '../../mapPack';
import { isInside, type Border } from '../../places/border';
import { listBlocks, readBlock, refusal, type Block, type Element, type Header } from './pbf';

/** For all extracts together. Up to here, the build fits in Node's usual heap. */
export const SIZE_LIMIT_MB = 150;

/** Notes, checksums, outlines to cut by, and what file managers leave behind. */
const BESIDE_EXTRACTS = /^\.|\.(md|txt|md5|poly|geojson|json|ini|db)$/i;
const SAMPLE = { blocks: 24, nodesInBlock: 200 };

export interface Extract {
  file: string;
  blocks: Block[];
  /** What the file says that it covers. */
  statedBounds?: Bounds;
  madeAt: number;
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

/** Throws if the extracts in `areasDir` exceed `SIZE_LIMIT_MB`. It reads none of them. */
export function checkTotalSize(areasDir: string): void {
  const files = listExtractFiles(areasDir);
  const megabytes = Math.ceil(files.reduce((sum, file) => sum + statSync(file).size, 0) / 1e6);
  if (megabytes <= SIZE_LIMIT_MB) return;
  const fault = `too large: ${megabytes} MB, and the limit is ${SIZE_LIMIT_MB} MB. Cut out only what you serve (see docs/areas.md).`;
  throw files.length === 1
    ? refusal(files[0]!, `is ${fault}`)
    : new InputError(`The ${files.length} extracts together are ${fault}`);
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
