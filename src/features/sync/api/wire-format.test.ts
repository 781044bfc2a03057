import type { Fields } from '@/shared/storage';
import { buildPullResponse } from '@test/builders/sync';

import openApi from '../../../../server/openapi.json';
import { fromPullResponse, toPushRequest } from './wire-format';

const { TripChange, PassengerChange, SourceChange, SettingsChange } = openApi.components.schemas;
const fieldSchemas = Object.entries({
  ...TripChange.properties,
  ...PassengerChange.properties,
  ...SourceChange.properties,
  ...SettingsChange.properties,
});

function listFieldsLike(exampleName: string): string[] {
  const describeType = (schema: object) => JSON.stringify('anyOf' in schema && schema.anyOf);
  const expectedType = describeType(Object.fromEntries(fieldSchemas)[exampleName]!);
  return fieldSchemas.filter(([, schema]) => describeType(schema) === expectedType).map(([name]) => name);
}

function toWireChange(fields: Fields) {
  return toPushRequest([{ collection: 'trips', id: 'a', updatedAt: 0, fields }]).trips![0]!;
}

describe.each([
  ...listFieldsLike('fare').map((name) => [name, 120_050, '1200.50'] as const),
  ...listFieldsLike('pickupAt').map((name) => [name, 1001, '1970-01-01T00:00:01.001Z'] as const),
])('the API field %s', (name, appValue, wireValue) => {
  it('is converted for a push', () => {
    expect(toWireChange({ [name]: appValue })).toHaveProperty(name, wireValue);
  });

  it('is converted after a pull', () => {
    const trip = { id: 'a', updatedAt: '', fieldTimestamps: {}, [name]: wireValue };
    expect(fromPullResponse(buildPullResponse({ trips: [trip] }))[0]?.record).toHaveProperty(name, appValue);
  });
});

it('sends a cleared field as null', () => {
  expect(toWireChange({ fare: null, pickupAt: null })).toMatchObject({ fare: null, pickupAt: null });
});

it('leaves an out-of-range instant for the server to reject', () => {
  expect(toWireChange({ pickupAt: 1e20 }).pickupAt).toBe('100000000000000000000');
});
