import { randomUUID } from 'node:crypto';

import type { APIRequestContext } from '@playwright/test';

import type {
  PassengerChange,
  PullResponse,
  SettingsChange,
  SourceChange,
  Trip,
  TripChange,
} from '@/shared/api';

import { API_URL } from './environment';

export const TEST_CODE = '000000';
const PUSH_LIMIT = 200;

type Seed<Change> = Partial<Change>;
type CollectionName = 'trips' | 'passengers' | 'sources' | 'settings';
type Records = Pick<PullResponse, CollectionName | 'deletedIds'>;

/** An account on the real server, read and written as another phone would. Values are in wire format. */
export class TestAccount {
  private constructor(
    private readonly request: APIRequestContext,
    readonly email: string,
    readonly accountId: string,
    readonly token: string,
  ) {}

  static async signIn(
    request: APIRequestContext,
    email = `driver.${randomUUID().slice(0, 8)}@example.com`,
  ): Promise<TestAccount> {
    await request.post(`${API_URL}/auth/code/request`, { data: { email }, failOnStatusCode: true });
    const response = await request.post(`${API_URL}/auth/code/verify`, {
      data: { email, code: TEST_CODE },
      failOnStatusCode: true,
    });
    const { accountId, token } = await response.json();
    return new TestAccount(request, email, accountId, token);
  }

  /** Adds a confirmed trip, or changes the trip with `fields.id`. Returns its id. */
  addTrip(fields: Seed<TripChange>): Promise<string> {
    const defaults = { status: 'confirmed', originText: 'Banqiao', destText: 'Taoyuan Airport T1' };
    return this.pushRecord('trips', fields.id ? fields : { ...defaults, ...fields });
  }

  addPassenger(fields: Seed<PassengerChange>): Promise<string> {
    return this.pushRecord('passengers', fields);
  }

  addSource(fields: Seed<SourceChange>): Promise<string> {
    return this.pushRecord('sources', fields);
  }

  async updateSettings(fields: Seed<SettingsChange>): Promise<void> {
    await this.pushRecord('settings', { ...fields, id: this.accountId });
  }

  async pushRecords(collection: CollectionName, records: readonly object[]): Promise<void> {
    for (let index = 0; index < records.length; index += PUSH_LIMIT) {
      const response = await this.request.post(`${API_URL}/sync/push`, {
        headers: { Authorization: `Bearer ${this.token}` },
        data: { [collection]: records.slice(index, index + PUSH_LIMIT) },
        failOnStatusCode: true,
      });
      const { rejectedChanges } = await response.json();
      if (rejectedChanges.length > 0) throw new Error(`Push rejected: ${JSON.stringify(rejectedChanges)}`);
    }
  }

  async pullRecords(): Promise<Records> {
    const records: Records = { trips: [], passengers: [], sources: [], settings: [], deletedIds: [] };
    let page: PullResponse | undefined;
    do {
      const response = await this.request.get(`${API_URL}/sync/pull`, {
        headers: { Authorization: `Bearer ${this.token}` },
        params: page ? { since: page.cursor } : {},
        failOnStatusCode: true,
      });
      page = (await response.json()) as PullResponse;
      for (const name of Object.keys(records) as (keyof Records)[])
        (records[name] as unknown[]).push(...page[name]);
    } while (page.hasMore);
    return records;
  }

  async pullTrips(): Promise<Trip[]> {
    return (await this.pullRecords()).trips;
  }

  /** Copies every record of `other`, so that a flow can change the demo data without affecting other flows. */
  async copyRecordsFrom(other: TestAccount): Promise<void> {
    const records = await other.pullRecords();
    for (const name of ['trips', 'passengers', 'sources'] as const)
      await this.pushRecords(name, records[name]);
    const { fieldTimestamps: _timestamps, updatedAt: _updatedAt, ...settings } = records.settings[0]!;
    await this.updateSettings(settings);
  }

  private async pushRecord(collection: CollectionName, fields: { id?: string }): Promise<string> {
    const record = { id: randomUUID(), updatedAt: new Date().toISOString(), ...fields };
    await this.pushRecords(collection, [record]);
    return record.id;
  }
}
