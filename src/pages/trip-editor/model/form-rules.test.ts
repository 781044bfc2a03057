import { toInstant } from '@test/builders/trip';
import { buildOrderCapture } from '@test/trip-editor';
import fc from 'fast-check';

import type { ParsedOrder } from '@/entities/capture';
import type { Source } from '@/entities/source';
import type { TripInput, TripStatus } from '@/entities/trip';
import { toTripInput } from '@/features/save-trip';
import { MINUTE_MS } from '@/shared/lib/time';

import { addDependentValues } from './dependent-values';
import { getAddressPatch } from './form-patches';
import { createFormSchema } from './form-schema';
import { toTimeValues, toTripTimes } from './form-times';
import { applyFormValues, toFormValues, type FormPatch } from './form-values';
import { getHighlights } from './highlights';
import { getChangedFields } from './trip-edit';

const FLEET = {
  id: 'fleet',
  name: 'Fleet',
  payer: 'passenger',
  paymentMethod: null,
  commissionPercent: 10,
  mergedIntoId: null,
};
const CONTEXT = { sources: new Map([['fleet', FLEET as Source]]), airportWaitMin: 40 };

function buildInput(fields: Partial<TripInput> = {}): TripInput {
  return toTripInput({ pickupAt: toInstant('09:00'), originText: 'A', destText: 'B', ...fields }, undefined);
}

/** The trip after the driver makes each of `patches` in turn. */
function editTrip(fields: Partial<TripInput>, ...patches: FormPatch[]): TripInput {
  const values = patches.reduce<ReturnType<typeof toFormValues>>(
    (previous, patch) => ({ ...previous, ...addDependentValues(previous, patch, CONTEXT) }),
    toFormValues(buildInput(fields), 'TW'),
  );
  return applyFormValues(buildInput(fields), values, 'TW');
}

function listInvalidFields(patch: FormPatch, status: TripStatus = 'pending') {
  const result = createFormSchema(status, 'TW').safeParse({ ...toFormValues(buildInput(), 'TW'), ...patch });
  return result.error?.issues.map(({ path }) => path[0]) ?? [];
}

describe('validation', () => {
  it.each<[string, FormPatch]>([
    ['fare', { fare: '-1' }],
    ['costs', { costs: 'abc' }],
    ['amountPaid', { fare: '1200', amountPaid: '1200.01' }],
    ['passengerPayableAmount', { fare: '1200', passengerPayableAmount: '1300' }],
    ['commissionPaidAmount', { commissionAmount: '100', commissionPaidAmount: '200' }],
    ['paxCount', { paxCount: 0 }],
    ['luggageCount', { luggageCount: 100 }],
    ['childSeats', { childSeats: 10 }],
    ['flightNo', { flightNo: 'BR12345' }],
    ['passengerPhone', { passengerPhone: '0912' }],
    ['dropoffMinute', { dropoffMinute: 9 * 60 }],
    ['dropoffMinute', { dropoffDay: '2027-01-16' }],
    ['pickupDay', { pickupDay: null }],
    ['estDurationMin', { estDurationMin: '1.5' }],
    ['notes', { notes: 'x'.repeat(20_001) }],
  ])('reports %s (case %#)', (field, patch) => {
    expect(listInvalidFields(patch)).toEqual([field]);
  });

  it('reports a missing field together with a malformed one', () => {
    expect(listInvalidFields({ fare: 'x', origin: null }, 'confirmed')).toEqual(['fare', 'origin']);
  });

  it('accepts a cancellation fee that was paid above the fare', () => {
    expect(listInvalidFields({ fare: '0', cancellationFee: '500', amountPaid: '500' }, 'cancelled')).toEqual(
      [],
    );
  });
});

describe('typed text', () => {
  it.each<[FormPatch, Partial<TripInput>]>([
    [{ flightNo: 'ｃｉ 100' }, { flightNo: 'CI100' }],
    [{ fare: 'ＮＴ＄１，２００' }, { fare: 120_000 }],
    [{ passengerPhone: '0912-345-678' }, { passengerPhone: '+886912345678' }],
    [{ airport: ' tpe' }, { airport: 'TPE' }],
    [{ terminal: 't2' }, { terminal: '2' }],
    [{ terminal: '第二航廈' }, { terminal: '2' }],
    [{ terminal: '二航' }, { terminal: '2' }],
    [{ terminal: '2號航廈' }, { terminal: '2' }],
    [{ terminal: '航廈 2' }, { terminal: '2' }],
    [{ terminal: 'T2航站楼' }, { terminal: '2' }],
    [{ terminal: 'T-2' }, { terminal: '2' }],
    [{ terminal: 'Domestic' }, { terminal: 'Domestic' }],
    [{ notes: '  ' }, { notes: null }],
  ])('reads %j', (patch, expected) => {
    expect(editTrip({}, patch)).toMatchObject(expected);
  });

  it('writes nothing for a value that the form only spells differently', () => {
    const fields = { terminal: 'T2', pickupAt: toInstant('09:00:30') };
    expect(getChangedFields(buildInput(fields), editTrip(fields), 'TW')).toEqual({});
  });
});

describe('times', () => {
  it('survive the form unchanged', () => {
    const instant = fc
      .integer({ min: 0, max: 5000 })
      .map((minutes) => toInstant('00:00') + minutes * MINUTE_MS);
    const times = fc.record({
      pickupAt: fc.option(instant),
      dropoffAt: fc.option(instant),
      flightAt: fc.option(instant),
    });
    fc.assert(
      fc.property(times, (expected) => {
        expect(toTripTimes(toTimeValues({ ...expected, pickupDate: null }))).toMatchObject(expected);
      }),
      { seed: 1 },
    );
  });

  it('puts an early drop-off after a late pick-up on the next day', () => {
    const trip = editTrip({ pickupAt: toInstant('23:30') }, { dropoffMinute: 40 });
    expect(trip.dropoffAt).toBe(toInstant('00:40', '2027-01-16'));
  });

  it('moves a multi-day drop-off with the pick-up day', () => {
    const trip = editTrip({ dropoffAt: toInstant('18:00', '2027-01-17') }, { pickupDay: '2027-01-31' });
    expect(trip.dropoffAt).toBe(toInstant('18:00', '2027-02-02'));
  });

  it('keeps a night flight when the pick-up moves to the evening before', () => {
    const flightAt = toInstant('01:00', '2027-01-19');
    const departure = { pickupAt: null, pickupDate: '2027-01-19', flightAt };
    expect(editTrip(departure, { pickupDay: '2027-01-18' }, { pickupMinute: 21 * 60 }).flightAt).toBe(
      flightAt,
    );
  });
});

describe('estimates', () => {
  const arrival = { direction: 'from_airport', flightAt: toInstant('09:00') } as const;

  it('drops the drive time of a transfer that becomes a charter', () => {
    expect(editTrip({ estDurationMin: 50 }, { direction: 'charter' }).estDurationMin).toBeNull();
  });

  it('shortens the stored duration when a later pick-up shortens the wait', () => {
    expect(editTrip({ ...arrival, estDurationMin: 90 }, { pickupMinute: 9 * 60 + 30 }).estDurationMin).toBe(
      60,
    );
  });
});

describe('source terms', () => {
  it('keeps a commission that the driver typed', () => {
    const trip = editTrip(
      { fare: 100_000 },
      { sourceId: 'fleet' },
      { commissionAmount: '50' },
      { fare: '2000' },
    );
    expect(trip.commissionAmount).toBe(5000);
  });

  it('removes the commission with its source', () => {
    expect(
      editTrip({ fare: 100_000 }, { sourceId: 'fleet' }, { sourceId: null }).commissionAmount,
    ).toBeNull();
  });
});

describe('an airport suggestion', () => {
  const address = { text: 'Songshan Airport', lat: 25, lng: 121 };
  const pickAirport = (fields: Partial<TripInput>) =>
    getAddressPatch(toFormValues(buildInput(fields), 'TW'), 'destination', address, {
      airport: 'TSA',
      terminal: null,
    });

  it('replaces the airport and terminal of the address that it replaces', () => {
    const patch = pickAirport({ direction: 'to_airport', airport: 'TPE', terminal: '2' });
    expect(patch).toMatchObject({ airport: 'TSA', terminal: '' });
  });

  it('leaves the flight of an arrival that ends at another airport', () => {
    expect(pickAirport({ direction: 'from_airport', airport: 'TPE' })).toEqual({ destination: address });
  });
});

describe('highlights', () => {
  function getOrderHighlights(order: Partial<ParsedOrder>) {
    return getHighlights(buildOrderCapture(order).orders[0]!, order.hints ?? {});
  }

  it('asks once, at the date, about a year that was rolled over', () => {
    const hint = {
      reasonCode: 'date_rolled_over',
      alternativeValue: toInstant('09:00', '2026-01-15'),
    } as const;
    expect(getOrderHighlights({ hints: { pickupAt: hint, flightAt: hint } })).toEqual({
      pickupDay: {
        reason: 'date_rolled_over',
        spanField: 'pickupDate',
        alternative: { pickupDay: '2026-01-15' },
      },
    });
  });

  it('offers another amount as it would be typed', () => {
    const hints = { fare: { reasonCode: 'conflicting_values', alternativeValue: 130_000 } } as const;
    expect(getOrderHighlights({ hints }).fare?.alternative).toEqual({ fare: '1300' });
  });
});
