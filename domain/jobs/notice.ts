import { z } from 'zod';
import { noticeEventSchema } from '../account/notice';
import { PARTIES } from '../booking/booking';
import { idSchema } from '../shared/fields';
import { defineBookingJob } from './define';

const noticeRequestSchema = z.object({
  party: z.enum(PARTIES),
  event: noticeEventSchema,
  /** The recipient, when that is not the booking's current `party`. */
  userId: idSchema.optional(),
  /** Distinguishes repeats of one event on one booking, such as the time that it concerns. */
  occurrence: z.int().optional(),
});
export type NoticeRequest = z.infer<typeof noticeRequestSchema>;

export const noticeJobs = [
  defineBookingJob('sendNotice').extend(noticeRequestSchema.shape),
  defineBookingJob('mailNotice').extend(noticeRequestSchema.shape),
] as const;

/** Format version 1 stored a notice's party and event as one string, `detail`. */
export function migrateNoticeDetail(detail: unknown): NoticeRequest | undefined {
  return PARTIES.flatMap(party => noticeEventSchema.options.map(event => ({ party, event }))).find(
    ({ party, event }) => detail === `${party}-${event}`,
  );
}
