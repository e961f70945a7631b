import { stackMarker } from '../../dev/admin';
import { SetupError } from '../../scripts/command';
import { requireListening } from '../../dev/emulator/prerequisites';

/**
 * A test run's global set-up, which returns its teardown. With FJORDVEI_REUSE=1 it starts nothing,
 * and the tests use what is already running.
 */
export async function startForTests(
  start: () => Promise<{ stop(): Promise<void> }>,
): Promise<(() => Promise<void>) | undefined> {
  if (process.env.FJORDVEI_REUSE !== '1') return (await start()).stop;

  const advice = 'Start `npm run dev -- --temporary --no-fleet` first, or unset FJORDVEI_REUSE.';
  await requireListening('firestore', advice);
  if ((await stackMarker().get()).get('keepsData')) {
    throw new SetupError(`Tests would erase the data that \`npm run dev\` keeps. ${advice}`);
  }
  return undefined;
}
