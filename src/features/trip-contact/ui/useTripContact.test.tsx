import { toInstant } from '@test/builders/trip';
import { setCurrentTime } from '@test/render-screen';
import { openTripDetail } from '@test/trip-detail';
import { pressButton } from '@test/user-actions';
import { fireEvent, screen } from '@testing-library/react-native';

beforeEach(() => setCurrentTime(toInstant('07:48')));

it('asks for the stop to navigate to during a trip with stops', async () => {
  const { services } = await openTripDetail({
    status: 'in_progress',
    stops: [{ text: 'Linkou', lat: null, lng: null }],
  });
  await pressButton('Navigate');
  await pressButton(/Linkou/, 'Navigate to');
  expect(services.device.openedUrls).toEqual(['https://maps.apple.com/?daddr=Linkou&dirflg=d']);
});

it('writes a ready text in the chosen language', async () => {
  const { services } = await openTripDetail();
  await pressButton('Message');
  fireEvent.press(screen.getByRole('radio', { name: '繁體中文' }));
  await pressButton(/I have arrived/);
  expect(services.device.openedUrls.map(decodeURIComponent)).toEqual([
    'sms:+886912345678&body=您好，我是您的司機，已經抵達上車地點。',
  ]);
});

it('reports a link that no app opens', async () => {
  const { services } = await openTripDetail();
  jest.spyOn(services.links, 'openLink').mockResolvedValue({ kind: 'failed' });
  await pressButton('Call');
  expect(await screen.findByText('Couldn’t start the call on this device.')).toBeOnTheScreen();
});

it('disables Call without a phone number', async () => {
  await openTripDetail({ passengerId: null });
  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});
