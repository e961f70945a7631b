import { InputError } from '@geo/inputError';

/** A problem for the person at the keyboard to fix. Its message says how, in one line. */
export class SetupError extends Error {}

/** Runs a command to its end. A SetupError is printed without a stack trace. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => exitWhenWritten(process.exitCode),
    (error: unknown) => {
      console.error(isUsersToFix(error) ? error.message : error);
      exitWhenWritten(1);
    },
  );
}

function isUsersToFix(error: unknown): error is Error {
  if (error instanceof SetupError || error instanceof InputError) return true;
  return error instanceof Error && 'code' in error && /^ERR_PARSE_ARGS/.test(String(error.code));
}

/** Firebase's clients keep sockets open, which would hold the process after its work is done. */
function exitWhenWritten(code: typeof process.exitCode): void {
  process.stdout.write('', () => process.exit(code));
}
