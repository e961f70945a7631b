import { errorCodeOf, type ErrorCode } from '@domain/errors';
import { SECOND } from '@domain/shared/time';

const PAUSE_MS = 3 * SECOND;
const PASSING: readonly ErrorCode[] = ['unreachable', 'unexpected', 'rate_limited', 'signed_out'];

/** Repeats a command until it gets through, is refused for good, or the returned function is called. */
export function keepTrying(
  attempt: () => Promise<unknown>,
  onRefused: (error: unknown) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function run(): void {
    attempt().catch((error: unknown) => {
      if (stopped) return;
      if (PASSING.includes(errorCodeOf(error))) timer = setTimeout(run, PAUSE_MS);
      else onRefused(error);
    });
  }

  run();
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
