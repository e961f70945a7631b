import type { UseMutationResult } from '@tanstack/react-query';
import type { CommandInput, CommandName, CommandResult } from '@domain/commands';
import type { CommandError } from '@domain/errors';
import { useServices } from './services';
import { call } from './commands';
import { useAction, type ActionOptions } from './useAction';

export type CommandOptions<Name extends CommandName> = ActionOptions<
  CommandResult<Name>,
  CommandError,
  CommandInput<Name>
>;
export type CommandMutation<Name extends CommandName> = UseMutationResult<
  CommandResult<Name>,
  CommandError,
  CommandInput<Name>
>;

/** Sends a command at most once at a time. The server answers a repeat with the first result. */
export function useCommand<Name extends CommandName>(
  name: Name,
  options?: CommandOptions<Name>,
): CommandMutation<Name> {
  const { firebase } = useServices();
  return useAction({ ...options, mutationFn: input => call(firebase, name, input) });
}
