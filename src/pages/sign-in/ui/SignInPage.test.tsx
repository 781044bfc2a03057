import { act, fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/shared/ui';
import { createFakeServices } from '@test/fakes';
import { mockApi, respondWithError } from '@test/mocks/api';
import { renderAccountGate } from '@test/render-account-gate';
import { pressButton } from '@test/user-actions';

const REQUEST_CODE = 'POST /auth/code/request';
const VERIFY_CODE = 'POST /auth/code/verify';
const SESSION = { token: 'token', accountId: 'account', email: 'mei@example.com' };

let api: ReturnType<typeof mockApi>;

async function openSignIn(services = createFakeServices()) {
  renderAccountGate(<Text>Today</Text>, services);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

async function submitEmail(email = 'mei@example.com') {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send me a code' })));
}

async function typeCode(code: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Code'), code));
}

beforeEach(() => {
  jest.useFakeTimers();
  api = mockApi({
    [REQUEST_CODE]: () => '',
    [VERIFY_CODE]: () => SESSION,
    'POST /auth/social': () => SESSION,
  });
});
afterEach(() => jest.useRealTimers());

describe('the email step', () => {
  beforeEach(() => openSignIn());

  it('normalises an address typed in full width', async () => {
    await submitEmail(' Ｍei＠example。com ');
    expect(api.getRequests(REQUEST_CODE)[0]?.body).toEqual({ email: 'mei@example.com', locale: 'en' });
  });

  it('explains a malformed address without a request', async () => {
    await submitEmail('mei@example');
    expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
    expect(api.getRequests(REQUEST_CODE)).toEqual([]);
  });

  it.each([
    [/Can’t connect/, undefined],
    [/Too many tries/, respondWithError(429, 'rate_limited')],
    [/couldn’t send the email/, respondWithError(503, 'mail_unavailable')],
    [/Something went wrong/, respondWithError(502)],
  ])('shows %s when the request fails', async (message, handler) => {
    api.routes[REQUEST_CODE] = handler;
    await submitEmail();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    await openSignIn();
    await submitEmail();
  });

  it('offers one-time-code autofill', () => {
    expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('signs in as soon as six digits are entered', async () => {
    await typeCode('１２３ 456');
    expect(api.getRequests(VERIFY_CODE)[0]?.body.code).toBe('123456');
    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  it('shows "Code invalid" for a wrong code', async () => {
    api.routes[VERIFY_CODE] = respondWithError(401, 'code_invalid');
    await typeCode('111111');
    expect(screen.getByText('Code invalid')).toBeOnTheScreen();
  });

  it('does not spend an attempt when a seventh digit is deleted', async () => {
    await typeCode('1111112');
    await typeCode('111111');
    expect(api.getRequests(VERIFY_CODE)).toEqual([]);
  });

  it('disables resending at first', () => {
    expect(screen.getByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();
  });

  it('resends the code after 30 seconds', async () => {
    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send a new code' })));
    expect(api.getRequests(REQUEST_CODE)).toHaveLength(2);
  });

  it('keeps the typed address when going back', async () => {
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Use another email' })));
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('mei@example.com');
  });
});

describe('social sign-in', () => {
  beforeEach(async () => {
    const services = createFakeServices();
    services.device.socialProviders = ['google'];
    await openSignIn(services);
  });

  it('offers only the configured providers', () => {
    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });

  it('reports a refused ID token apart from the email field', async () => {
    api.routes['POST /auth/social'] = respondWithError(401, 'id_token_invalid');
    await pressButton('Continue with Google');
    expect(screen.getByText(/That sign-in didn’t work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).not.toHaveProp('aria-invalid', true);
  });

  it('exchanges the ID token for a session', async () => {
    fireEvent.press(screen.getByText('Continue with Google'));
    expect(await screen.findByText('Today')).toBeOnTheScreen();
    expect(api.getRequests('POST /auth/social')[0]?.body).toEqual({
      provider: 'google',
      idToken: 'id-token',
      nonce: 'nonce',
    });
  });
});
