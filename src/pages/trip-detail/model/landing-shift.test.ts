import { toInstant } from '@test/builders/trip';

import { getMinuteOfDay } from '@/shared/lib/time';

import { getLandingShiftMin } from './landing-shift';

it.each([
  ['07:50', '08:35', 45],
  ['07:50', '07:50', 0],
  ['07:50', '07:20', -30],
  ['23:40', '00:25', 45],
  ['00:10', '23:45', -25],
  ['07:50', '22:50', 900],
  ['22:00', '09:00', 660],
])('moves a landing from %s to %s by %i minutes', (plannedTime, newTime, expectedMin) => {
  expect(getLandingShiftMin(toInstant(plannedTime), getMinuteOfDay(toInstant(newTime)))).toBe(expectedMin);
});
