import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { DEFAULT_DIRECTORIES } from '../build/directories';
import { openBase } from '../open';
import { answer } from './answer';

const geo = openBase(DEFAULT_DIRECTORIES.outDir);
const number = expect.any(Number);

describe('a request', () => {
  it('searches', () => {
    expect(answer(geo, 'search Bryggen Bergen').places[0]).toEqual({
      label: 'Bryggen',
      municipality: 'Bergen',
      lat: number,
      lng: number,
      inNorway: true,
    });
  });

  it('locates', () => {
    expect(answer(geo, 'locate 58.94,11.17')).toEqual({
      label: expect.any(String),
      inNorway: false,
    });
  });

  it('routes, however it is spaced', () => {
    const route = answer(geo, 'road 59.91,10.73 59.87,10.66');
    expect(route).toEqual({ distanceM: number, durationS: number, estimated: true });
    expect(answer(geo, ' ROAD\t59.91, 10.73   59.87 , 10.66 ')).toEqual(route);
    expect(answer(geo, 'water 59.91,10.73 59.87,10.66').distanceM).toBeLessThan(
      route.distanceM / 5,
    );
  });

  it.each([
    ['road 59.91,10.73 59.8955,10.731', 'Not reachable by road'],
    ['water 59.91,10.73 60.19,11.1', 'Not reachable by water'],
    ['road 59.91,10.73 58.94,11.17', 'Outside service area'],
    ['road 59.91,10.73', 'Write it as "road <lat,lng> <lat,lng>"'],
    ['road 59,91,10,73 60,19,11,1', 'Write it as'],
    ['locate 91,10', 'Write it as "locate <lat,lng>"'],
    ['road 59.91,10.73 59.92,10.75 bus', 'optionally [taxi|limo] [YYYY-MM-DD]'],
    ['road 59.91,10.73 59.92,10.75 taxi limo', 'optionally [taxi|limo]'],
    ['road 59.91,10.73 59.92,10.75 2027-02-30', 'optionally [taxi|limo] [YYYY-MM-DD]'],
    ['fly 59.91,10.73', 'Unknown request "fly"'],
  ])('%s is answered with an error', (request, error) => {
    expect(answer(geo, request)).toEqual({ error: expect.stringContaining(error) });
  });
});

describe('the command', () => {
  const command = (args, input) =>
    spawnSync(process.execPath, ['--import', 'tsx', join(__dirname, 'main.ts'), ...args], {
      input,
      encoding: 'utf8',
    });

  it('answers each line of its input, and goes on after a bad one', () => {
    const { stdout } = command([], 'nonsense\r\n\r\nlocate 60.39,5.32\r\n');
    const answers = stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(answers).toMatchObject([{ error: expect.any(String) }, { inNorway: true }]);
  });

  it('takes a request as arguments, a southern point too', () => {
    const { stdout } = command(['--pack', DEFAULT_DIRECTORIES.outDir, 'locate', '-33.86,151.21']);
    expect(JSON.parse(stdout).inNorway).toBe(false);
  });

  it('says in one line that there is no pack', () => {
    expect(command(['--pack', 'nowhere', 'search', 'Oslo'])).toMatchObject({
      status: 1,
      stderr: 'There is no pack in nowhere. Run npm run geo:build.\n',
    });
  });
});
