import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes';
import { renderUi } from '@test/render-ui';

import { Select, TextField, TimeField } from '..';

it('shows the error of a field in place of its warning', () => {
  renderUi(<TextField label="Flight" warning="Check this" error="Not a flight number" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Not a flight number');
  expect(screen.queryByText('Check this')).toBeNull();
});

it('reports the option chosen in a Select', () => {
  const onChange = jest.fn();
  renderUi(
    <Select label="Method" value={null} options={[{ value: 'cash', label: 'Cash' }]} onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Method' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  expect(onChange).toHaveBeenCalledWith('cash');
});

describe('TimeField', () => {
  it('reports the picked time as a minute of the day', async () => {
    const services = createFakeServices();
    jest
      .spyOn(services.dateTimePicker, 'pick')
      .mockResolvedValue({ kind: 'picked', value: new Date(2027, 0, 15, 6, 30) });
    const onChange = jest.fn();
    renderUi(<TimeField label="Pick-up time" value={null} onChange={onChange} />, services);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Pick-up time' })));
    expect(onChange).toHaveBeenCalledWith(390);
  });

  it('treats midnight as a value', () => {
    renderUi(<TimeField label="Pick-up time" value={0} onChange={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Pick-up time' })).toHaveAccessibilityValue({ text: '00:00' });
  });
});
