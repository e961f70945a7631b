import { ADMIN_ENV, type EmulatorName } from './config';
import { startEmulators } from './launcher';

/** Tests wipe the database, so they use running emulators only when told to. */
export const reusesRunningStack = process.env.FJORDVEI_REUSE === '1';

/** A test run's global set-up. It returns the teardown. */
export async function emulatorsForTests(
  only: readonly EmulatorName[],
): Promise<(() => Promise<void>) | undefined> {
  if (!reusesRunningStack) return (await startEmulators({ only })).stop;
  Object.assign(process.env, ADMIN_ENV);
  return undefined;
}
