import type { PullResponse, PushResponse } from '@/shared/api';

export function buildPullResponse(fields: Partial<PullResponse> = {}): PullResponse {
  const emptyPage = { trips: [], passengers: [], sources: [], settings: [], deletedIds: [] };
  return { ...emptyPage, cursor: 'cursor', hasMore: false, serverTime: new Date().toISOString(), ...fields };
}

export function buildPushResponse(fields: Partial<PushResponse> = {}): PushResponse {
  return { rejectedChanges: [], serverTime: new Date().toISOString(), ...fields };
}
