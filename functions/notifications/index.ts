import type { ServerModule } from '../core/module';
import { mailNotice, sendNotice } from './deliver';
import { enqueueNotices } from './events';
import { forgetPushToken, savePushToken } from './pushTokens';

export const notifications: ServerModule = {
  commands: {
    savePushToken: { run: savePushToken },
    forgetPushToken: { run: forgetPushToken, public: true },
  },
  jobs: { sendNotice: { run: sendNotice }, mailNotice: { run: mailNotice } },
  effects: [enqueueNotices],
};
