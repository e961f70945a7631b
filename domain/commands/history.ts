import { z } from 'zod';
import type { PastJob } from '../history/pastJob';
import type { WorkSummary } from '../history/workSummary';
import { idSchema } from '../shared/fields';
import { instantSchema } from '../shared/time';
import { command } from './define';

/** The last job of the previous page. */
const cursorSchema = z.object({ endedAt: instantSchema, bookingId: idSchema });
export type PastJobCursor = z.infer<typeof cursorSchema>;

export const historyCommands = {
  /** Latest first. `nextCursor` is null on the last page. */
  listPastJobs: command<{ jobs: PastJob[]; nextCursor: PastJobCursor | null }>()(
    z.object({ cursor: cursorSchema.nullish() }),
  ),
  getWorkSummary: command<WorkSummary>()(z.object({})),
};
