import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import {
  commands,
  type CommandInput,
  type CommandName,
  type CommandResult,
} from '@domain/commands';
import { CommandError, isTransientError } from '@domain/errors';
import { SECOND } from '@domain/shared/time';
import { useConnection } from './connectionStore';
import type { Unsubscribe } from './listen';
import { createPersistedStore } from './persistedStore';

export const RETRY_DELAY_MS = 3 * SECOND;

const entrySchema = z.object({
  id: z.string(),
  /** The entries of one queue are sent in order. Queues do not wait for each other. */
  queue: z.string(),
  name: z.enum(Object.keys(commands) as CommandName[]),
  /** The server validates it, and goes on accepting what an older app has queued. */
  input: z.unknown(),
});
export type OutboxEntry = z.infer<typeof entrySchema>;

/** Commands that the server has not answered yet, oldest first. */
export const useOutbox = createPersistedStore(
  'outbox',
  { version: 1, schema: z.object({ entries: z.array(entrySchema) }) },
  { entries: [] },
);

/** Each is called just before the entry leaves the outbox. */
export type OutboxHandlers = {
  [Name in CommandName]?: {
    onSent?(input: CommandInput<Name>, result: CommandResult<Name>): void;
    onRefused(input: CommandInput<Name>, error: CommandError): void;
  };
};

type SendCommand = <Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
) => Promise<CommandResult<Name>>;

export function enqueueCommand<Name extends CommandName>(
  queue: string,
  name: Name,
  input: CommandInput<Name>,
): void {
  const entry = { id: nanoid(), queue, name, input };
  useOutbox.setState(({ entries }) => ({ entries: [...entries, entry] }));
}

/** The inputs of the queued `name` commands, oldest first. */
export function getQueuedInputs<Name extends CommandName>(
  entries: readonly OutboxEntry[],
  name: Name,
): CommandInput<Name>[] {
  return entries
    .filter(entry => entry.name === name)
    .map(({ input }) => input as CommandInput<Name>);
}

/**
 * Sends each entry until the server accepts or refuses it. TanStack Query cannot do this, because it
 * pauses retries in the background, where a driver's app is while Maps is open.
 */
export function startOutbox(sendCommand: SendCommand, handlers: OutboxHandlers): Unsubscribe {
  const activeQueues = new Set<string>();
  let isStopped = false;

  /** Resolves to false if the command must be sent again. */
  async function deliver<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<boolean> {
    try {
      const result = await sendCommand(name, input);
      if (!isStopped) handlers[name]?.onSent?.(input, result);
    } catch (error) {
      if (!(error instanceof CommandError) || isTransientError(error.code)) return false;
      console.warn(`The server refused the queued ${name} with ${error.code}.`);
      if (!isStopped) handlers[name]?.onRefused(input, error);
    }
    return true;
  }

  async function drainQueue(queue: string): Promise<void> {
    activeQueues.add(queue);
    while (!isStopped) {
      const entry = useOutbox.getState().entries.find(each => each.queue === queue);
      if (!entry) break;
      const isAnswered = await deliver(entry.name, entry.input as CommandInput<CommandName>);
      if (isAnswered) removeEntry(entry.id);
      else await waitForRetry();
    }
    activeQueues.delete(queue);
  }

  function drainIdleQueues(): void {
    for (const { queue } of useOutbox.getState().entries) {
      if (!activeQueues.has(queue)) void drainQueue(queue);
    }
  }

  const unsubscribe = useOutbox.subscribe(drainIdleQueues);
  drainIdleQueues();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

function removeEntry(id: string): void {
  useOutbox.setState(({ entries }) => ({ entries: entries.filter(entry => entry.id !== id) }));
}

/** Resolves after the retry delay, or as soon as the connection changes. */
function waitForRetry(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finish, RETRY_DELAY_MS);
    const unsubscribe = useConnection.subscribe(finish);
    function finish(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}
