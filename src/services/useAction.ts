import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { acquireInputLock } from './inputLock';

export interface ActionOptions<Result, Failure, Input> extends UseMutationOptions<
  Result,
  Failure,
  Input
> {
  /** Disables every control while it runs, so that the screen keeps showing what was sent. */
  locksInput?: boolean;
}

/**
 * `useMutation` for what a user starts with a tap. `mutate` is ignored while a call is running.
 * The guard is a ref, because a second tap can arrive before `isPending` has rendered.
 */
export function useAction<Result, Failure = Error, Input = void>({
  locksInput,
  ...options
}: ActionOptions<Result, Failure, Input>): UseMutationResult<Result, Failure, Input> {
  const mutation = useMutation(options);
  const { mutateAsync } = mutation;
  const isRunning = useRef(false);
  const releaseInput = useRef<() => void>(undefined);
  // A listener can report the outcome, and close the screen, while the reply is still awaited.
  useEffect(() => () => releaseInput.current?.(), []);

  const mutate = useCallback(
    (...parameters: Parameters<typeof mutateAsync>) => {
      if (isRunning.current) return;
      isRunning.current = true;
      if (locksInput) releaseInput.current = acquireInputLock();
      const finish = (): void => {
        isRunning.current = false;
        releaseInput.current?.();
      };
      mutateAsync(...parameters).then(finish, finish);
    },
    [mutateAsync, locksInput],
  );
  return { ...mutation, mutate };
}
