import { onDocumentWritten } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { CommandError, type ErrorCode, type CommandErrorDetails } from '@domain/errors';
import { serve, type Incoming } from '../core/serve';
import type { Services } from '../core/services';
import type { Trigger } from '../core/subject';
import { commandHandlers, triggers } from '../subjects';

const TIMEOUT_SECONDS = 60;

const STATUSES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  not_allowed: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  unexpected: 'internal',
};

export interface Host {
  region: GlobalOptions['region'];
  /** Asked for at each run of a function. */
  services(): Services | Promise<Services>;
}

type RunOptions = Pick<GlobalOptions, 'region' | 'memory' | 'timeoutSeconds'>;

export function runOptions({ region }: Host, needs: { geo?: boolean }): RunOptions {
  return { region, memory: needs.geo ? '1GiB' : '512MiB', timeoutSeconds: TIMEOUT_SECONDS };
}

function incoming({ auth, data, rawRequest }: CallableRequest<unknown>): Incoming {
  const caller = auth && {
    uid: auth.uid,
    email: auth.token.email ?? null,
    emailVerified: auth.token.email_verified ?? false,
  };
  // A client can put anything first in this header. Google's front end adds the true address last.
  const ip = rawRequest.get('x-forwarded-for')?.split(',').pop()?.trim() ?? rawRequest.ip ?? '';
  return { caller: caller ?? null, ip, data, bytes: rawRequest.rawBody.length };
}

function rethrowForApp(error: unknown): never {
  if (!(error instanceof CommandError)) throw error;
  const { code, amountOre } = error;
  const details: CommandErrorDetails = amountOre === undefined ? { code } : { code, amountOre };
  throw new HttpsError(STATUSES[code] ?? 'failed-precondition', code, details);
}

/** Every command and trigger as a Cloud Function, by name. */
export function defineFunctions(
  host: Host,
  namedTriggers: [string, Trigger][] = triggers,
): Record<string, unknown> {
  const callables = commandHandlers.map(([name, handler]) => {
    const endpoint = serve(name, handler);
    const callable = onCall(runOptions(host, handler), async request =>
      endpoint(await host.services(), incoming(request)).catch(rethrowForApp),
    );
    return [name, callable];
  });
  const watchers = namedTriggers.map(([name, { collection, run }]) => {
    const options = { ...runOptions(host, {}), document: `${collection}/{id}`, retry: true };
    const watcher = onDocumentWritten(options, async ({ data }) => {
      if (data) await run(await host.services(), data.after.id);
    });
    return [name, watcher];
  });
  return Object.fromEntries([...callables, ...watchers]);
}
