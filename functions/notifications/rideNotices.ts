import { hasEnded } from '@domain/booking/booking';
import type { RIDE_NOTICE_EVENTS } from '@domain/ride/booking';
import { notifyWhen, type NoticeDefinitions } from './definition';

export const rideNotices: NoticeDefinitions<typeof RIDE_NOTICE_EVENTS> = {
  accepted: {
    getRecipients: notifyWhen('rider', ({ state }) => state === 'accepted'),
    isCurrent: booking => !hasEnded(booking),
    text: {
      en: ({ driver, vehicle }) => ['Ride accepted', `${driver}, ${vehicle}`],
      nb: ({ driver, vehicle }) => ['Turen er godtatt', `${driver}, ${vehicle}`],
    },
  },
  arrived: {
    getRecipients: notifyWhen('rider', ({ state }) => state === 'arrived'),
    isCurrent: booking => !hasEnded(booking),
    text: {
      en: ({ vehicle }) => ['Ready at the pickup', `Look for ${vehicle}.`],
      nb: ({ vehicle }) => ['Klar på hentestedet', `Se etter ${vehicle}.`],
    },
  },
  no_driver: {
    getRecipients: notifyWhen('rider', ({ state }) => state === 'no_driver'),
    isCurrent: () => true,
    mail: 'if_scheduled',
    text: {
      en: ({ summary }) => ['We found no driver', `${summary}. You have not been charged.`],
      nb: ({ summary }) => ['Vi fant ingen sjåfør', `${summary}. Du er ikke belastet.`],
    },
  },
};
