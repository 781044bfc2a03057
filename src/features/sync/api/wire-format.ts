import type { PullResponse, PushRequest } from '@/shared/api';
import { fromDecimalString, toDecimalString } from '@/shared/lib/money';
import {
  type AnyRecord,
  type Fields,
  type PulledRecord,
  type QueuedChange,
  SYNCED_COLLECTION_NAMES,
} from '@/shared/storage';

const INSTANT_FIELDS = ['createdAt', 'updatedAt', 'deletedAt', 'pickupAt', 'dropoffAt', 'flightAt'];
const MONEY_FIELDS = [
  'fare',
  'costs',
  'amountPaid',
  'passengerPayableAmount',
  'commissionAmount',
  'commissionPaidAmount',
  'cancellationFee',
  'costPerKm',
];

function toWireFields(fields: Fields): Fields {
  const wireFields = { ...fields };
  for (const [name, value] of Object.entries(fields)) {
    if (typeof value !== 'number') continue;
    // toISOString would throw for an out-of-range instant and block the queue; the server rejects it alone.
    if (INSTANT_FIELDS.includes(name)) wireFields[name] = new Date(value).toJSON() ?? String(value);
    if (MONEY_FIELDS.includes(name)) wireFields[name] = toDecimalString(value);
  }
  return wireFields;
}

function fromWireRecord(wireRecord: { id: string }): AnyRecord {
  const record: AnyRecord = { ...wireRecord };
  for (const name of INSTANT_FIELDS) {
    const value = record[name];
    if (typeof value === 'string') record[name] = Date.parse(value);
  }
  for (const name of MONEY_FIELDS) {
    const value = record[name];
    if (typeof value === 'string') record[name] = fromDecimalString(value);
  }
  return record;
}

export function toPushRequest(changes: QueuedChange[]): PushRequest {
  const request: Record<string, Fields[]> = {};
  for (const { collection, id, updatedAt, fields } of changes) {
    (request[collection] ??= []).push(toWireFields({ ...fields, id, updatedAt }));
  }
  return request;
}

export function fromPullResponse(page: PullResponse): PulledRecord[] {
  const deletedAt = Date.parse(page.serverTime);
  // deletedIds names no collection, so each id gets a tombstone in all that allow deletion.
  const tombstones = page.deletedIds.map((id) => ({ id, deletedAt }));
  return SYNCED_COLLECTION_NAMES.flatMap((collection) =>
    [...page[collection].map(fromWireRecord), ...(collection === 'settings' ? [] : tombstones)].map(
      (record) => ({ collection, record }),
    ),
  );
}
