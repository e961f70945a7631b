import type { z } from 'zod';

export interface Command<Input extends z.ZodType, Result> {
  input: Input;
  /** Never set: it carries the result's type. */
  result?: Result;
}

/** Declares a callable: `command<Result>()(inputSchema)`. */
export function command<Result = null>(): <Input extends z.ZodType>(
  input: Input,
) => Command<Input, Result> {
  return input => ({ input });
}
