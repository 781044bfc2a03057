import { set } from 'date-fns/set';
import type { ComponentType } from 'react';
import { createStore, useStore } from 'zustand';

import type {
  DateTimePicker,
  DateTimePickerHostProps,
  DateTimePickRequest,
  DateTimePickResult,
} from './date-time-picker';

export interface DateTimeDialogProps extends DateTimePickerHostProps {
  request: DateTimePickRequest;
  onConfirm(selection: Date): void;
  onCancel(): void;
}

interface PendingPick {
  id: number;
  request: DateTimePickRequest;
  resolve(result: DateTimePickResult): void;
}

/** Takes from `selection` only the part that the request edits, and drops the seconds. */
export function mergeDateTimeSelection({ mode, value }: DateTimePickRequest, selection: Date): Date {
  const [day, time] = mode === 'date' ? [selection, value] : [value, selection];
  return set(day, { hours: time.getHours(), minutes: time.getMinutes(), seconds: 0, milliseconds: 0 });
}

/** Gives a picker that is a component the promise API of a system dialog. */
export function createHostedDateTimePicker(Dialog: ComponentType<DateTimeDialogProps>): DateTimePicker {
  const store = createStore<{ pendingPick: PendingPick | null }>(() => ({ pendingPick: null }));
  let nextId = 0;

  function finishPick(result: DateTimePickResult): void {
    store.getState().pendingPick?.resolve(result);
    store.setState({ pendingPick: null });
  }

  function Host(props: DateTimePickerHostProps) {
    const { pendingPick } = useStore(store);
    if (pendingPick === null) return null;
    const { id, request } = pendingPick;
    return (
      <Dialog
        {...props}
        key={id}
        request={request}
        onConfirm={(selection) =>
          finishPick({ kind: 'picked', value: mergeDateTimeSelection(request, selection) })
        }
        onCancel={() => finishPick({ kind: 'cancelled' })}
      />
    );
  }

  function pick(request: DateTimePickRequest): Promise<DateTimePickResult> {
    finishPick({ kind: 'cancelled' });
    return new Promise((resolve) => store.setState({ pendingPick: { id: nextId++, request, resolve } }));
  }

  return { pick, Host };
}
