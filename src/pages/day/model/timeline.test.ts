import { buildSchedule, buildTrip, toInstant } from '@test/builders/trip';
import fc from 'fast-check';

import { getScheduleRange, type Trip } from '@/entities/trip';
import { getDayRange, MINUTE_MS } from '@/shared/lib/time';

import { layOutTrips } from './timeline-blocks';
import { listDrives, listFreeWindows } from './timeline-gaps';

const day = getDayRange('2027-01-15');
const buildTripAt = (time: string, dayKey?: string) => buildTrip({ pickupAt: toInstant(time, dayKey) });
const toRange = (start: string, end: string) => ({ start: toInstant(start), end: toInstant(end) });

function buildInput(trips: Trip[], now = 0) {
  return { day, range: getScheduleRange(buildSchedule(trips), day.start, day.end), bufferMin: 20, now };
}

const tripsArbitrary = fc
  .array(fc.tuple(fc.noBias(fc.integer({ min: -200, max: 1600 })), fc.integer({ min: 1, max: 300 })))
  .map((seeds) =>
    seeds.map(([startMin, estDurationMin]) =>
      buildTrip({ pickupAt: day.start + startMin * MINUTE_MS, estDurationMin }),
    ),
  );

describe('layOutTrips', () => {
  it('narrows only the trips that overlap', () => {
    const { range } = buildInput(['08:00', '08:30', '12:00'].map((time) => buildTripAt(time)));
    expect(layOutTrips(range.trips, day).map(({ columnCount }) => columnCount)).toEqual([2, 2, 1]);
  });

  it('never draws one trip over another', () => {
    fc.assert(
      fc.property(tripsArbitrary, (trips) => {
        const blocks = layOutTrips(buildInput(trips).range.trips, day);
        blocks.forEach((block, index) => {
          for (const other of blocks.slice(index + 1).filter(({ start }) => start < block.end)) {
            expect(other.column).not.toBe(block.column);
            expect(other.columnCount).toBe(block.columnCount);
          }
        });
      }),
      { seed: 5 },
    );
  });
});

describe('listDrives', () => {
  it('ends a drive at the next pick-up', () => {
    expect(listDrives(buildInput([buildTripAt('08:00'), buildTripAt('14:00')]))).toMatchObject([
      toRange('13:30', '14:00'),
    ]);
  });

  it('includes the drive to a pick-up just after midnight', () => {
    const drives = listDrives(buildInput([buildTripAt('20:00'), buildTripAt('00:10', '2027-01-16')]));
    expect(drives).toMatchObject([{ start: toInstant('23:40'), end: day.end }]);
  });
});

describe('listFreeWindows', () => {
  it('ends a window before the drive and the buffer', () => {
    expect(listFreeWindows(buildInput([buildTripAt('08:00'), buildTripAt('14:00')]))).toContainEqual(
      toRange('09:00', '13:10'),
    );
  });

  it('starts a window no earlier than now', () => {
    const [window] = listFreeWindows(buildInput([buildTripAt('14:00')], toInstant('10:00')));
    expect(window).toEqual(toRange('10:00', '13:40'));
  });

  it('never intersects a trip', () => {
    fc.assert(
      fc.property(tripsArbitrary, (trips) => {
        const { index } = buildSchedule(trips);
        for (const { start, end } of listFreeWindows(buildInput(trips)))
          expect(index.listBetween(start, end)).toEqual([]);
      }),
      { seed: 5 },
    );
  });
});
