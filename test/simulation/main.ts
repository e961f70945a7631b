import { parseArgs } from 'node:util';
import { formats } from '@domain/shared/format';
import { runCommand, SetupError } from '../../scripts/command';
import { startForTests } from '../emulator/forTests';
import { startEmulators } from '../../dev/emulator/launcher';
import { simulateDay, type Day } from './day';
import { judge, moneyOf } from './invariants';

const CASES_SHOWN = 5;

function wholeNumber(option: string, text: string, least: number): number {
  if (/^\d+$/.test(text) && Number(text) >= least) return Number(text);
  throw new SetupError(`--${option} must be a whole number from ${least} up, not "${text}".`);
}

function printDay({ evidence, tally }: Day): void {
  const counts = new Map(tally);
  for (const { kind, state, cancelReason } of evidence.bookings) {
    const end = `ended: ${kind} ${state}${cancelReason ? ` (${cancelReason})` : ''}`;
    counts.set(end, (counts.get(end) ?? 0) + 1);
  }
  for (const [event, count] of [...counts].sort()) console.log(String(count).padStart(6), event);

  const { bookings, bankHolds, receipts } = evidence;
  const money = bookings.map(booking => moneyOf(evidence, booking));
  const total = (part: keyof (typeof money)[number]) =>
    formats.en.money(money.reduce((sum, each) => sum + each[part], 0));
  console.log(
    `\n${bookings.length} bookings, ${bankHolds.size} holds, ${receipts.size} receipts for ${total('receiptsOre')}`,
  );
  console.log(
    `${total('capturedOre')} captured, ${total('dueOre')} due, ${total('waivedOre')} waived\n`,
  );
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      bookings: { type: 'string', default: '100' },
    },
  });
  const seed = wholeNumber('seed', values.seed, 0);
  const bookings = wholeNumber('bookings', values.bookings, 1);

  console.log(`Simulating ${bookings} bookings with seed ${seed}.\n`);
  const stop = await startForTests(() => startEmulators({ only: ['firestore'] }));
  const day = await simulateDay(seed, bookings).finally(stop);

  printDay(day);
  for (const [invariant, cases] of judge(day.evidence)) {
    console.log(cases.length > 0 ? `BROKEN ${invariant} (${cases.length})` : `    ok ${invariant}`);
    for (const line of cases.slice(0, CASES_SHOWN)) console.log(`         ${line}`);
    if (cases.length > 0) process.exitCode = 1;
  }
});
