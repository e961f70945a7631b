import { describe, expect, it } from 'vitest';
import { DAY, HALF_HOUR, MINUTE, norwegianClock } from '../shared/time';
import { endOf, validatePeriod, soonestStart } from './period';
import { ALWAYS_OPEN, stationSchema } from './station';

const at = (time: string, day = '2027-06-10') => Date.parse(`${day}T${time}+02:00`);
const now = at('06:10');
const openFrom = (opens: string, closes: string) => ({
  openingHours: { opens, closes },
  season: null,
});
const daytime = openFrom('08:00', '20:00');

describe('a rental period', () => {
  it.each([
    ['10:00', 0, 'hours_too_few'],
    ['10:00', 13, 'hours_too_many'],
    ['10:00', 1.5, 'hours_not_whole'],
    ['10:15', 2, 'start_off_half_hour'],
    ['06:00', 2, 'start_passed'],
    ['07:30', 2, 'closed_at_start'],
    ['20:00', 12, 'closed_at_start'],
    ['18:30', 2, 'closed_at_return'],
    ['08:00', 12, null],
    ['19:00', 1, null],
  ])('from %s for %d h gives %s', (time, hours, problem) => {
    expect(validatePeriod({ start: at(time), hours }, daytime, now)).toBe(problem);
  });

  it('starts between the next half-hour and 30 days ahead', () => {
    const problem = (start: number) => validatePeriod({ start, hours: 1 }, ALWAYS_OPEN, now);
    expect(problem(at('06:30'))).toBeNull();
    expect(problem(at('06:00') + 30 * DAY)).toBeNull();
    expect(problem(at('06:00') + 30 * DAY + HALF_HOUR)).toBe('too_far_ahead');
  });

  it('follows opening hours that pass midnight', () => {
    const late = openFrom('08:00', '02:00');
    expect(validatePeriod({ start: at('22:00'), hours: 4 }, late, now)).toBeNull();
    expect(validatePeriod({ start: at('22:30'), hours: 4 }, late, now)).toBe('closed_at_return');
  });

  it('is first offered when it fits the opening hours, the next morning if need be', () => {
    expect(soonestStart(2, daytime, at('17:40'))).toBe(at('18:00'));
    expect(soonestStart(3, daytime, at('17:40'))).toBe(at('08:00', '2027-06-11'));
  });

  it('takes 00:00 to 24:00 as always open', () => {
    const always = openFrom('00:00', '24:00');
    expect(validatePeriod({ start: at('23:00'), hours: 1 }, always, now)).toBeNull();
    expect(validatePeriod({ start: at('00:00', '2027-06-11'), hours: 1 }, always, now)).toBeNull();
  });

  it.each([
    ['2027-03-28T01:00+01:00', '05:00'],
    ['2027-10-31T01:00+02:00', '03:00'],
  ])('of three hours from %s lasts 180 minutes and ends at %s', (from, clock) => {
    const start = Date.parse(from);
    const end = endOf({ start, hours: 3 });
    expect(end - start).toBe(180 * MINUTE);
    expect(norwegianClock(end).format('HH:mm')).toBe(clock);
  });
});

describe('opening hours from the console', () => {
  const station = { id: 'a', name: 'Kai', lat: 60, lng: 5, serviceCodes: ['boat_rental'] };

  it('are read however a time is usually written', () => {
    const openingHours = { opens: ' 8.00', closes: '20:00' };
    expect(stationSchema.parse({ ...station, openingHours }).openingHours).toEqual(
      daytime.openingHours,
    );
  });

  it('name the field that is no time', () => {
    const openingHours = { opens: '08:00', closes: '25:00' };
    const { error } = stationSchema.safeParse({ ...station, openingHours });
    expect(error?.issues[0]?.path).toEqual(['openingHours', 'closes']);
  });
});
