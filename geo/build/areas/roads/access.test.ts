import { expect, it } from 'vitest';
import { toDayIndex } from '@geo/routing/calendar';
import { getClosedSeason } from './access';

/** The initial of each month on whose 15th the road is closed, and a dot for the others. */
function describeClosedMonths(tags) {
  const season = getClosedSeason(tags);
  return [...'JFMAMJJASOND']
    .map((initial, month) => (season?.[toDayIndex(month, 15)] === '1' ? initial : '.'))
    .join('');
}

it.each([
  ['no @ (Nov-May)', 'JFMAM.....ND'],
  ['no@Nov - May', 'JFMAM.....ND'],
  ['no @ (okt–mai)', 'JFMAM....OND'],
  ['no @ (Oct 14-March 16)', 'JFM......OND'],
  ['no @ (Oct 16-Mar 14: 00:00-24:00)', 'JF........ND'],
  ['no @ (Dec 10-20, Jul)', '......J....D'],
  ['no @ winter', 'JFMAM.....ND'],
  ['no @ (Nov-May); yes @ (Apr)', 'JFM.M.....ND'],
  ['yes @ (Jun-Sep)', 'JFMAM....OND'],
  ['no @ (Mo-Fr 07:00-09:00; PH off)', '............'],
  ['no @ (Nov-May 22:00-06:00)', '............'],
  ['no @ (2020 Nov 2-23)', '............'],
  ['no @ (weight>7.5)', '............'],
  ['no @', '............'],
])('the condition "%s" closes a road in %s', (condition, expected) => {
  expect(describeClosedMonths({ 'access:conditional': condition })).toBe(expected);
});

it.each([
  [{ snowplowing: 'no' }, 'JFMAM.....ND'],
  [{ seasonal: 'summer' }, 'JFMAM.....ND'],
  [{ seasonal: 'spring;summer;autumn' }, 'JFM.......ND'],
  [{ seasonal: 'no' }, '............'],
  [{ snowplowing: 'no', 'motorcar:conditional': 'no @ (Jan-Feb)' }, 'JF..........'],
  [
    { 'motor_vehicle:conditional': 'no @ (22:00-06:00)', 'access:conditional': 'no @ Jan' },
    'J...........',
  ],
])('the tags %j close a road in %s', (tags, expected) => {
  expect(describeClosedMonths(tags)).toBe(expected);
});
