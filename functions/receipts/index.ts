import type { ServerModule } from '../core/module';
import { issueReceipt, mailReceipt, resendReceipt } from './receipts';

export { enqueueReceipt } from './receipts';

export const receipts: ServerModule = {
  commands: { resendReceipt: { run: resendReceipt } },
  jobs: { issueReceipt: { run: issueReceipt }, mailReceipt: { run: mailReceipt } },
};
