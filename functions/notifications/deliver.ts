import type { Notice, PushToken } from '@domain/account/notice';
import type { User } from '@domain/account/user';
import { findUser, userRef } from '../accounts/users';
import { findBooking } from '../bookings/store';
import type { Services } from '../core/services';
import type { Job, JobHandler } from '../jobs/job';
import { compose } from '../mail/letter';
import { sendOrGiveUp } from '../mail/tries';
import { isOvertaken, newsIn } from './events';
import { noticeText } from './texts';

const MAX_DEVICES = 10;

async function prepare(
  services: Services,
  job: Job,
): Promise<{ user: User; notice: Notice } | null> {
  const now = services.clock.now();
  const [party, event] = newsIn(job);
  const booking = await findBooking(services, job.bookingId);
  const uid = booking?.[`${party}Id`];
  const user = uid && (await findUser(services, uid));
  if (!booking || !user || isOvertaken(event, booking, now)) return null;

  const text = noticeText(event, booking, party, user.language);
  const id = `${event}:${booking.id}`;
  return {
    user,
    notice: { id, event, bookingId: booking.id, ...text, createdAt: now },
  };
}

async function pushToDevices(
  { db, push }: Services,
  userId: string,
  notice: Notice,
): Promise<void> {
  if (!push) return;
  const { docs } = await userRef(db, userId)
    .collection('pushTokens')
    .orderBy('updatedAt', 'desc')
    .limit(MAX_DEVICES)
    .get();
  if (docs.length === 0) return;

  const refs = new Map(docs.map(document => [(document.data() as PushToken).token, document.ref]));
  const { id: noticeId, event, bookingId, title, body } = notice;
  const { expiredTokens } = await push.send([...refs.keys()], {
    title,
    body,
    data: { noticeId, event, userId, bookingId },
  });
  await Promise.all(expiredTokens.map(token => refs.get(token)?.delete()));
}

/** Leaves the notice for the app to show, then pushes it to the user's devices. */
export const sendNotice: JobHandler = async (services, job) => {
  const prepared = await prepare(services, job);
  if (!prepared) return;
  const { user, notice } = prepared;
  await userRef(services.db, user.id).collection('notices').doc(notice.id).set(notice);
  await sendOrGiveUp(services, job, () => pushToDevices(services, user.id, notice));
};

export const mailNotice: JobHandler = async (services, job) => {
  const prepared = await prepare(services, job);
  if (!prepared) return;
  const { name, email, language } = prepared.user;
  const { title, body } = prepared.notice;
  const mail = compose(
    { name, address: email },
    { language, subject: title, heading: title, blocks: [body] },
  );
  await sendOrGiveUp(services, job, () => services.mailer.send(mail));
};
