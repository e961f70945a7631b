import { onDocumentWritten } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { GlobalOptions } from 'firebase-functions/options';
import { CommandError, type ErrorCode, type CommandErrorDetails } from '@domain/errors';
import { SECOND } from '@domain/shared/time';
import { choosePackMemory } from '@geo/instanceMemory';
import { createCommandRouter, type IncomingRequest } from '../core/commandRouter';
import { isSessionRevoked } from '../core/logins';
import type { Trigger } from '../core/module';
import type { Services } from '../core/services';
import { PACK_DIRECTORY } from './platform';

const TIMEOUT_SECONDS = 60;

const STATUSES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  signed_out: 'unauthenticated',
  not_allowed: 'permission-denied',
  not_found: 'not-found',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
  unexpected: 'internal',
};

export interface Deployment extends Pick<GlobalOptions, 'region'> {
  /** The instance limits of `api`. */
  scaling?: Pick<GlobalOptions, 'minInstances' | 'maxInstances'>;
  /** Asked for at each run of a function. */
  services(): Services | Promise<Services>;
}

type RunOptions = Pick<GlobalOptions, 'region' | 'memory' | 'timeoutSeconds'>;

export function getRunOptions({ region }: Deployment, needs: { geo?: boolean }): RunOptions {
  return {
    region,
    memory: needs.geo ? choosePackMemory(PACK_DIRECTORY) : '512MiB',
    timeoutSeconds: TIMEOUT_SECONDS,
  };
}

function toIncomingRequest(
  services: Services,
  { auth, data, rawRequest }: CallableRequest<unknown>,
): IncomingRequest {
  const caller = auth && {
    uid: auth.uid,
    email: auth.token.email ?? null,
    emailVerified: auth.token.email_verified ?? false,
    signedInAt: auth.token.auth_time * SECOND,
  };
  // A client can put anything first in this header. Google's front end adds the true address last.
  const ip = rawRequest.get('x-forwarded-for')?.split(',').pop()?.trim() ?? rawRequest.ip ?? '';
  return {
    caller: caller ?? null,
    isSessionRevoked: async () => !caller || isSessionRevoked(services, caller),
    ip,
    data,
    bytes: rawRequest.rawBody.length,
  };
}

function rethrowForApp(error: unknown): never {
  if (!(error instanceof CommandError)) throw error;
  const { code, amountOre, bookingId } = error;
  const details: CommandErrorDetails = { code };
  // The callable protocol would turn an undefined field into null.
  if (amountOre !== undefined) details.amountOre = amountOre;
  if (bookingId !== undefined) details.bookingId = bookingId;
  throw new HttpsError(STATUSES[code] ?? 'failed-precondition', code, details);
}

/** The callable `api`, which serves every command, and a Cloud Function for each trigger. */
export function defineFunctions(
  deployment: Deployment,
  triggers: Record<string, Trigger>,
): Record<string, unknown> {
  const routeCommand = createCommandRouter();
  const apiOptions = { ...getRunOptions(deployment, { geo: true }), ...deployment.scaling };
  const api = onCall(apiOptions, async request => {
    const services = await deployment.services();
    return routeCommand(services, toIncomingRequest(services, request)).catch(rethrowForApp);
  });
  const listeners = Object.entries(triggers).map(([name, { collection, run }]) => {
    const options = {
      ...getRunOptions(deployment, {}),
      document: `${collection}/{id}`,
      retry: true,
    };
    const listener = onDocumentWritten(options, async ({ data }) => {
      if (data) await run(await deployment.services(), data.after.id);
    });
    return [name, listener];
  });
  return { api, ...Object.fromEntries(listeners) };
}
