import { act, screen } from '@testing-library/react-native';

import { renderUi } from '@test/render-ui';

import { HighlightedText, ListScreen, Text } from '..';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps the text intact when highlight ranges overlap', () => {
  const ranges = [
    { start: 3, end: 9 },
    { start: 0, end: 5 },
  ];
  renderUi(<HighlightedText text="06:30 BR198" ranges={ranges} />);
  expect(screen.getByText('06:30 BR198')).toBeOnTheScreen();
});

it('mounts only the first items of a long ListScreen', async () => {
  const labels = Array.from({ length: 1000 }, (_, index) => `Trip ${index}`);
  renderUi(<ListScreen data={labels} renderItem={({ item }) => <Text>{item}</Text>} />);
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.getByText('Trip 0')).toBeOnTheScreen();
  expect(screen.queryByText('Trip 999')).toBeNull();
});
