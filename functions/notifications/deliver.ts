import type { Notice } from '@domain/account/notice';
import { getBookingReference } from '@domain/account/reference';
import type { User } from '@domain/account/user';
import type { Booking } from '@domain/booking/booking';
import type { Job } from '@domain/jobs';
import { findUser, userRef } from '../users/users';
import { findBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { JobHandler } from '../core/module';
import { composeMail } from '../mail/compose';
import { sendWithRetries } from '../jobs/retries';
import { buildCalendarFile } from './calendar';
import { buildFacts } from './definition';
import { NOTICES } from './events';
import { listPushTokens } from './pushTokens';

const REFERENCE_LABEL = { en: 'Reference', nb: 'Referanse' };

async function prepareNotice(
  services: Services,
  { bookingId, party, event, userId, occurrence }: Job<'sendNotice' | 'mailNotice'>,
): Promise<{ user: User; booking: Booking; notice: Notice } | null> {
  const now = services.clock.now();
  const definition = NOTICES[event];
  const booking = await findBooking(services, bookingId);
  const uid = userId ?? booking?.[`${party}Id`];
  const user = uid && (await findUser(services, uid));
  if (!booking || !user || !definition.isCurrent(booking, now)) return null;

  const [title, body] = definition.text[user.language](buildFacts(booking, party, user.language));
  const id = [event, bookingId, occurrence].filter(part => part !== undefined).join(':');
  return { user, booking, notice: { id, event, bookingId, title, body, createdAt: now } };
}

async function pushToDevices(
  { db, push }: Services,
  userId: string,
  notice: Notice,
): Promise<void> {
  if (!push) return;
  const tokens = await listPushTokens({ db }, userId);
  if (tokens.length === 0) return;

  const refs = new Map(tokens.map(({ token, ref }) => [token, ref]));
  const { id: noticeId, event, bookingId, title, body } = notice;
  const { expiredTokens } = await push.send([...refs.keys()], {
    title,
    body,
    data: { noticeId, event, userId, bookingId },
  });
  await Promise.all(expiredTokens.map(token => refs.get(token)?.delete()));
}

/** Leaves the notice for the app to show, then pushes it to the user's devices. */
export const sendNotice: JobHandler<'sendNotice'> = async (services, job) => {
  const prepared = await prepareNotice(services, job);
  if (!prepared) return;
  const { user, notice } = prepared;
  await userRef(services.db, user.id).collection('notices').doc(notice.id).set(notice);
  await sendWithRetries(services, job, () => pushToDevices(services, user.id, notice));
};

export const mailNotice: JobHandler<'mailNotice'> = async (services, job) => {
  const prepared = await prepareNotice(services, job);
  if (!prepared) return;
  const { name, email, language } = prepared.user;
  const { title, body } = prepared.notice;
  const attachments = NOTICES[job.event].calendar
    ? [buildCalendarFile(prepared.booking, language)]
    : [];
  const reference = {
    label: REFERENCE_LABEL[language],
    value: getBookingReference(prepared.booking),
  };
  const mail = composeMail(
    { name, address: email },
    { language, subject: title, heading: title, blocks: [body, [reference]], attachments },
  );
  await sendWithRetries(services, job, () => services.mailer.send(mail));
};
