import type { accountCommands } from '@domain/commands/account';
import { addCard, removeCard, setDefaultCard } from '../cards/cards';
import type { Subject } from '../core/subject';
import { editFavourite } from '../favourites/editFavourite';
import { mailNotice, sendNotice } from '../notifications/deliver';
import { enqueueNotices } from '../notifications/events';
import { forgetPushToken } from '../notifications/forgetPushToken';
import { rateTrip } from '../ratings/rateTrip';
import { enqueueReceipt, issueReceipt, mailReceipt, resendReceipt } from '../receipts/receipts';
import { createAccount } from './createAccount';
import { deleteAccount } from './deleteAccount';
import { answerResetRequest, RESET_REQUESTS, sendPasswordReset, sendVerification } from './links';
import { syncDriverRole } from './roles';

/** What belongs to a user: the account, favourites, cards, ratings, receipts and notices. */
export const accounts: Subject<keyof typeof accountCommands> = {
  commands: {
    sendVerification: { run: sendVerification },
    sendPasswordReset: { run: sendPasswordReset, public: true },
    createAccount: { run: createAccount },
    deleteAccount: { run: deleteAccount },
    forgetPushToken: { run: forgetPushToken, public: true },
    editFavourite: { run: editFavourite, geo: true },
    addCard: { run: addCard },
    setDefaultCard: { run: setDefaultCard },
    removeCard: { run: removeCard },
    rateTrip: { run: rateTrip },
    resendReceipt: { run: resendReceipt },
  },
  jobs: { issueReceipt, mailReceipt, sendNotice, mailNotice },
  triggers: {
    onDriverProfile: { collection: 'driverProfiles', run: syncDriverRole },
    onPasswordReset: { collection: RESET_REQUESTS, run: answerResetRequest },
  },
  afterChange(work, before, after) {
    enqueueReceipt(work, before, after);
    enqueueNotices(work, before, after);
  },
};
