import type { CommandError } from '@domain/errors';
import type { OutboxHandlers } from '@/services/outbox';
import { useDriver } from '../store';
import { parseSteps, STEP_NAMES, type StepName } from './steps';

function recordSentStep(name: StepName, input: unknown): void {
  const steps = parseSteps([{ name, input }]);
  useDriver.setState(({ sentSteps }) => ({ sentSteps: [...sentSteps, ...steps] }));
}

function recordRefusedStep(name: StepName, { code }: CommandError): void {
  const step = { name, errorCode: code };
  useDriver.setState(({ refusedSteps }) => ({ refusedSteps: [...refusedSteps, step] }));
}

export const driverOutboxHandlers: OutboxHandlers = Object.fromEntries(
  STEP_NAMES.map(name => [
    name,
    {
      onSent: (input: unknown) => recordSentStep(name, input),
      onRefused: (_input: unknown, error: CommandError) => recordRefusedStep(name, error),
    },
  ]),
);
