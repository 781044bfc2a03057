import assert from 'node:assert/strict';

import { tripCollection } from './collections';
import { Driver } from './driver';
import { ExpectedState } from './expected-state';
import { createFaultyBaseUrl, Faults } from './faults';
import { createPhone, type Phone } from './phone';
import { Random } from './random';
import { createAccount, createBackup, createClient } from './server';

const PHONE_COUNT = 3;
const PHASE_STEP_COUNT = 14;
const MAX_CLOCK_SKEW_MS = 2 * 24 * 60 * 60 * 1000;
const RESTORE_PROBABILITY = 0.25;
const MAX_DRAIN_ROUNDS = 20;

function listActions(driver: Driver): ((phone: Phone) => Promise<void>)[] {
  const editTrip = (phone: Phone) => driver.editTrip(phone);
  const sync = (phone: Phone) => phone.engine.sync();
  return [
    ...[editTrip, editTrip, editTrip, editTrip, sync, sync, sync],
    (phone) => driver.createTrip(phone),
    (phone) => driver.deleteTrip(phone),
    (phone) => driver.resolveRejections(phone),
    (phone) => phone.store.loadHistory(),
    (phone) => phone.restart(),
  ];
}

/** Syncs without faults until the queue is empty. The restart releases deletions held for undo. */
async function drainQueue(phone: Phone, driver: Driver): Promise<void> {
  phone.faults.isEnabled = false;
  await phone.restart();
  for (let round = 0; round < MAX_DRAIN_ROUNDS; round++) {
    await phone.engine.sync();
    assert.equal(phone.engine.state.getState().failure, null, 'A sync without faults failed');
    if (phone.store.state.getState().queuedEntryCount === 0) return;
    await driver.resolveRejections(phone);
  }
  assert.fail(`The queue is not empty after ${MAX_DRAIN_ROUNDS} syncs`);
}

async function assertConvergence(phones: Phone[], expected: ExpectedState): Promise<void> {
  for (const { store, engine } of phones) {
    await engine.sync();
    await store.loadHistory();
    expected.assertMatches(store);
  }
  const [firstTrips, ...otherTrips] = phones.map(({ store }) => store.getRecords(tripCollection));
  for (const trips of otherTrips) assert.deepEqual(trips, firstTrips, 'Two phones differ');
}

/** Throws if the phones do not converge on the acknowledged edits. Adds the injected faults to `counts`. */
export async function runSimulation(serverUrl: string, seed: number, counts: Record<string, number>) {
  const random = new Random(seed);
  const expected = new ExpectedState();
  const driver = new Driver(random, expected);
  const unexpectedErrors: unknown[] = [];
  let account = await createAccount(serverUrl);

  const phones: Phone[] = [];
  for (let index = 0; index < PHONE_COUNT; index++) {
    const faults = new Faults(random, counts);
    const client = createClient(
      createFaultyBaseUrl(`phone-${index}`, faults, serverUrl),
      () => account.token,
    );
    const clockSkewMs = Math.round((random.nextFraction() * 2 - 1) * MAX_CLOCK_SKEW_MS);
    const phone = await createPhone({
      accountId: account.accountId,
      client,
      faults,
      clockSkewMs,
      unexpectedErrors,
    });
    faults.onRequest = () => driver.editTrip(phone);
    phones.push(phone);
  }

  async function runPhase(): Promise<void> {
    const actions = listActions(driver);
    for (let step = 0; step < PHASE_STEP_COUNT; step++) {
      await random.pickItem(actions)?.(random.pickItem(phones) as Phone);
    }
    await Promise.all(phones.map(({ engine }) => engine.sync()));
  }

  try {
    for (const phone of phones) await driver.createTrip(phone);
    await runPhase();
    const backup = random.nextBoolean(RESTORE_PROBABILITY) && (await createBackup(serverUrl, account.token));
    await runPhase();
    if (backup) counts.restores = (counts.restores ?? 0) + 1;
    account = backup || account;
    await runPhase();

    for (const phone of phones) await drainQueue(phone, driver);
    await assertConvergence(phones, expected);
    assert.deepEqual(unexpectedErrors, []);
  } finally {
    await Promise.all(phones.map((phone) => phone.stop()));
  }
}
