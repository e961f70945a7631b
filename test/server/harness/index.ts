import { onTestFinished } from 'vitest';
import { RIDE_TARIFFS } from '../../../dev/sample/tariffs';
import { CommandError, type ErrorCode } from '@domain/errors';
import type { Providers } from '../../../functions/core/services';
import { checkQueriesAreIndexed } from '../../emulator/indexes';
import { put } from './people';
import { TestServer } from './server';

export * from './drive';
export * from './flatGeo';
export * from './people';
export * from './rides';
export * from './server';

/** A server of this test's own, with the sample ride tariffs and nothing else. */
export async function testServer(overrides?: Partial<Providers>): Promise<TestServer> {
  const server = new TestServer(overrides);
  onTestFinished(() => server.close());
  onTestFinished(() => checkQueriesAreIndexed(server.projectId));
  const tariffs = Object.values(RIDE_TARIFFS).map(tariff => [
    `serviceTypes/${tariff.code}`,
    tariff,
  ]);
  await put(server, Object.fromEntries(tariffs));
  return server;
}

/** `ok`, or the code that the call was refused with. */
export async function outcomeOf(call: Promise<unknown>): Promise<ErrorCode | 'ok'> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof CommandError) return error.code;
    throw error;
  }
}
