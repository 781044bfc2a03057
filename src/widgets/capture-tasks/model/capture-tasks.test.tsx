import { buildCapture, buildExtractResponse, buildOrder } from '@test/builders/capture';
import { buildPullResponse, buildPushResponse } from '@test/builders/sync';
import { toInstant } from '@test/builders/trip';
import { createFakeServices } from '@test/fakes';
import { FAKE_IMAGE } from '@test/fakes/files';
import { mockApi, respondWithError } from '@test/mocks/api';
import { renderScreen, setCurrentTime } from '@test/render-screen';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { addCapture, captureCollection, type Capture } from '@/entities/capture';
import { createTripChange, createUnsavedTrip, tripCollection, type TripFields } from '@/entities/trip';
import type { Trip } from '@/shared/api';
import { MINUTE_MS } from '@/shared/lib/time';

const ORDER = {
  extracted: {
    pickupAt: new Date(toInstant('09:00')).toISOString(),
    originText: 'Beitou',
    destText: 'Xinyi',
    paxCount: 3,
    fare: '1000',
  },
};
const SYNC_ROUTES = {
  'POST /sync/push': () => buildPushResponse(),
  'GET /sync/pull': () => buildPullResponse({ trips: [{ id: 'draft', captureId: 'capture' } as Trip] }),
};

async function renderDraft(tripFields: Partial<TripFields> = {}, captureFields: Partial<Capture> = {}) {
  const api = mockApi();
  const services = createFakeServices();
  const capture = buildCapture({
    kind: 'image',
    text: null,
    extractionStatus: 'pending',
    draftTripId: 'draft',
    ...captureFields,
  });
  const { store } = await renderScreen(
    { name: 'Drafts' },
    {
      services,
      trips: [createUnsavedTrip('draft', { captureId: capture.id, ...tripFields })],
      sources: [{ id: 'fleet', name: 'Fleet', commissionPercent: 10 }],
      prepareStore: (seedStore) => addCapture(seedStore, services.files, capture, FAKE_IMAGE),
    },
  );
  const getCapture = () => store.getRecords(captureCollection).get(capture.id);
  async function reconnect(handler: (typeof api.routes)[string]) {
    api.routes['POST /extract'] = handler;
    act(() => services.device.setOnline(true));
    await waitFor(() =>
      expect(getCapture()?.extractionStatus !== 'pending' || getCapture()?.failureCode).toBeTruthy(),
    );
  }
  const editDraft = (fields: Partial<TripFields>) =>
    act(() => store.commit([createTripChange('draft', fields)]));
  return {
    api,
    services,
    store,
    getCapture,
    reconnect,
    editDraft,
    getDraft: () => store.getRecords(tripCollection).get('draft'),
  };
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => setCurrentTime(toInstant('07:00')));

describe('a pending draft', () => {
  it('is filled when the network returns, and stays listed until it is checked', async () => {
    const { reconnect, getDraft } = await renderDraft();
    await reconnect(() => buildExtractResponse(ORDER));
    expect(getDraft()).toMatchObject({ status: 'pending', pickupAt: toInstant('09:00'), paxCount: 3 });
    expect(screen.getByText('Filled in for you · check and confirm')).toBeOnTheScreen();
  });

  it('leaves the list once the driver edits the filled trip', async () => {
    const { reconnect, editDraft } = await renderDraft();
    await reconnect(() => buildExtractResponse(ORDER));
    await editDraft({ paxCount: 4 });
    expect(await screen.findByText('No drafts to finish')).toBeOnTheScreen();
  });

  it('is read against the time of its capture', async () => {
    const { api, reconnect } = await renderDraft();
    await reconnect(() => buildExtractResponse(ORDER));
    expect(api.getRequests('POST /extract')[0]?.body.get('capturedAt')).toBe(
      new Date(toInstant('06:00')).toISOString(),
    );
  });

  it('keeps a field empty that the driver cleared', async () => {
    const { reconnect, editDraft, getDraft } = await renderDraft();
    await editDraft({ paxCount: 2 });
    await editDraft({ paxCount: null });
    await reconnect(() => buildExtractResponse(ORDER));
    expect(getDraft()).toMatchObject({ paxCount: null, originText: 'Beitou' });
  });

  it('gets its source’s commission once the fare is known', async () => {
    const { reconnect, getDraft } = await renderDraft({ sourceId: 'fleet' });
    await reconnect(() => buildExtractResponse(ORDER));
    expect(getDraft()?.commissionAmount).toBe(10000);
  });

  it('takes no unchecked value after it was confirmed', async () => {
    const { reconnect, getDraft } = await renderDraft({ status: 'confirmed', pickupAt: toInstant('09:00') });
    await reconnect(() => buildExtractResponse(ORDER));
    expect(getDraft()?.paxCount).toBeNull();
  });

  it('leaves further orders waiting for review', async () => {
    const { reconnect } = await renderDraft();
    await reconnect(() => buildExtractResponse(ORDER, ORDER, ORDER));
    expect(screen.getByText('2 orders to review')).toBeOnTheScreen();
  });

  it('gives way to the review of a cancellation', async () => {
    const { reconnect, getDraft } = await renderDraft();
    await reconnect(() => buildExtractResponse({ intent: 'cancel', matchFields: { flightNo: 'CI5' } }));
    expect(getDraft()).toBeUndefined();
    expect(screen.getByText('1 order to review')).toBeOnTheScreen();
  });

  it('shows a permanent failure and is not sent again', async () => {
    const { api, reconnect } = await renderDraft();
    await reconnect(respondWithError(422, 'image_corrupt'));
    await advanceTime(2 * MINUTE_MS);
    expect(screen.getByText('This image is damaged')).toBeOnTheScreen();
    expect(api.getRequests('POST /extract')).toHaveLength(1);
  });

  it('stops after the fifth server failure', async () => {
    const { reconnect, getCapture } = await renderDraft({}, { failedAttemptCount: 4 });
    await reconnect(respondWithError(503, 'extraction_unavailable'));
    expect(getCapture()?.extractionStatus).toBe('failed');
  });

  it('is read again on request after it failed', async () => {
    const { api, getDraft } = await renderDraft(
      {},
      { extractionStatus: 'failed', failureCode: 'busy', failedAttemptCount: 5 },
    );
    api.routes['POST /extract'] = () => buildExtractResponse(ORDER);
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    await waitFor(() => expect(getDraft()?.paxCount).toBe(3));
  });
});

describe('the capture of a deleted trip', () => {
  async function deleteDraft(captureFields: Partial<Capture> = {}) {
    const setup = await renderDraft({}, { extractionStatus: 'none', ...captureFields });
    Object.assign(setup.api.routes, SYNC_ROUTES);
    act(() => setup.services.device.setOnline(true));
    await waitFor(() => expect(setup.store.state.getState().queuedEntryCount).toBe(0));
    await act(() => setup.store.commitDeletion(tripCollection, 'draft'));
    setup.api.routes['GET /sync/pull'] = () => buildPullResponse({ deletedIds: ['draft'] });
    return setup;
  }

  it('stays while the deletion can be undone', async () => {
    const { services } = await deleteDraft();
    await advanceTime(4000);
    expect(services.device.persistedFiles.size).toBe(1);
  });

  it('is removed with its file once the deletion has synced', async () => {
    const { services, getCapture } = await deleteDraft();
    await advanceTime(10_000);
    await waitFor(() => expect(getCapture()).toBeUndefined());
    expect(services.device.persistedFiles.size).toBe(0);
  });

  it('stays while one of its orders waits for review', async () => {
    const { getCapture } = await deleteDraft({ extractionStatus: 'done', orders: [buildOrder()] });
    await advanceTime(10_000);
    expect(getCapture()).toBeDefined();
  });
});

it('opens Capture with text that another app shares', async () => {
  const { services } = await renderScreen('Today');
  act(() => services.device.receiveShare({ kind: 'text', text: 'shared order' }));
  expect(await screen.findByDisplayValue('shared order')).toBeOnTheScreen();
});

it('opens Capture with the image that was picked while Android stopped the app', async () => {
  const services = createFakeServices();
  services.device.pendingImage = FAKE_IMAGE;
  await renderScreen('Today', { services });
  expect(await screen.findByRole('button', { name: 'Remove the image' })).toBeOnTheScreen();
});
