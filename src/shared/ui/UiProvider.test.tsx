import { StatusBar } from 'expo-status-bar';
import { StatusBar as NativeStatusBar } from 'react-native';

import { createFakeServices } from '@test/fakes';
import { renderUi } from '@test/render-ui';

function BrokenScreen(): never {
  throw new Error('Render failed');
}

afterEach(() => jest.restoreAllMocks());

it("lets the first screen's status bar override the theme's", () => {
  const pushStackEntry = jest.spyOn(NativeStatusBar, 'pushStackEntry');
  renderUi(<StatusBar style="light" />);
  expect(pushStackEntry).toHaveBeenLastCalledWith(expect.objectContaining({ barStyle: 'light-content' }));
});

it('hides the splash screen when the first render fails', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const hideSplash = jest.spyOn(services.screen, 'hideSplash');
  renderUi(<BrokenScreen />, services);
  expect(hideSplash).toHaveBeenCalled();
});
