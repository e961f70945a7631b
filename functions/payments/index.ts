import type { ServerModule } from '../core/module';
import { payWithCard } from './payWithCard';
import { enqueueSettlement, reconcileHolds } from './reconcileHolds';

export const payments: ServerModule = {
  commands: { payWithCard: { run: payWithCard, checkRevoked: true } },
  jobs: { holds: { run: reconcileHolds } },
  effects: [enqueueSettlement],
};
