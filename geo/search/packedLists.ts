/**
 * Lists of integers in one typed array, which loads without parsing. It starts with their offsets:
 * list `n` is the elements from index `packed[n]` up to `packed[n + 1]`.
 */
export type PackedLists = Uint32Array;

export function packLists(lists: readonly (readonly number[])[]): PackedLists {
  let offset = lists.length + 1;
  const packed = new Uint32Array(lists.reduce((sum, list) => sum + list.length, offset));
  lists.forEach((list, index) => {
    packed[index] = offset;
    packed.set(list, offset);
    offset += list.length;
  });
  packed[lists.length] = offset;
  return packed;
}

/** Groups values by a key below `keyCount`. `forEachPair` is called twice, first to count. */
export function packByKey(
  keyCount: number,
  forEachPair: (visit: (key: number, value: number) => void) => void,
): PackedLists {
  const offsets = new Uint32Array(keyCount + 1);
  offsets[0] = keyCount + 1;
  forEachPair(key => offsets[key + 1]!++);
  for (let key = 0; key < keyCount; key++) offsets[key + 1]! += offsets[key]!;

  const packed = new Uint32Array(offsets[keyCount]!);
  packed.set(offsets);
  forEachPair((key, value) => (packed[offsets[key]!++] = value));
  return packed;
}

export const getListCount = (packed: PackedLists): number => packed[0]! - 1;

export const getListLength = (packed: PackedLists, list: number): number =>
  packed[list + 1]! - packed[list]!;
