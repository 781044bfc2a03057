import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes';
import { renderUi } from '@test/render-ui';

import { Select, TextField, TimeField } from '..';

it('shows the error of a field in place of its warning', () => {
  renderUi(<TextField label="Flight" warning="Check this" error="Not a flight number" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Not a flight number');
  expect(screen.queryByText('Check this')).toBeNull();
});

describe('Select', () => {
  function openSelect(onChange = jest.fn()): void {
    const options = [
      { value: 'cash', label: 'Cash' },
      { value: 'card', label: 'Card' },
    ];
    renderUi(<Select label="Method" value="card" options={options} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Method' }));
  }

  it('marks the current option', () => {
    openSelect();
    expect(screen.getByRole('radio', { name: 'Card' })).toBeChecked();
  });

  it('reports the chosen option', () => {
    const onChange = jest.fn();
    openSelect(onChange);
    fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
    expect(onChange).toHaveBeenCalledWith('cash');
  });

  it('closes after a choice', () => {
    openSelect();
    fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
    expect(screen.queryByRole('radio')).toBeNull();
  });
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
