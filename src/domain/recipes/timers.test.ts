import { createTimer, formatCountdown, getTimerStatus, isSessionCurrent } from './timers';

const HOUR_MS = 3_600_000;
const timer = createTimer('recipe', 0, { seconds: 600, label: '10 minutes' });

it.each([
  ['idle', { remainingMs: 600_000 }],
  ['paused', { remainingMs: 1000 }],
  ['running', { endTime: 5001 }],
  ['finished', { endTime: 5000 }],
])('reports a timer as %s', (expectedStatus, state) => {
  expect(getTimerStatus({ ...timer, state }, 5000)).toBe(expectedStatus);
});

it.each([
  [872_000, '14:32'],
  [1, '0:01'],
  [3_900_000, '1:05:00'],
])('formats %d ms as %s', (milliseconds, expected) => {
  expect(formatCountdown(milliseconds)).toBe(expected);
});

it('ends a session 12 hours after its last change', () => {
  expect(isSessionCurrent({ stepIndex: 2, timers: [], savedAt: 0 }, 12 * HOUR_MS)).toBe(false);
});

it('keeps a session while an overnight timer runs', () => {
  const timers = [{ ...timer, state: { endTime: 24 * HOUR_MS } }];

  expect(isSessionCurrent({ stepIndex: 2, timers, savedAt: 0 }, 20 * HOUR_MS)).toBe(true);
});
