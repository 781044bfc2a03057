import { buildCapture, buildOrder } from '@test/builders/capture';
import { buildSource } from '@test/builders/customers';
import { buildTrip } from '@test/builders/trip';

import type { OrderFields } from '@/entities/capture';
import { createTripIndex } from '@/entities/trip';

import { createReviewItem, type MatchedItem } from './review-items';

function getUpdate(commissionAmount: number, fields: OrderFields) {
  const trip = buildTrip({ flightNo: 'BR198', sourceId: 'fleet', fare: 1000_00, commissionAmount });
  const order = buildOrder({ intent: 'update', matchFields: { flightNo: 'BR198' }, fields });
  const context = {
    index: createTripIndex([trip]),
    passengers: new Map(),
    sources: new Map([['fleet', buildSource({ id: 'fleet', commissionPercent: 10 })]]),
  };
  return (createReviewItem(buildCapture(), { order, orderIndex: 0 }, undefined, context) as MatchedItem)
    .update;
}

describe('a changed fare', () => {
  it("recomputes the source's percentage", () => {
    expect(getUpdate(100_00, { fare: 1500_00 }).commissionAmount).toBe(150_00);
  });

  it('keeps a commission that the driver set', () => {
    expect(getUpdate(80_00, { fare: 1500_00 })).not.toHaveProperty('commissionAmount');
  });

  it('keeps a commission that the message restates', () => {
    expect(getUpdate(100_00, { fare: 1500_00, commissionAmount: 100_00 })).not.toHaveProperty(
      'commissionAmount',
    );
  });
});
