import { expect, test } from 'vitest';
import { commands } from '@domain/commands';
import { jobSchema } from '@domain/jobs';
import { registry } from './registry';

test('every command has a handler', () => {
  expect(Object.keys(registry.commands).sort()).toEqual(Object.keys(commands).sort());
});

test('every kind of job has a handler', () => {
  const kinds = jobSchema.options.map(({ shape }) => shape.kind.value);
  expect(Object.keys(registry.jobs).sort()).toEqual(kinds.sort());
});
