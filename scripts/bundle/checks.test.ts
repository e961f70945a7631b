import { expect, it } from 'vitest';
import { phoneFaults } from './checks';

const sound = {
  code: 'f.__workletHash=1;'.repeat(600),
  inputs: ['index.js', 'src/App.tsx', 'src/phone/device.ts', 'node_modules/x/dev/y.js'],
  hermesBytes: 6_000_000,
};

it('passes a sound bundle', () => {
  expect(phoneFaults(sound)).toEqual([]);
});

it.each([
  [{ inputs: ['index.js', 'dev/accounts.json'] }, 'holds dev/accounts.json'],
  [{ inputs: ['index.js', 'test\\emulator\\ports.ts'] }, 'holds test\\emulator'],
  [{ inputs: ['../elsewhere/index.js'] }, 'cannot be checked'],
  [{ code: '__workletHash'.repeat(3) }, 'no compiled worklets'],
  [{ hermesBytes: 8_200_000 }, 'is 8.2 MB'],
])('refuses %j', (change, fault) => {
  expect(phoneFaults({ ...sound, ...change })).toEqual([expect.stringContaining(fault)]);
});
