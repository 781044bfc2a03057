import { findSourceByName, getDefaultCommission, sourceCollection, type Source } from '@/entities/source';
import type { TripFields } from '@/entities/trip';
import { resolveMergedRecord } from '@/shared/lib/merge';

import type { SaveContext } from './save-context';

type SourceDefaults = Pick<TripFields, 'paymentMethod' | 'passengerPayableAmount' | 'commissionAmount'>;

/** What choosing `source` fills in on a trip with that fare. */
export function getSourceDefaults(source: Source, fare: number | null): SourceDefaults {
  return {
    paymentMethod: source.paymentMethod,
    passengerPayableAmount: source.payer === 'source' ? 0 : null,
    commissionAmount: getDefaultCommission(source, fare),
  };
}

/** The source that `fields` name by id or by name. An unknown name gives a source that is not stored yet. */
export function findOrCreateSource(fields: Partial<TripFields>, context: SaveContext): Source | undefined {
  const linkedSource = resolveMergedRecord(context.sources, fields.sourceId ?? null);
  const name = fields.sourceName?.trim();
  if (linkedSource || !name) return linkedSource;
  const type = fields.sourceType ?? 'other';
  return (
    findSourceByName(context.sources, name) ??
    ({ ...sourceCollection.defaults, id: context.createId(), name, type } as Source)
  );
}
