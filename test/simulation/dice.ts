import { AsyncLocalStorage } from 'node:async_hooks';
import { createHash } from 'node:crypto';

const dice = new AsyncLocalStorage<{ name: string; throws: number }>();

/** Gives `act`, and all that it awaits, dice of their own, so that no race changes what they show. */
export function withDice<Result>(name: string, act: () => Result): Result {
  return dice.run({ name, throws: 0 }, act);
}

/** From 0 up to, but not including, 1. */
export function random(): number {
  const own = dice.getStore();
  if (!own) throw new Error('Dice are thrown only inside withDice.');
  return (
    createHash('sha256').update(`${own.name}#${own.throws++}`).digest().readUInt32BE() / 2 ** 32
  );
}

export function chance(share: number): boolean {
  return random() < share;
}

/** A whole number, both ends included. */
export function roll(least: number, most: number): number {
  return least + Math.floor(random() * (most - least + 1));
}

export function pick<Item>(items: readonly Item[]): Item {
  return items[roll(0, items.length - 1)];
}

export function weighted<Choice extends string>(weights: Record<Choice, number>): Choice {
  const choices = Object.keys(weights) as Choice[];
  return pick(choices.flatMap(choice => Array<Choice>(weights[choice]).fill(choice)));
}
