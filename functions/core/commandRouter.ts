import { z } from 'zod';
import { commands, type CommandName, type CommandRequest, type Reply } from '@domain/commands';
import { CommandError, type ErrorCode } from '@domain/errors';
import { createBurstLimiter } from './limits';
import type { Caller, Visitor } from './module';
import type { Services } from './services';

/** The largest real request is a trip's whole track, at under 800 kB. */
export const MAX_REQUEST_BYTES = 1_000_000;
const DEFAULT_PER_MINUTE = 60;

const envelopeSchema = z.object({
  name: z.enum(Object.keys(commands) as CommandName[]),
  input: z.unknown(),
});

export interface IncomingRequest extends Visitor {
  caller: Caller | null;
  /** Asks Firebase Authentication about the caller's session. */
  isSessionRevoked(): Promise<boolean>;
  data: unknown;
  bytes: number;
}

export type CommandRouter = (
  services: Services,
  request: IncomingRequest,
) => Promise<Reply<unknown>>;

/** Firestore cannot encode half of a surrogate pair, such as a truncated emoji. */
function hasLoneSurrogate(value: unknown): boolean {
  if (typeof value === 'string') return /\p{Surrogate}/u.test(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(hasLoneSurrogate);
}

function parseInput<Name extends CommandName>(name: Name, input: unknown): CommandRequest<Name> {
  const parsed = commands[name].input.safeParse(input);
  if (!parsed.success || hasLoneSurrogate(parsed.data)) throw new CommandError('invalid_input');
  return parsed.data as CommandRequest<Name>;
}

async function requireValidSession(request: IncomingRequest): Promise<void> {
  if (await request.isSessionRevoked()) throw new CommandError('signed_out');
}

/** Applies the checks that all commands share, then the handler. Rejects only with a `CommandError`. */
export function createCommandRouter(): CommandRouter {
  const countCall = createBurstLimiter();

  async function runCommand<Name extends CommandName>(
    services: Services,
    request: IncomingRequest,
    name: Name,
    input: unknown,
  ): Promise<unknown> {
    const { caller, ip } = request;
    const handler = services.registry.commands[name];
    if (!handler) throw new Error(`No module handles the command ${name}.`);
    const perMinute = handler.perMinute ?? DEFAULT_PER_MINUTE;

    if (handler.public) {
      countCall(`${name}:${ip}`, perMinute, services.clock.now());
      return handler.run(services, { ip }, parseInput(name, input));
    }
    if (!caller) throw new CommandError('signed_out');
    if (!caller.emailVerified && !handler.allowUnverified) {
      throw new CommandError('email_unverified');
    }
    countCall(`${name}:${caller.uid}`, perMinute, services.clock.now());
    const parsed = parseInput(name, input);
    if (!handler.checkRevoked) return handler.run(services, caller, parsed);

    const sessionCheck = requireValidSession(request);
    const result = handler.run({ ...services, sessionCheck }, caller, parsed);
    await Promise.allSettled([sessionCheck, result]);
    // A revoked session gets `signed_out`, whatever the handler returned or threw.
    await sessionCheck;
    return result;
  }

  return async (services, request) => {
    const envelope = envelopeSchema.safeParse(request.data);
    if (!envelope.success || request.bytes > MAX_REQUEST_BYTES) {
      throw new CommandError('invalid_input');
    }
    const { name, input } = envelope.data;
    const startedAt = performance.now();
    let outcome: ErrorCode | 'ok' = 'ok';
    try {
      const result = await runCommand(services, request, name, input);
      return { result, now: services.clock.now() };
    } catch (error) {
      const commandError = error instanceof CommandError ? error : new CommandError('unexpected');
      if (commandError !== error) services.log.error(`${name} failed.`, error);
      outcome = commandError.code;
      throw commandError;
    } finally {
      const durationMs = Math.round(performance.now() - startedAt);
      services.log.info(`${name} took ${durationMs} ms.`, { command: name, durationMs, outcome });
    }
  };
}
