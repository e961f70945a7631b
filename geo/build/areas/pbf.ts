import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import { OSMTransform } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { InputError } from '../../inputError';

export type Tags = Partial<Record<string, string>>;

export interface Member {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export type Element = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: Member[] }
);

export interface Header {
  /** In billionths of a degree. */
  bbox: Record<'left' | 'bottom' | 'right' | 'top', number> | null;
  required_features: string[];
  osmosis_replication_timestamp: number;
}

/** Some thousands of elements, which can be read without the rest of the file. */
export interface Block {
  file: string;
  start: number;
  length: number;
}

/** Every extract has this after its first four bytes. */
const SIGNATURE = '\n\tOSMHeader';
const LONGEST_BLOCK_HEADER = 64 * 1024;
const DATA_SIZE_FIELD = 3;

export const refusal = (file: string, fault: string): InputError =>
  new InputError(`${basename(file)} ${fault}`);

const damaged = (file: string) =>
  refusal(file, 'is damaged, or not compressed with zlib. Download or cut it again.');

/** Steps from block to block without unpacking any, so a wrong or short file is known at once. */
export function listBlocks(file: string): Block[] {
  if (bytesAt(file, 4, SIGNATURE.length).toString() !== SIGNATURE) {
    throw refusal(file, 'is not an OpenStreetMap extract in PBF format (.osm.pbf).');
  }
  const { size } = statSync(file);
  const blocks: Block[] = [];

  function requireBytes(end: number): void {
    if (end > size) throw refusal(file, 'is truncated. Download or copy it again.');
  }

  for (let start = 0; start < size; start += blocks.at(-1)!.length) {
    requireBytes(start + 4);
    const headerLength = bytesAt(file, start, 4).readUInt32BE();
    if (headerLength > LONGEST_BLOCK_HEADER) throw damaged(file);
    requireBytes(start + 4 + headerLength);
    const dataSize = dataSizeIn(bytesAt(file, start + 4, headerLength));
    if (!dataSize) throw damaged(file);
    const length = 4 + headerLength + dataSize;
    requireBytes(start + length);
    blocks.push({ file, start, length });
  }
  return blocks;
}

/** The first block of a file holds its header, and the others hold elements. */
export function readBlock<Content extends Element | Header>(block: Block): Content[] {
  const bytes = bytesAt(block.file, block.start, block.length);
  try {
    const decoder = new OSMTransform();
    decoder.write(bytes);
    return decoder.read();
  } catch {
    throw damaged(block.file);
  }
}

function dataSizeIn(blockHeader: Buffer): number | undefined {
  try {
    return new PbfReader(blockHeader).readFields<{ size?: number }>((field, found, reader) => {
      if (field === DATA_SIZE_FIELD) found.size = reader.readVarint();
    }, {}).size;
  } catch {
    return undefined;
  }
}

function bytesAt(file: string, start: number, length: number): Buffer {
  const bytes = Buffer.alloc(length);
  const descriptor = openSync(file, 'r');
  try {
    readSync(descriptor, bytes, 0, length, start);
  } finally {
    closeSync(descriptor);
  }
  return bytes;
}
