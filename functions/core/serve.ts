import {
  commands,
  type CommandName,
  type CommandRequest,
  type CommandResult,
  type Reply,
} from '@domain/commands';
import { CommandError } from '@domain/errors';
import { burstLimiter } from './limits';
import type { Services } from './services';
import type { Caller, CommandHandler, Visitor } from './subject';

/** The largest real request is a trip's whole track, at under 800 kB. */
export const MAX_REQUEST_BYTES = 1_000_000;
const DEFAULT_PER_MINUTE = 60;

export interface Incoming extends Visitor {
  caller: Caller | null;
  data: unknown;
  bytes: number;
}

export type Endpoint<Name extends CommandName> = (
  services: Services,
  incoming: Incoming,
) => Promise<Reply<CommandResult<Name>>>;

/** Puts the checks that every command shares before its handler. It rejects only with a `CommandError`. */
export function serve<Name extends CommandName>(
  name: Name,
  handler: CommandHandler<Name>,
): Endpoint<Name> {
  const countCall = burstLimiter();

  function admit(key: string, { data, bytes }: Incoming, now: number): CommandRequest<Name> {
    countCall(key, handler.perMinute ?? DEFAULT_PER_MINUTE, now);
    const parsed = bytes <= MAX_REQUEST_BYTES ? commands[name].input.safeParse(data) : null;
    if (!parsed?.success) throw new CommandError('invalid_input');
    return parsed.data as CommandRequest<Name>;
  }

  function run(services: Services, incoming: Incoming): Promise<CommandResult<Name>> {
    const { caller, ip } = incoming;
    const now = services.clock.now();
    if (handler.public) return handler.run(services, { ip }, admit(ip, incoming, now));
    if (!caller) throw new CommandError('signed_out');
    return handler.run(services, caller, admit(caller.uid, incoming, now));
  }

  return async (services, incoming) => {
    try {
      return { result: await run(services, incoming), now: services.clock.now() };
    } catch (error) {
      if (error instanceof CommandError) throw error;
      services.log.error(`${name} failed.`, error);
      throw new CommandError('unexpected');
    }
  };
}
