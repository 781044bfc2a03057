import { toInstant } from '@test/builders/trip';
import { setCurrentTime } from '@test/render-screen';
import { openTripDetail } from '@test/trip-detail';
import { pressButton } from '@test/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

import { getSourceBalance } from '@/entities/trip';

const STARTED = { status: 'in_progress', fare: 1200_00, estKm: 46.2 } as const;

beforeEach(() => setCurrentTime(toInstant('07:48')));

it.each([
  ['pending', 'Confirm trip', 'confirmed'],
  ['confirmed', 'Start trip', 'in_progress'],
  ['completed', 'Reopen', 'in_progress'],
] as const)('moves a %s trip with "%s" to %s', async (status, label, expectedStatus) => {
  const { getTrip } = await openTripDetail({ status });
  await pressButton(label);
  expect(getTrip()?.status).toBe(expectedStatus);
});

it('blocks the confirmation of a trip without a pick-up time', async () => {
  const { getTrip } = await openTripDetail({ status: 'pending', pickupAt: null });
  await pressButton('Confirm trip');
  expect(screen.getByText('A pick-up time is needed to confirm.')).toBeOnTheScreen();
  expect(getTrip()?.status).toBe('pending');
});

it('reports a failed save', async () => {
  const { store } = await openTripDetail();
  jest.spyOn(store, 'commit').mockRejectedValue(new Error('Disk full'));
  await pressButton('Start trip');
  expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
});

describe('completion', () => {
  async function completeTrip(typedValues: Record<string, string> = {}): Promise<void> {
    await pressButton('Complete trip');
    for (const [label, text] of Object.entries(typedValues)) {
      fireEvent.changeText(screen.getByLabelText(label), text);
    }
    await pressButton('Complete trip', 'Complete this trip');
  }

  it('closes a cash trip in two taps', async () => {
    const { getTrip } = await openTripDetail(STARTED);
    await completeTrip();
    expect(getTrip()).toMatchObject({
      status: 'completed',
      actualKm: 46.2,
      amountPaid: 1200_00,
      paymentMethod: 'cash',
    });
  });

  it("records only the passenger's part", async () => {
    const { getTrip } = await openTripDetail({ ...STARTED, passengerPayableAmount: 900_00 });
    await completeTrip();
    expect(getTrip()?.amountPaid).toBe(900_00);
  });

  it('does not assume that a transfer has arrived', async () => {
    const { getTrip } = await openTripDetail({ ...STARTED, paymentMethod: 'transfer' });
    await completeTrip();
    expect(getTrip()).toMatchObject({ status: 'completed', amountPaid: null });
  });

  it('takes the fare of a trip that has none', async () => {
    const { getTrip } = await openTripDetail({ ...STARTED, fare: null });
    await completeTrip({ Fare: '1,500' });
    expect(getTrip()).toMatchObject({ fare: 1500_00, amountPaid: 1500_00 });
  });

  it("takes the source's percentage of a fare that is entered now", async () => {
    const sources = [{ id: 'fleet', commissionPercent: 10 }];
    const { getTrip } = await openTripDetail({ ...STARTED, fare: null, sourceId: 'fleet' }, { sources });
    await completeTrip({ Fare: '1500' });
    expect(getTrip()?.commissionAmount).toBe(150_00);
  });

  it('rejects a negative distance', async () => {
    await openTripDetail(STARTED);
    await completeTrip({ 'Distance driven': '-4' });
    expect(screen.getByText('Enter a distance such as 46.5.')).toBeOnTheScreen();
  });

  it('is the main action of a confirmed trip that is over', async () => {
    const { getTrip } = await openTripDetail({ pickupAt: toInstant('05:00') });
    await completeTrip();
    expect(getTrip()?.status).toBe('completed');
  });
});

describe('cancellation', () => {
  async function cancelTrip(fee: string, payerLabel?: string): Promise<void> {
    await pressButton('More');
    await pressButton('Cancel trip');
    fireEvent.changeText(screen.getByLabelText('Cancellation fee (optional)'), fee);
    if (payerLabel) fireEvent.press(screen.getByRole('radio', { name: payerLabel }));
    await pressButton('Cancel trip', 'Cancel this trip?');
  }

  it('records the fee', async () => {
    const { getTrip } = await openTripDetail();
    await cancelTrip('300');
    expect(getTrip()).toMatchObject({ status: 'cancelled', cancellationFee: 300_00 });
  });

  it.each([
    [null, 'Source pays', 300_00],
    [100_00, 'Passenger pays', 0],
    [0, undefined, 300_00],
  ])(
    'with a passenger part of %s and the choice %s, bills the source %i',
    async (passengerPayableAmount, payerLabel, expected) => {
      const sources = [{ id: 'group', name: 'North Dispatch' }];
      const { getTrip } = await openTripDetail({ sourceId: 'group', passengerPayableAmount }, { sources });
      await cancelTrip('300', payerLabel);
      expect(getSourceBalance(getTrip()!)).toBe(expected);
    },
  );

  it('restores the status and the fee on Undo', async () => {
    const { getTrip } = await openTripDetail({ status: 'in_progress' });
    await cancelTrip('300');
    await pressButton('Undo');
    expect(getTrip()).toMatchObject({ status: 'in_progress', cancellationFee: null });
  });

  it('is not offered for a completed trip', async () => {
    await openTripDetail({ status: 'completed' });
    await pressButton('More');
    expect(screen.queryByText('Cancel trip')).toBeNull();
  });
});
