import { AGENCY, buildAgencyTrip } from '@test/builders/source-trips';
import { renderScreen } from '@test/render-screen';
import { pressButton, typeText } from '@test/user-actions';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { sourceCollection } from '@/entities/source';
import { tripCollection } from '@/entities/trip';
import { createChange, type LocalStore } from '@/shared/storage';

const NEW_ROUTE = { name: 'SourceEditor', params: {} } as const;
const EDIT_ROUTE = { name: 'SourceEditor', params: { sourceId: AGENCY.id } } as const;
const FLEET = { id: 'fleet', name: 'Everglow Fleet', type: 'fleet' } as const;
const TRIP = buildAgencyTrip('2027-01-05', { fare: 1000_00, commissionAmount: 100_00 });

const pressRadio = (name: string) => act(async () => fireEvent.press(screen.getByRole('radio', { name })));

function expectSources(store: LocalStore, expected: object[]) {
  return waitFor(() => expect([...store.getRecords(sourceCollection).values()]).toMatchObject(expected));
}

it('creates a source from loosely typed values', async () => {
  const { store } = await renderScreen(NEW_ROUTE);
  await typeText('Name', '  North   Dispatch ');
  await pressRadio('Dispatch group');
  await pressRadio('Percent');
  await typeText('Percent of the fare', '１２.５％');
  await typeText('Phone', '0912-345-678');
  await pressButton('Save');
  await expectSources(store, [
    { name: 'North Dispatch', type: 'dispatch_group', commissionPercent: 12.5, phone: '+886912345678' },
  ]);
});

it('rejects a commission above 100 percent', async () => {
  await renderScreen(EDIT_ROUTE, { sources: [{ ...AGENCY, commissionPercent: 10 }] });
  await typeText('Percent of the fare', '101');
  await pressButton('Save');
  expect(await screen.findByText('Enter a number from 0 to 100.')).toBeOnTheScreen();
});

it('refuses a new name that differs only in spacing, case and width', async () => {
  const { store } = await renderScreen(NEW_ROUTE, { sources: [AGENCY] });
  await typeText('Name', 'ｓｕｎｒｉｓｅtravel');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'That name already belongs to “Sunrise Travel”.',
  );
  await expectSources(store, [AGENCY]);
});

it('renames a source to another spelling of its own name', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, { sources: [AGENCY] });
  await typeText('Name', 'SUNRISE TRAVEL');
  await pressButton('Save');
  await expectSources(store, [{ name: 'SUNRISE TRAVEL' }]);
});

it('offers a merge for a rename to an existing name', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, { sources: [AGENCY, FLEET] });
  await typeText('Name', 'everglowfleet');
  await pressButton('Merge into “Everglow Fleet”');
  await pressButton('Merge');
  await expectSources(store, [{ mergedIntoId: FLEET.id }, FLEET]);
});

it('keeps an unsaved note in a merge', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, { sources: [AGENCY, FLEET] });
  await typeText('Name', FLEET.name);
  await typeText('Notes', 'Pays late');
  await pressButton('Merge into “Everglow Fleet”');
  await pressButton('Merge');
  await expectSources(store, [{ mergedIntoId: FLEET.id }, { notes: 'Pays late' }]);
});

it('separates merged sources on Undo', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, { sources: [{ ...AGENCY, notes: 'Pays late' }, FLEET] });
  await pressButton(/Merge into another source/);
  fireEvent.press(screen.getByRole('radio', { name: /Everglow/ }));
  await pressButton('Merge');
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));
  await expectSources(store, [{ mergedIntoId: null }, { notes: null }]);
});

it('keeps past trips when the commission changes', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, {
    sources: [{ ...AGENCY, commissionPercent: 10 }],
    trips: [TRIP],
  });
  const storedTrips = store.getRecords(tripCollection);
  await pressRadio('Fixed');
  await typeText('Amount per trip', '300');
  await pressButton('Save');
  await expectSources(store, [{ commissionPercent: null, commissionAmount: 300_00 }]);
  expect(store.getRecords(tripCollection)).toBe(storedTrips);
});

it('keeps a field that another phone changed during the edit', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, { sources: [AGENCY] });
  await typeText('Name', 'Sunrise Tours');
  await act(() => store.commit([createChange(sourceCollection, AGENCY.id, { notes: 'Pays late' })]));
  await pressButton('Save');
  await expectSources(store, [{ name: 'Sunrise Tours', notes: 'Pays late' }]);
});

it('archives a source', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, { sources: [AGENCY] });
  await pressButton(/^Archive/);
  await expectSources(store, [{ isArchived: true }]);
});

it('cannot delete a source whose merged source has a trip', async () => {
  await renderScreen(EDIT_ROUTE, {
    sources: [AGENCY, { ...FLEET, mergedIntoId: AGENCY.id }],
    trips: [{ ...TRIP, sourceId: FLEET.id }],
  });
  expect(screen.getByText('Has a trip, so can’t be deleted')).toBeOnTheScreen();
});

it('deletes a source together with those merged into it', async () => {
  const { store } = await renderScreen(EDIT_ROUTE, {
    sources: [AGENCY, { ...FLEET, mergedIntoId: AGENCY.id }],
  });
  await pressButton('Delete');
  await screen.findByText('Delete “Sunrise Travel”?');
  fireEvent.press(screen.getByLabelText('Delete'));
  await expectSources(store, []);
});
