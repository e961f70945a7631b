import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { CommandInput, CommandName, CommandResult } from '@domain/commands';
import type { CommandError } from '@domain/errors';
import { useServices } from './services';
import { call } from './commands';

export function useCommand<Name extends CommandName>(
  name: Name,
  options?: UseMutationOptions<CommandResult<Name>, CommandError, CommandInput<Name>>,
): UseMutationResult<CommandResult<Name>, CommandError, CommandInput<Name>> {
  const { firebase } = useServices();
  return useMutation({ ...options, mutationFn: input => call(firebase, name, input) });
}
