/** JSON records end to end, so that one is read without parsing the others. Node only. */
export interface RecordArrays {
  bytes: Uint8Array;
  /** The offset of each record in `bytes`, and last the length of `bytes`. */
  offsets: Uint32Array;
}

export function packRecords(records: readonly object[]): RecordArrays {
  const buffers = records.map(record => Buffer.from(JSON.stringify(record)));
  const offsets = new Uint32Array(records.length + 1);
  buffers.forEach((buffer, index) => (offsets[index + 1] = offsets[index]! + buffer.length));
  return { bytes: Buffer.concat(buffers), offsets };
}

export function getRecord<Content>({ bytes, offsets }: RecordArrays, index: number): Content {
  return JSON.parse(Buffer.from(bytes.subarray(offsets[index], offsets[index + 1])).toString());
}
