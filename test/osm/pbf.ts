import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { Element } from '@geo/build/areas/pbf';
import type { Bounds } from '@geo/mapPack';

// The field numbers are those of fileformat.proto and osmformat.proto.

export const ELEMENTS_IN_BLOCK = 8000;
const TYPES = ['node', 'way', 'relation'];

export interface PbfOptions {
  bounds?: Bounds;
  features?: string[];
  /** Epoch seconds. */
  madeAt?: number;
}

/** An .osm.pbf file with the elements in the order given. */
export function encodePbf(elements: Element[], options: PbfOptions = {}): Buffer {
  const blocks = [framed('OSMHeader', headerOf(options))];
  for (let start = 0; start < elements.length; start += ELEMENTS_IN_BLOCK) {
    blocks.push(encodeBlock(elements.slice(start, start + ELEMENTS_IN_BLOCK)));
  }
  return Buffer.concat(blocks);
}

/** One block, to follow a header or another block. */
export function encodeBlock(elements: Element[]): Buffer {
  return framed('OSMData', blockOf(elements));
}

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter();
  write(pbf);
  return pbf.finish();
}

function framed(type: string, content: Uint8Array): Buffer {
  const blob = message(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = message(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function headerOf({ bounds, features = [], madeAt = 0 }: PbfOptions): Uint8Array {
  return message(pbf => {
    if (bounds) {
      const [left, bottom, right, top] = bounds;
      const sides = [left, right, top, bottom].map(degrees => Math.round(degrees * 1e9));
      pbf.writeMessage(
        1,
        () => sides.forEach((side, at) => pbf.writeSVarintField(at + 1, side)),
        0,
      );
    }
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes', ...features])
      pbf.writeStringField(4, feature);
    pbf.writeVarintField(32, madeAt);
  });
}

const deltas = (values: number[]) => values.map((value, at) => value - (values[at - 1] ?? 0));

function blockOf(elements: Element[]): Uint8Array {
  const strings = new Map([['', 0]]);
  const numberOf = (text = '') => strings.get(text) ?? strings.set(text, strings.size).size - 1;

  function writeDense(nodes: (Element & { type: 'node' })[], pbf: PbfWriter): void {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))));
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * 1e7))));
    const keysAndValues: number[] = [];
    for (const { tags } of nodes) {
      if (tags) keysAndValues.push(...Object.entries(tags).flat().map(numberOf));
      keysAndValues.push(0);
    }
    pbf.writePackedVarint(10, keysAndValues);
  }

  function writeOther(element: Exclude<Element, { type: 'node' }>, pbf: PbfWriter): void {
    pbf.writeVarintField(1, element.id);
    pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(numberOf));
    pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(numberOf));
    if (element.type === 'way') return pbf.writePackedSVarint(8, deltas(element.refs));
    const { members } = element;
    pbf.writePackedVarint(
      8,
      members.map(({ role }) => numberOf(role)),
    );
    pbf.writePackedSVarint(9, deltas(members.map(({ ref }) => ref)));
    pbf.writePackedVarint(
      10,
      members.map(({ type }) => TYPES.indexOf(type)),
    );
  }

  const groups = message(pbf => {
    const group = (write: () => void) => pbf.writeMessage(2, write, 0);
    const nodes = elements.filter(element => element.type === 'node');
    const ways = elements.filter(element => element.type === 'way');
    const relations = elements.filter(element => element.type === 'relation');
    if (nodes.length > 0) group(() => pbf.writeMessage(2, writeDense, nodes));
    if (ways.length > 0) group(() => ways.forEach(way => pbf.writeMessage(3, writeOther, way)));
    if (relations.length > 0)
      group(() => relations.forEach(relation => pbf.writeMessage(4, writeOther, relation)));
  });
  const stringTable = message(pbf =>
    pbf.writeMessage(1, () => strings.forEach((_, text) => pbf.writeStringField(1, text)), 0),
  );
  // Routino needs the string table first.
  return Buffer.concat([stringTable, groups]);
}
