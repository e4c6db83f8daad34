import {aWindow} from '../../test/samples';
import {scheduleLines, windowText} from './schedule';

test.each([
  [{}, 'Mon–Fri 08:00–15:00'],
  [{weekdays: [5, 1, 3, 4]}, 'Mon, Wed–Fri 08:00–15:00'],
  [{weekdays: [1, 2, 3, 5, 6, 7]}, 'Mon–Wed, Fri–Sun 08:00–15:00'],
  [{weekdays: [6, 7], startMinute: 0, endMinute: 1439}, 'Sat, Sun all day'],
  [
    {weekdays: [1, 2, 3, 4, 5, 6, 7], startMinute: 1260, endMinute: 420},
    'Every day 21:00–07:00 next day',
  ],
  [{timeZone: 'America/New_York'}, 'Mon–Fri 08:00–15:00 (New York time)'],
])('%j reads "%s"', (change, text) => {
  expect(windowText(aWindow(change))).toBe(text);
});

test('windows and their deadlines show only on a schedule', () => {
  const windows = [aWindow({expectedByMinute: 510})];
  expect(scheduleLines({alwaysOn: true, windows})).toEqual(['Always']);
  expect(scheduleLines({alwaysOn: false, windows})).toEqual([
    'Mon–Fri 08:00–15:00 · expected by 08:30',
  ]);
});
