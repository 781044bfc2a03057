import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { buildCallLink, buildNavigationLink, buildSmsLink, type DevicePlatform } from '@/shared/device';

import { links } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

const platform = Platform.OS as DevicePlatform;
const ADDRESS = '台北 A&B';
const ENCODED_ADDRESS = '%E5%8F%B0%E5%8C%97%20A%26B';
const getOpenedUrls = () => jest.mocked(openURL).mock.calls.flat();

beforeEach(() => void jest.mocked(openURL).mockReset().mockResolvedValue(true));

it.each([
  ['apple', `https://maps.apple.com/?daddr=${ENCODED_ADDRESS}&dirflg=d`],
  [
    'google',
    Platform.select({
      ios: `comgooglemaps://?daddr=${ENCODED_ADDRESS}&directionsmode=driving`,
      android: `google.navigation:q=${ENCODED_ADDRESS}&mode=d`,
    }),
  ],
  ['waze', `waze://?q=${ENCODED_ADDRESS}&navigate=yes`],
] as const)('opens the %s map app', async (mapApp, expectedUrl) => {
  await links.openLink(buildNavigationLink(mapApp, ADDRESS, platform));
  expect(getOpenedUrls()).toEqual([expectedUrl]);
});

it.each([
  ['google', `https://www.google.com/maps/dir/?api=1&destination=${ENCODED_ADDRESS}&travelmode=driving`],
  ['waze', `https://waze.com/ul?q=${ENCODED_ADDRESS}&navigate=yes`],
] as const)('opens the HTTPS URL when %s is not installed', async (mapApp, expectedUrl) => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));
  await links.openLink(buildNavigationLink(mapApp, ADDRESS, platform));
  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('opens the dialler', async () => {
  await links.openLink(buildCallLink('+886912345678'));
  expect(getOpenedUrls()).toEqual(['tel:+886912345678']);
});

it("opens an SMS with the platform's body separator", async () => {
  await links.openLink(buildSmsLink('+886912345678', 'On my way', platform));
  expect(getOpenedUrls()).toEqual([
    Platform.select({
      ios: 'sms:+886912345678&body=On%20my%20way',
      android: 'sms:+886912345678?body=On%20my%20way',
    }),
  ]);
});

it('reports a link that no app handles', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No handler'));
  expect(await links.openLink(buildSmsLink('0912345678', '', platform))).toEqual({ kind: 'failed' });
});

it("opens the app's page in Settings", async () => {
  await links.openAppSettings();
  expect(openSettings).toHaveBeenCalled();
});

it('does not report a call that is cancelled at the prompt of iOS as a failure', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));
  const { kind } = await links.openLink(buildCallLink('+886912345678'));
  expect(kind).toBe(platform === 'ios' ? 'opened' : 'failed');
});
