import type { ServerModule } from '../core/module';
import { payWithCard } from './payWithCard';
import { reconcileHolds } from './reconcileHolds';

export { enqueueSettlement } from './reconcileHolds';

export const payments: ServerModule = {
  commands: { payWithCard: { run: payWithCard, checkRevoked: true } },
  jobs: { holds: { run: reconcileHolds } },
};
