import { addCalendarDays, getToday, toCalendarDate } from './calendar';

afterEach(() => jest.useRealTimers());

it('keeps 14 July when it is picked at 00:30', () => {
  expect(toCalendarDate(new Date(2027, 6, 14, 0, 30))).toBe('2027-07-14');
});

it('takes today from Paris time', () => {
  jest.useFakeTimers({ now: new Date('2027-07-13T22:30:00Z') });
  expect(getToday()).toBe('2027-07-14');
});

it('adds days across a clock change', () => {
  expect(addCalendarDays('2027-03-27', 2)).toBe('2027-03-29');
});
