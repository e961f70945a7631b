import { noticeEventSchema, type NoticeEvent } from '@domain/account/notice';
import type { Booking } from '@domain/booking/booking';
import type { NoticeRequest } from '@domain/jobs/notice';
import type { BookingEffect } from '../core/module';
import type { WriteContext } from '../core/transact';
import { enqueue } from '../jobs/job';
import { bookingNotices } from './bookingNotices';
import type { NoticeDefinition } from './definition';
import { rentalNotices } from './rentalNotices';
import { rideNotices } from './rideNotices';

export const NOTICES: Record<NoticeEvent, NoticeDefinition> = {
  ...bookingNotices,
  ...rideNotices,
  ...rentalNotices,
};

export function enqueueNotice(
  context: WriteContext,
  booking: Booking,
  request: NoticeRequest,
): void {
  const policies = NOTICES[request.event].mail;
  const mail = typeof policies === 'object' ? policies[request.party] : policies;
  const isMailed = mail === 'if_scheduled' ? booking.scheduledFor !== null : mail !== undefined;
  const payload = { ...request, bookingId: booking.id };
  if (mail !== 'only') enqueue(context, { ...payload, kind: 'sendNotice' });
  if (isMailed) enqueue(context, { ...payload, kind: 'mailNotice' });
}

export const enqueueNotices: BookingEffect = (context, before, after) => {
  for (const event of noticeEventSchema.options) {
    for (const recipient of NOTICES[event].getRecipients?.(before, after) ?? []) {
      enqueueNotice(context, after, { ...recipient, event });
    }
  }
};
