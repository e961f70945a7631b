import { z } from 'zod';

/** A Firestore document id. The operator may name documents in the console, æøå included. */
export const idSchema = z.string().regex(/^(?!__|\.)[^/\p{Cc}\p{Cs}]{1,128}$/u);

export const oreSchema = z.int().min(0).max(1_000_000_000);

/** An enum that a newer server may extend. A value outside `values` parses as `unknown`. */
export function createOpenEnum<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value | 'unknown', string> {
  return z.string().transform(text => values.find(value => value === text) ?? 'unknown');
}
