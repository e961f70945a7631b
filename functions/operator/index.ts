import type { ServerModule, Trigger } from '../core/module';
import { enqueueDailyJobs } from './dailyJobs';
import { mailDailySummary } from './dailySummary';
import { mailReport, reportProblem } from './reports';
import { answerOperatorRequest } from './requests';
import { deleteExpiredDocuments } from './retention';
import { CONSOLE_COLLECTIONS, validateDocument } from './validate';

export const validationTriggers: Record<string, Trigger> = Object.fromEntries(
  CONSOLE_COLLECTIONS.map((collection): [string, Trigger] => [
    `${collection}Validation`,
    { collection, run: (services, id) => validateDocument(services, collection, id) },
  ]),
);

/** What the operator writes in the console, and what they are sent by mail. */
export const operator: ServerModule = {
  commands: { reportProblem: { run: reportProblem } },
  jobs: {
    mailReport: { run: mailReport },
    mailDailySummary: { run: mailDailySummary },
    deleteExpiredDocuments: { run: deleteExpiredDocuments },
  },
  periodicTasks: [enqueueDailyJobs],
  triggers: {
    ...validationTriggers,
    onOperatorRequest: { collection: 'operatorRequests', run: answerOperatorRequest },
  },
};
