import { z } from 'zod';
import { noticeEventSchema, type NoticeEvent } from '@domain/account/notice';
import { hasEnded, type Booking } from '@domain/booking/booking';
import { isOverdue } from '@domain/rental/terms';
import type { Work } from '../core/transact';
import { enqueue, type Job } from '../jobs/job';

const newsSchema = z.tuple([z.enum(['rider', 'driver']), noticeEventSchema]);
/** Who is told, and of what. */
type News = z.infer<typeof newsSchema>;

/** Whoever cancelled needs no telling. */
function newsOfCancellation({ state, cancelReason, driverId }: Booking): News[] {
  const imposed = cancelReason === 'operator' || cancelReason === 'driver_silent';
  const news: News[] = [];
  if (state === 'cancelled_by_driver' || cancelReason !== null) news.push(['rider', 'cancelled']);
  if (driverId && (state === 'cancelled_by_rider' || imposed)) news.push(['driver', 'cancelled']);
  return news;
}

function newsOfMove(booking: Booking): News[] {
  switch (booking.state) {
    case 'accepted':
    case 'arrived':
    case 'no_driver':
      return [['rider', booking.state]];
    case 'confirmed':
      return [['driver', 'new_rental']];
    case 'cancelled_by_rider':
    case 'cancelled_by_driver':
      return newsOfCancellation(booking);
    default:
      return [];
  }
}

/** Conditions that the rider is told of when they become true. */
const CONDITIONS = new Map<NoticeEvent, (booking: Booking) => boolean>([
  ['needs_card', booking => booking.paymentStatus === 'needs_card'],
  ['receipt_sent', booking => booking.receiptStatus === 'sent'],
  ['delayed', booking => booking.kind === 'rental' && booking.delay === 'waiting'],
]);

function newsOf(before: Booking, after: Booking): News[] {
  const hostChanged = after.kind === 'rental' && after.driverId !== before.driverId;
  const news = after.state !== before.state || hostChanged ? newsOfMove(after) : [];
  for (const [event, holds] of CONDITIONS) {
    if (holds(after) && !holds(before)) news.push(['rider', event]);
  }
  return news;
}

/** Nobody watches the app for a booking made ahead, so a change of plan also goes by mail. */
function alsoByMail(event: NoticeEvent, { scheduledFor }: Booking): boolean {
  const changesPlans: NoticeEvent[] = ['cancelled', 'no_driver', 'needs_card', 'new_rental'];
  return scheduledFor !== null && changesPlans.includes(event);
}

export function enqueueNotice(work: Work, booking: Booking, [party, event]: News): void {
  const job = { bookingId: booking.id, detail: `${party}-${event}` };
  enqueue(work, { ...job, kind: 'sendNotice' });
  if (alsoByMail(event, booking)) enqueue(work, { ...job, kind: 'mailNotice' });
}

export function enqueueNotices(work: Work, before: Booking, after: Booking): void {
  for (const news of newsOf(before, after)) enqueueNotice(work, after, news);
}

/** A job can run late, when its news would mislead. */
export function isOvertaken(event: NoticeEvent, booking: Booking, now: number): boolean {
  if (event === 'cancelled' || event === 'no_driver') return false;
  if (event === 'overdue') return booking.kind !== 'rental' || !isOverdue(booking, now);
  const holds = CONDITIONS.get(event);
  return holds ? !holds(booking) : hasEnded(booking);
}

export function newsIn({ detail }: Job): News {
  return newsSchema.parse(detail?.split('-'));
}
