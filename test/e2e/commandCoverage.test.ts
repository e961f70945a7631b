import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { commands } from '@domain/commands';

/** These change nothing, or are sent by no button. */
const EXEMPT_COMMANDS = [
  'ping',
  'searchPlaces',
  'locatePoint',
  'quoteRide',
  'listPreorders',
  'rentalAvailability',
  'listHostedVehicles',
  'listPastJobs',
  'getWorkSummary',
  'markOnTheWay',
  'savePushToken',
  'forgetPushToken',
];

test('a browser test takes every command button through a double tap and a lost reply', () => {
  const testedNames = readdirSync(__dirname, { recursive: true })
    .filter(file => file.endsWith('.spec.ts'))
    .map(file => readFileSync(path.join(__dirname, file), 'utf8'))
    .flatMap(source => [...source.matchAll(/doubleTapAndDropReply\(\s*\w+,\s*'(\w+)'/g)])
    .map(([, name]) => name);

  const untestedNames = Object.keys(commands).filter(
    name => !EXEMPT_COMMANDS.includes(name) && !testedNames.includes(name),
  );

  expect(untestedNames).toEqual([]);
});
