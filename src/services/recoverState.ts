import type { z } from 'zod';

type Fields = Record<PropertyKey, unknown>;

function isObject(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null;
}

function omitEntries(collection: unknown, keys: ReadonlySet<unknown>): unknown {
  if (Array.isArray(collection)) return collection.filter((_entry, index) => !keys.has(index));
  if (!isObject(collection)) return collection;
  return Object.fromEntries(Object.entries(collection).filter(([key]) => !keys.has(key)));
}

function recoverField(schema: z.ZodType, stored: unknown, fallback: unknown): unknown {
  const whole = schema.safeParse(stored);
  if (whole.success) return whole.data;
  const invalidKeys = new Set(whole.error.issues.map(({ path }) => path[0]));
  const rest = schema.safeParse(omitEntries(stored, invalidKeys));
  return rest.success ? rest.data : fallback;
}

/**
 * All of `stored` that fits `schema`. An invalid entry of a list or record is omitted, and any other
 * invalid or missing field takes its value from `initial`.
 */
export function recoverState<Schema extends z.ZodObject>(
  schema: Schema,
  stored: unknown,
  initial: z.output<Schema>,
): z.output<Schema> {
  if (!isObject(stored)) return initial;
  const fields = Object.entries(schema.shape).map(([name, fieldSchema]) => [
    name,
    recoverField(fieldSchema, stored[name], initial[name]),
  ]);
  return Object.fromEntries(fields);
}
