import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { CommandInput, CommandName } from '@domain/commands';
import type { CommandError } from '@domain/errors';
import { useCommand, type CommandMutation, type CommandOptions } from '@/services/useCommand';
import { RENTAL_QUERIES } from './useCatalogue';

type RefreshRentals = (result?: unknown, error?: CommandError | null) => Promise<void> | undefined;

/** The `onSettled` of a command after which, done or refused, the free times and prices may be old. */
export function useRefreshRentals(): RefreshRentals {
  const client = useQueryClient();
  return (_result, error) => {
    const refreshed = client.invalidateQueries({ queryKey: [RENTAL_QUERIES] });
    // What to offer instead depends on the new times, so that refusal waits for them.
    return error?.code === 'time_taken' ? refreshed : undefined;
  };
}

interface Options<Name extends CommandName> extends CommandOptions<Name> {
  /** Whether the data on screen shows that `input` went through, which it can when the reply is lost. */
  hasTakenEffect?(input: CommandInput<Name>): boolean;
  /** Called once, on the reply or on `hasTakenEffect`. */
  onDone?(): void;
}

export function useRentalCommand<Name extends CommandName>(
  name: Name,
  { hasTakenEffect, onDone, ...options }: Options<Name>,
): CommandMutation<Name> {
  const command = useCommand(name, {
    ...options,
    locksInput: true,
    onSettled: useRefreshRentals(),
  });
  const isDone = command.isSuccess || (!command.isIdle && !!hasTakenEffect?.(command.variables));
  const reportDone = useEffectEvent(() => onDone?.());
  useEffect(() => {
    if (isDone) reportDone();
  }, [isDone]);
  return command;
}
