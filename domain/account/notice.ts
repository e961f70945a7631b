import { z } from 'zod';
import { RENTAL_NOTICE_EVENTS } from '../rental/booking';
import { RIDE_NOTICE_EVENTS } from '../ride/booking';
import { createOpenEnum, idSchema } from '../shared/fields';
import { instantSchema } from '../shared/time';

export const BOOKING_NOTICE_EVENTS = [
  'cancelled',
  'needs_card',
  'payment_due',
  'receipt_sent',
] as const;

export const noticeEventSchema = z.enum([
  ...BOOKING_NOTICE_EVENTS,
  ...RIDE_NOTICE_EVENTS,
  ...RENTAL_NOTICE_EVENTS,
]);
export type NoticeEvent = z.infer<typeof noticeEventSchema>;

/** `users/{uid}/notices/{id}`: an event that waits to be shown. The app deletes it once it has been. */
export const noticeSchema = z.object({
  id: z.string(),
  event: createOpenEnum(noticeEventSchema.options),
  bookingId: idSchema,
  title: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const MAX_PUSH_TOKENS = 10;

/** `users/{uid}/pushTokens/{id}` */
export const pushTokenSchema = z.object({ token: z.string(), updatedAt: z.number() });
export type PushToken = z.infer<typeof pushTokenSchema>;
