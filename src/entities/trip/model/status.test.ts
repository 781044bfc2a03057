import { buildTrip, toInstant } from '@test/builders/trip';
import fc from 'fast-check';

import { checkStatusAction, type StatusAction } from './status';
import { TRIP_STATUSES } from './trip';

const ACTIONS: StatusAction[] = ['confirm', 'start', 'complete', 'cancel', 'reopen'];
const BEFORE_PICKUP = toInstant('07:00');

it('allows exactly these transitions before the pick-up time', () => {
  const transitions = TRIP_STATUSES.flatMap((status) =>
    ACTIONS.flatMap((action) => {
      const change = checkStatusAction(buildTrip({ status }), action, BEFORE_PICKUP);
      return change.result === 'allowed' ? [`${status} ${action} ${change.status}`] : [];
    }),
  );
  expect(transitions).toEqual([
    'pending confirm confirmed',
    'pending cancel cancelled',
    'confirmed start in_progress',
    'confirmed cancel cancelled',
    'in_progress complete completed',
    'in_progress cancel cancelled',
    'completed reopen in_progress',
  ]);
});

it('completes a confirmed trip whose pick-up time has passed', () => {
  expect(checkStatusAction(buildTrip(), 'complete', toInstant('12:00'))).toEqual({
    result: 'allowed',
    status: 'completed',
  });
});

it('names the field that blocks confirmation', () => {
  expect(
    checkStatusAction(buildTrip({ status: 'pending', destText: null }), 'confirm', BEFORE_PICKUP),
  ).toEqual({
    result: 'incomplete',
    missingFields: ['destText'],
  });
});

it('confirms a trip only when it has a time and both places', () => {
  const text = fc.option(fc.string({ minLength: 1 }), { freq: 2 });
  const required = fc.record({
    pickupAt: fc.option(fc.nat(), { freq: 2 }),
    originText: text,
    destText: text,
  });
  fc.assert(
    fc.property(required, (fields) => {
      const { result } = checkStatusAction(buildTrip({ status: 'pending', ...fields }), 'confirm', 0);
      expect(result === 'allowed').toBe(!Object.values(fields).includes(null));
    }),
  );
});
