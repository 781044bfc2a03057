import type { PaymentMethod, SourceType } from '@/shared/api';
import { findDuplicateRecord, resolveMergedRecord } from '@/shared/lib/merge';
import { foldText } from '@/shared/lib/text';
import { defineCollection, selectRecords, useLocalState, useRecords } from '@/shared/storage';

export const SOURCE_TYPES = [
  'regular',
  'fleet',
  'agency',
  'referral',
  'dispatch_group',
  'other',
] as const satisfies readonly SourceType[];

export const MAX_SOURCE_NAME_LENGTH = 100;

export interface Source {
  id: string;
  name: string;
  type: SourceType;
  /** E.164. */
  phone: string | null;
  payer: 'passenger' | 'source';
  /** At most one of `commissionPercent` and `commissionAmount` is set. */
  commissionPercent: number | null;
  commissionAmount: number | null;
  paymentMethod: PaymentMethod | null;
  notes: string | null;
  isArchived: boolean;
  mergedIntoId: string | null;
  updatedAt: number;
}

export type Sources = ReadonlyMap<string, Source>;

export const sourceCollection = defineCollection<Source>(
  'sources',
  {
    name: '',
    type: 'other',
    phone: null,
    payer: 'passenger',
    commissionPercent: null,
    commissionAmount: null,
    paymentMethod: null,
    notes: null,
    isArchived: false,
    mergedIntoId: null,
  },
  { fieldGroups: [['commissionPercent', 'commissionAmount']] },
);

/** Ignores spacing, case and width. The name of a merged source leads to the source that it became. */
export function findSourceByName(sources: Sources, name: string): Source | undefined {
  const foldedName = foldText(name);
  const matches = [...sources.values()].filter((source) => foldText(source.name) === foldedName);
  const match = matches.find((source) => source.mergedIntoId === null) ?? matches[0];
  return match && resolveMergedRecord(sources, match.id);
}

/** Another source with the same name, which two phones can create while offline. */
export function findDuplicateSource(
  sources: Sources,
  name: string,
  ownId: string | undefined,
): Source | undefined {
  const foldedName = foldText(name);
  return findDuplicateRecord(sources, ownId, (source) => foldText(source.name) === foldedName);
}

export function getDefaultCommission(source: Source, fare: number | null): number | null {
  if (source.commissionPercent === null) return source.commissionAmount;
  return fare === null ? null : Math.round((fare * source.commissionPercent) / 100);
}

/** The commission of `trip` at `newFare`. A percentage follows the fare unless the driver set another amount. */
export function getCommissionUpdate(
  source: Source | undefined,
  trip: { fare: number | null; commissionAmount: number | null },
  newFare: number,
): { commissionAmount?: number | null } {
  if (!source?.commissionPercent || trip.commissionAmount !== getDefaultCommission(source, trip.fare))
    return {};
  return { commissionAmount: getDefaultCommission(source, newFare) };
}

/** Includes merged records, which `resolveMergedRecord` follows. */
export function useSources(): Sources {
  return useRecords(sourceCollection);
}

export function useSource(sourceId: string | null): Source | undefined {
  return useLocalState((state) => resolveMergedRecord(selectRecords(state, sourceCollection), sourceId));
}
