import { expect, it } from 'vitest';

import { addOccurrenceTimes } from './event-times.js';

const toInstant = (time: string) => new Date(`2027-03-08T${time}Z`);

/** Returns when the last of `handovers` occurred, after a booking at 09:00. */
function getOccurrenceTime(...handovers: [entered: string, received: string][]) {
  const events = handovers.map(([entered, received]) => ({
    deviceTime: toInstant(entered),
    createdAt: toInstant(received),
  }));
  return addOccurrenceTimes([{ deviceTime: null, createdAt: toInstant('09:00') }, ...events]).at(
    -1,
  )!.occurredAt;
}

it('dates a handover from its entry on the phone', () => {
  expect(getOccurrenceTime(['10:56', '15:57'])).toEqual(toInstant('10:56'));
});

it('accepts a delivery that was entered before its pickup was received', () => {
  expect(getOccurrenceTime(['10:56', '15:57'], ['13:10', '15:57'])).toEqual(toInstant('13:10'));
});

it.each(['08:00', '17:00'])('ignores the impossible phone time %s', (deviceTime) => {
  expect(getOccurrenceTime([deviceTime, '15:57'])).toEqual(toInstant('15:57'));
});
