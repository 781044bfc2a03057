import { mockAppState } from '@test/mocks/app-state';

import { appLifecycle } from './app-lifecycle';

it.each([
  ['active', ['foreground']],
  ['background', ['background']],
  ['inactive', []],
] as const)('reports the state %s as %j', (state, expected) => {
  const emitAppState = mockAppState();
  const listener = jest.fn();
  appLifecycle.subscribe(listener);
  emitAppState(state);
  expect(listener.mock.calls.flat()).toEqual(expected);
});
