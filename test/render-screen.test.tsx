import { act } from '@testing-library/react-native';

import { MINUTE_MS } from '@/shared/lib/time';

import { toInstant } from './builders/trip';
import { mockApi, respondWithError } from './mocks/api';
import { renderScreen, setCurrentTime } from './render-screen';

it('does not retry a failed sync on a timer', async () => {
  const push = 'POST /sync/push';
  const api = mockApi({ [push]: respondWithError(503) });
  setCurrentTime(toInstant('07:48'));
  await renderScreen({ name: 'SyncStatus' });

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(api.getRequests(push)).toHaveLength(1);
});
