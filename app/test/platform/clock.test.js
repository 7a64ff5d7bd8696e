import { clock } from '../../src/platform/clock.js';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [-60, 60],
  [0, 0],
  [210, -210],
])('converts a timezone offset of %i to %i minutes east of UTC', (timezoneOffset, expectedOffsetMin) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(timezoneOffset);

  expect(clock.getUtcOffsetMin()).toBe(expectedOffsetMin);
});

it('runs only the timers that were not cancelled', () => {
  jest.useFakeTimers();
  const firedTimers = [];
  clock.startTimer(() => firedTimers.push('first'), 1000);
  const cancelSecond = clock.startTimer(() => firedTimers.push('second'), 1000);

  cancelSecond();
  jest.advanceTimersByTime(1000);

  expect(firedTimers).toEqual(['first']);
});
