import { fireEvent, screen } from '@testing-library/react-native';

import { setFontScale } from '@test/mocks/font-scale';
import { renderUi } from '@test/render-ui';

import { Banner, Button, ListRow, StackHeader } from '..';

beforeEach(() => setFontScale(2));

it('keeps the action of a Banner with large text', () => {
  const onPress = jest.fn();
  renderUi(<Banner icon="alert" title="Reminders are off" action={{ label: 'Open Settings', onPress }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

it('shows the value of a ListRow once with large text', () => {
  renderUi(<ListRow title="Theme" value="Dark" />);
  expect(screen.getAllByText('Dark')).toHaveLength(1);
});

it('limits the font scale of a header action', () => {
  renderUi(<StackHeader onBack={jest.fn()} actions={<Button label="Paste order" onPress={jest.fn()} />} />);
  expect(screen.getByText('Paste order')).toHaveProp('maxFontSizeMultiplier', 1.3);
});
