import type { ServerModule } from '../core/module';
import { getWorkSummary } from './getWorkSummary';
import { listPastJobs } from './listPastJobs';

export { anonymiseBooking, anonymousJobSchema } from './anonymousJobs';

export const history: ServerModule = {
  commands: { listPastJobs: { run: listPastJobs }, getWorkSummary: { run: getWorkSummary } },
};
