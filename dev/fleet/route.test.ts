import { expect, test } from 'vitest';
import { distanceM, shifted } from '@domain/shared/geometry';
import { stepsAlong, stepsLeft } from './route';

const start = { lat: 60, lng: 10 };
const corner = shifted(start, 250, 0);
const end = shifted(corner, 0, 150);
const steps = stepsAlong([start, corner, corner, end], 4);

test('steps follow the path into its corner and to its very end', () => {
  expect(steps.map(step => Math.round(distanceM(step, corner)))).toEqual([125, 0, 150]);
  expect(steps.map(step => Math.round(step.heading))).toEqual([0, 0, 90]);
  expect(steps.at(-1)).toMatchObject(end);
});

test('a path of no length has no steps', () => {
  expect(stepsLeft(stepsAlong([start, start], 5), start)).toEqual([]);
});

test('a restarted drive goes on from where it had come to', () => {
  expect(stepsLeft(steps, start)).toEqual(steps);
  expect(stepsLeft(steps, shifted(corner, 0, 60))).toEqual(steps.slice(1));
});
