import type { ServerModule } from '../core/module';
import { mailNotice, sendNotice } from './deliver';
import { forgetPushToken, savePushToken } from './pushTokens';

export { enqueueNotices } from './events';

export const notifications: ServerModule = {
  commands: {
    savePushToken: { run: savePushToken },
    forgetPushToken: { run: forgetPushToken, public: true },
  },
  jobs: { sendNotice: { run: sendNotice }, mailNotice: { run: mailNotice } },
};
