import { z } from 'zod';
import { idSchema } from '../shared/fields';
import { instantSchema } from '../shared/time';

export const noticeEventSchema = z.enum([
  'accepted',
  'arrived',
  'cancelled',
  'no_driver',
  'needs_card',
  'receipt_sent',
  'new_rental',
  'delayed',
  'overdue',
]);
export type NoticeEvent = z.infer<typeof noticeEventSchema>;

/** `users/{uid}/notices/{id}`: an event that waits to be shown. The app deletes it once it has been. */
export const noticeSchema = z.object({
  id: z.string(),
  event: noticeEventSchema,
  bookingId: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

/** `users/{uid}/pushTokens/{the token, URI-encoded}` */
export interface PushToken {
  token: string;
  updatedAt: number;
}
