import type { ServerModule } from '../core/module';
import { mailNotice, sendNotice } from './deliver';
import { enqueueNotices } from './events';
import { forgetPushToken } from './forgetPushToken';

export const notifications: ServerModule = {
  commands: { forgetPushToken: { run: forgetPushToken, public: true } },
  jobs: { sendNotice: { run: sendNotice }, mailNotice: { run: mailNotice } },
  effects: [enqueueNotices],
};
