import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderUi } from '@test/render-ui';

import { Button, Stepper } from '..';

describe('Button', () => {
  it('ignores a second press while its handler is pending', () => {
    const save = jest.fn(() => new Promise(() => {}));
    renderUi(<Button label="Save" onPress={save} />);
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(save).toHaveBeenCalledTimes(1);
  });

  it('is enabled again after its handler resolves', async () => {
    renderUi(<Button label="Save" onPress={() => Promise.resolve()} />);
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });
});

describe('Stepper', () => {
  function renderStepper(value: number | null) {
    const onChange = jest.fn();
    renderUi(<Stepper label="Passengers" value={value} min={1} max={60} isClearable onChange={onChange} />);
    return onChange;
  }

  it('steps from unknown to the minimum', () => {
    const onChange = renderStepper(null);
    fireEvent.press(screen.getByRole('button', { name: 'Increase Passengers' }));
    expect(onChange).toHaveBeenCalledWith(1);
  });

  it('clears the value below the minimum', () => {
    const onChange = renderStepper(1);
    fireEvent.press(screen.getByRole('button', { name: 'Decrease Passengers' }));
    expect(onChange).toHaveBeenCalledWith(null);
  });

  it('stops at the maximum', () => {
    renderStepper(60);
    expect(screen.getByRole('button', { name: 'Increase Passengers' })).toBeDisabled();
  });
});
