import { InputError } from '../inputError';

/** Runs a command, and prints a fault that the operator can put right without a stack trace. */
export function run(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(isOperatorsToFix(error) ? error.message : error);
    process.exitCode = 1;
  });
}

function isOperatorsToFix(error: unknown): error is Error {
  if (error instanceof InputError) return true;
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return /^(ERR_PARSE_ARGS|ENOENT|ENOTDIR|EISDIR|EACCES|ENOSPC)/.test(code);
}
