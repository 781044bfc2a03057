/**
 * @jest-environment ./test/time-zone-environment.js
 * @time-zone Europe/London
 */
import { buildSchedule, buildTrip, toInstant } from '@test/builders/trip';
import { defineConflictProperties } from '@test/conflict-properties';

import { listTripConnections } from './schedule';

describe('on the day that the clocks go forward', () => {
  defineConflictProperties('2027-03-28');

  it('measures a gap in elapsed time', () => {
    const earlier = buildTrip({
      pickupAt: toInstant('00:00', '2027-03-28'),
      dropoffAt: toInstant('00:50', '2027-03-28'),
    });
    const later = buildTrip({ pickupAt: toInstant('02:10', '2027-03-28') });
    expect(listTripConnections(buildSchedule([earlier]), later)).toMatchObject([{ gapMin: 20 }]);
  });
});

describe('on the day that the clocks go back', () => {
  defineConflictProperties('2027-10-31');
});
