import { roundTicks, statsOf } from '@/domain/stats';
import { madeUpDrinks } from '@/e2e/support/history';

import { cup, logWith } from '../support/records';

test.each([
  [0, [0, 1]],
  [0.4, [0, 1]],
  [3, [0, 1, 2, 3]],
  [9, [0, 5, 10]],
  [400, [0, 100, 200, 300, 400]],
  [502, [0, 200, 400, 600]],
  [2100, [0, 1000, 2000, 3000]],
])('an axis up to %d has round ticks', (max, ticks) => {
  expect(roundTicks(max)).toEqual(ticks);
});

test('case 7: the week over a clock change has seven days, each with its own sum', () => {
  const log = logWith(
    cup('2026-03-07T23:30-05:00', { caffeineMg: 100 }),
    cup('2026-03-08T00:30-05:00', { caffeineMg: 200 }),
    cup('2026-03-09T00:30-04:00', { caffeineMg: 50 }),
  );
  const { periods } = statsOf(log, 'week', '2026-03-10', 'EUR');
  expect(periods.map(({ first, mg }) => `${first.slice(8)}:${mg}`).join()).toBe(
    '04:0,05:0,06:0,07:100,08:200,09:50,10:0',
  );
});

test('this month’s average counts only the days so far', () => {
  const log = logWith(cup('2027-01-02T08:00Z', { caffeineMg: 600 }));
  expect(statsOf(log, 'year', '2027-01-06', 'EUR').periods.at(-1).mg).toBe(100);
});

test('a range spent wholly in another currency charts that one', () => {
  const log = logWith(cup('2027-01-06T08:00Z', { priceMinor: 480, currency: 'JPY' }));
  expect(statsOf(log, 'week', '2027-01-06', 'EUR')).toMatchObject({
    currency: 'JPY',
    spent: [{ minor: 480 }],
  });
});

test('case 19: with 10,000 drinks, the year’s totals equal a plain sum', () => {
  const drinks = madeUpDrinks({ count: 10_000, now: Date.parse('2027-01-06T20:00Z'), perDay: 4 });
  const inYear = drinks.filter((drink) => drink.consumedAt >= Date.parse('2026-02-01T00:00Z'));
  const sum = (field) => inYear.reduce((total, drink) => total + drink[field], 0);
  expect(statsOf(logWith(drinks), 'year', '2027-01-06', 'EUR')).toMatchObject({
    cups: inYear.length,
    mg: sum('caffeineMg'),
    spent: [{ minor: sum('priceMinor'), currency: 'EUR' }],
  });
});
