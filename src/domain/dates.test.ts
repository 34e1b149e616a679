import { setTimeZone } from '../../test/timeZone';
import { getWeekRange, shiftDate, toCalendarDate } from './dates';

test.each([
  ['America/Los_Angeles', ['2027-03-13', '2027-03-14', '2027-03-15']],
  ['America/Los_Angeles', ['2027-11-06', '2027-11-07', '2027-11-08']],
  ['Pacific/Auckland', ['2027-04-03', '2027-04-04', '2027-04-05']],
  ['Pacific/Auckland', ['2027-09-25', '2027-09-26', '2027-09-27']],
  ['America/Santiago', ['2026-09-05', '2026-09-06', '2026-09-07']],
])(
  'in %s, stepping through the daylight-saving change %j skips and repeats no day',
  (timeZone, dates) => {
    setTimeZone(timeZone);
    const secondDate = shiftDate(dates[0], 1);
    expect([shiftDate(secondDate, -1), secondDate, shiftDate(secondDate, 1)]).toEqual(dates);
  },
);

test.each([
  ['America/Los_Angeles', '2027-01-09'],
  ['Pacific/Auckland', '2027-01-10'],
])('the calendar date of an instant is local in %s', (timeZone, expectedDate) => {
  setTimeZone(timeZone);
  expect(toCalendarDate(new Date('2027-01-10T02:00:00Z'))).toBe(expectedDate);
});

test.each([
  ['2027-01-11', '2027-01-05', '2027-01-11'],
  ['2027-01-05', '2027-01-05', '2027-01-11'],
  ['2027-01-04', '2026-12-29', '2027-01-04'],
  ['2027-01-12', '2027-01-12', '2027-01-18'],
])('on 11 January, the week of %s runs from %s to %s', (date, startDate, endDate) => {
  expect(getWeekRange(date, '2027-01-11')).toEqual({ startDate, endDate });
});
