import type { ServerModule, Trigger } from '../core/module';
import { answerOperatorRequest } from './requests';
import { CONSOLE_COLLECTIONS, validateDocument } from './validate';

export const validationTriggers: Record<string, Trigger> = Object.fromEntries(
  CONSOLE_COLLECTIONS.map((collection): [string, Trigger] => [
    `${collection}Validation`,
    { collection, run: (services, id) => validateDocument(services, collection, id) },
  ]),
);

/** Triggers on the documents that the operator writes in the console. */
export const operator: ServerModule = {
  triggers: {
    ...validationTriggers,
    onOperatorRequest: { collection: 'operatorRequests', run: answerOperatorRequest },
  },
};
