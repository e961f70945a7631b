import { FirebaseError } from 'firebase/app';
import { httpsCallable } from 'firebase/functions';
import type { ApiRequest, CommandInput, CommandName, CommandResult, Reply } from '@domain/commands';
import { CommandError, type CommandErrorDetails } from '@domain/errors';
import { SECOND } from '@domain/shared/time';
import type { FirebaseClient } from './firebase';
import { noteServerTime } from './serverClock';

/** The server puts details on every error of its own, so one without them never got an answer. */
function toCommandError(error: unknown): CommandError {
  if (!(error instanceof FirebaseError)) return new CommandError('unexpected');
  const { details } = error as { details?: CommandErrorDetails };
  return new CommandError(details?.code ?? 'unreachable', details?.amountOre, details?.bookingId);
}

/** Runs a command on the server. It rejects with a `CommandError` and nothing else. */
export async function call<Name extends CommandName>(
  firebase: FirebaseClient,
  name: Name,
  input: CommandInput<Name>,
  timeout: number = 30 * SECOND,
): Promise<CommandResult<Name>> {
  const send = httpsCallable<ApiRequest<Name>, Reply<CommandResult<Name>>>(
    firebase.functions,
    'api',
    { timeout },
  );
  const sentAt = Date.now();
  try {
    // The callable protocol would send an undefined field as null, which an optional field refuses.
    const { data } = await send(JSON.parse(JSON.stringify({ name, input })));
    noteServerTime(data.now, sentAt);
    return data.result;
  } catch (error) {
    throw toCommandError(error);
  }
}
