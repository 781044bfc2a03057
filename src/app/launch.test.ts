import { buildTrip } from '@test/builders/trip';
import { createFakeServices } from '@test/fakes';
import { renderScreen } from '@test/render-screen';
import { screen } from '@testing-library/react-native';

it('opens the trip of the reminder that launched the app', async () => {
  const trip = buildTrip({ notes: 'Meet at gate 2' });
  const services = createFakeServices();
  jest.spyOn(services.notifications, 'subscribeToTaps').mockImplementationOnce((listener) => {
    listener(trip.id);
    return () => {};
  });
  await renderScreen('Today', { trips: [trip], services });
  expect(await screen.findByText('Meet at gate 2')).toBeOnTheScreen();
});

it('opens Capture with the share that launched the app', async () => {
  const services = createFakeServices();
  services.device.receiveShare({ kind: 'text', text: 'shared order' });
  await renderScreen('Today', { services });
  expect(await screen.findByDisplayValue('shared order')).toBeOnTheScreen();
});
