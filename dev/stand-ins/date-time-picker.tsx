import { format, parse } from 'date-fns';
import type { FormEvent } from 'react';
import { Modal } from 'react-native';

import { createHostedDateTimePicker, type DateTimeDialogProps, type DateTimePicker } from '@/shared/device';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function DateTimeInputDialog(props: DateTimeDialogProps) {
  const { request, colors, colorScheme, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const inputFormat = INPUT_FORMATS[request.mode];
  const controlStyle = { font: 'inherit', minHeight: 44, padding: '0 12px' };

  function handleSubmit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    onConfirm(parse(String(new FormData(event.currentTarget).get('value')), inputFormat, request.value));
  }

  return (
    <Modal transparent aria-label={request.title} onRequestClose={onCancel}>
      <div style={{ flex: 1, display: 'grid', placeItems: 'center', background: 'rgba(0, 0, 0, 0.4)' }}>
        <form
          data-testid="date-time-picker"
          onSubmit={handleSubmit}
          style={{
            display: 'grid',
            gap: 12,
            width: 280,
            padding: 20,
            borderRadius: 16,
            font: '16px system-ui',
            background: colors.background,
            color: colors.text,
            colorScheme,
          }}
        >
          <label style={{ display: 'grid', gap: 8 }}>
            {request.title}
            <input
              required
              data-testid="date-time-input"
              name="value"
              type={request.mode}
              defaultValue={format(request.value, inputFormat)}
              style={controlStyle}
            />
          </label>
          <button type="submit" style={controlStyle}>
            {confirmLabel}
          </button>
          <button type="button" onClick={onCancel} style={controlStyle}>
            {cancelLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
}

export function createBrowserDateTimePicker(): DateTimePicker {
  return createHostedDateTimePicker(DateTimeInputDialog);
}
