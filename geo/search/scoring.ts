import { COST } from './costs';
import { getListLength } from './packedLists';
import type { IndexArrays } from './searchIndex';
import type { Meanings } from './vocabulary';

export interface TypedWord extends Meanings {
  /** What the word costs when it is read as a filler, which fits every place. */
  fillerCost: number;
}

export interface Score {
  cost: number;
  /** Every word of the name was typed, and every typed word is whole and without a typo. */
  isExact: boolean;
  /** A whole word outside the name, such as the town, was typed. */
  namesContext: boolean;
}

/** Null unless every typed word fits `entry`, and one is in its name or is a whole context word. */
export function scoreEntry(arrays: IndexArrays, entry: number, typed: TypedWord[]): Score | null {
  const { entryWords } = arrays;
  const nameStart = entryWords[entry]!;
  const nameLength = getListLength(entryWords, entry);
  let cost = 0;
  let worstWordCost = 0;
  let takenBits = 0;
  let takenCount = 0;
  let namesContext = false;

  for (const { costs, fillerCost } of typed) {
    const contextCost = getContextCost(arrays, entry, costs);
    const outsideCost = Math.min(contextCost, fillerCost) + COST.context;

    let nameCost: number = COST.none;
    let nameIndex = 0;
    for (let index = 0; index < nameLength; index++) {
      const wordCost = costs[entryWords[nameStart + index]!]!;
      if (wordCost >= nameCost || takenBits & (1 << index)) continue;
      nameCost = wordCost;
      nameIndex = index;
    }
    if (Math.min(nameCost, outsideCost) >= COST.none) return null;

    // "troms" is the start of Tromsø before it is the county.
    const isInName = nameCost <= outsideCost || (takenCount === 0 && nameCost === COST.halfTyped);
    if (isInName) {
      takenBits |= 1 << nameIndex;
      takenCount++;
    } else {
      namesContext ||= contextCost <= COST.respelled;
    }
    cost += isInName ? nameCost : outsideCost;
    worstWordCost = Math.max(worstWordCost, isInName ? nameCost : outsideCost);
  }

  if (takenCount === 0 && !namesContext) return null;
  if (takenCount === 0) cost += COST.unnamed;
  else if (takenCount < nameLength) cost += COST.wordsLeft;
  // While a name is being typed, size alone decides: "gard" is Gardermoen.
  const isExact = worstWordCost < COST.halfTyped && takenCount === nameLength;
  const isBeingTyped = !isExact && cost < COST.typo;
  if (arrays.isAlias[entry] && !isBeingTyped) cost += COST.alias;
  if (arrays.isForeign[arrays.entryRows[entry]!]) cost += COST.foreign;
  return { cost, isExact, namesContext };
}

function getContextCost(arrays: IndexArrays, entry: number, costs: Uint8Array): number {
  const { contextWords } = arrays;
  const context = arrays.entryContexts[entry]!;
  let lowest: number = COST.none;
  for (let index = contextWords[context]!; index < contextWords[context + 1]!; index++) {
    lowest = Math.min(lowest, costs[contextWords[index]!]!);
  }
  return lowest;
}
