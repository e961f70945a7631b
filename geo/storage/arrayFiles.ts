import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const TYPES = {
  Uint8Array,
  Int16Array,
  Uint16Array,
  Uint32Array,
  Int32Array,
  Float32Array,
  Float64Array,
};
type TypeName = keyof typeof TYPES;
type Arrays<Shape> = Record<keyof Shape, (typeof TYPES)[TypeName]['prototype']>;

/** Stores each array as its raw bytes in `<name>.<type>`, so that loading parses nothing. */
export function writeArrays<Shape extends Arrays<Shape>>(dir: string, arrays: Shape): void {
  mkdirSync(dir, { recursive: true });
  for (const name in arrays) {
    writeFileSync(join(dir, `${name}.${arrays[name][Symbol.toStringTag]}`), arrays[name]);
  }
}

export function readArrays<Shape extends Arrays<Shape>>(dir: string): Shape {
  const entries = readdirSync(dir).flatMap(file => {
    const [name, type = ''] = file.split('.');
    if (!(type in TYPES)) return [];
    const Type = TYPES[type as TypeName];
    const { buffer, byteOffset, byteLength } = readFileSync(join(dir, file));
    return [[name, new Type(buffer, byteOffset, byteLength / Type.BYTES_PER_ELEMENT)]];
  });
  return Object.fromEntries(entries);
}
