import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { CommandInput, CommandName, CommandResult } from '../../domain/commands';
import type { Refusal } from '../../domain/errors';
import { useServices } from '../providers/services';
import { call } from './commands';

export function useCommand<Name extends CommandName>(
  name: Name,
  options?: UseMutationOptions<CommandResult<Name>, Refusal, CommandInput<Name>>,
): UseMutationResult<CommandResult<Name>, Refusal, CommandInput<Name>> {
  const { firebase } = useServices();
  return useMutation({ ...options, mutationFn: input => call(firebase, name, input) });
}
