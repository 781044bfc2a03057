import { buildExtractResponse } from '@test/builders/capture';
import { createFakeServices } from '@test/fakes';
import { FAKE_AUDIO, FAKE_IMAGE } from '@test/fakes/files';
import { mockApi, respondWithError } from '@test/mocks/api';

import type { ExtractionInput } from '../model/extraction-input';
import { requestExtraction } from './request-extraction';

const MEGABYTE = 1024 * 1024;
const TEXT: ExtractionInput = { kind: 'text', text: 'an order' };

function extract(input: ExtractionInput = TEXT) {
  const captureTime = { capturedAt: 0, timeZone: 'Asia/Taipei' };
  return requestExtraction(createFakeServices(), input, captureTime, {
    client: { baseUrl: 'https://api.example.com' },
  });
}

it('converts instants, amounts and stops to the formats of a trip', async () => {
  const extracted = { pickupAt: '2027-01-15T00:00:00.000Z', fare: '1200.50', stops: [{ text: 'Linkou' }] };
  mockApi({ 'POST /extract': () => buildExtractResponse({ extracted }) });
  expect(await extract()).toMatchObject({
    orders: [
      {
        fields: {
          pickupAt: Date.UTC(2027, 0, 15),
          fare: 120050,
          stops: [{ text: 'Linkou', lat: null, lng: null }],
        },
      },
    ],
  });
});

it('converts an alternative value to the format of its field', async () => {
  const hints = { paxCount: { reasonCode: 'conflicting_values', alternativeValue: '4' } } as const;
  mockApi({ 'POST /extract': () => buildExtractResponse({ extracted: { paxCount: 3 }, hints }) });
  expect(await extract()).toMatchObject({ orders: [{ hints: { paxCount: { alternativeValue: 4 } } }] });
});

it('keeps a cancellation that has no extracted values', async () => {
  mockApi({
    'POST /extract': () => buildExtractResponse({ intent: 'cancel', matchFields: { flightNo: 'CI5' } }),
  });
  expect(await extract()).toMatchObject({ kind: 'extracted', orders: [{ intent: 'cancel' }] });
});

it('fails with no_order for an empty result', async () => {
  mockApi({ 'POST /extract': () => buildExtractResponse() });
  expect(await extract()).toEqual({ kind: 'failed', failure: 'no_order' });
});

it.each([
  [422, 'image_corrupt', 'image_corrupt'],
  [413, undefined, 'payload_too_large'],
  [429, 'rate_limited', 'busy'],
  [503, 'transcription_unavailable', 'busy'],
  [504, 'extraction_timeout', 'timeout'],
  [422, 'code_of_a_newer_server', 'extraction_failed'],
])('maps status %i with code %s to %s', async (status, code, failure) => {
  mockApi({ 'POST /extract': respondWithError(status, code) });
  expect(await extract()).toEqual({ kind: 'failed', failure });
});

it.each<[string, ExtractionInput]>([
  ['text_too_long', { kind: 'text', text: 'a'.repeat(20_001) }],
  ['image_too_large', { kind: 'image', file: { ...FAKE_IMAGE, sizeBytes: 10 * MEGABYTE + 1 } }],
  ['audio_too_large', { kind: 'audio', file: { ...FAKE_AUDIO, sizeBytes: 20 * MEGABYTE + 1 } }],
  ['audio_too_long', { kind: 'audio', file: FAKE_AUDIO, durationMs: 186_000 }],
  ['audio_empty', { kind: 'audio', file: { ...FAKE_AUDIO, sizeBytes: 0 } }],
])('fails with %s before any upload', async (failure, input) => {
  const api = mockApi({ 'POST /extract': () => buildExtractResponse() });
  expect(await extract(input)).toEqual({ kind: 'failed', failure });
  expect(api.getRequests('POST /extract')).toEqual([]);
});
