import type { ComponentType } from 'react';

export interface DateTimePickRequest {
  /** `date` keeps the time of day of `value`; `time` keeps its day. */
  mode: 'date' | 'time';
  value: Date;
  /** The label of the field being edited. */
  title: string;
}

export type DateTimePickResult = { kind: 'picked'; value: Date } | { kind: 'cancelled' };

export interface DateTimePickerHostProps {
  confirmLabel: string;
  cancelLabel: string;
  languageTag: string;
  colorScheme: 'light' | 'dark';
  colors: { background: string; text: string; accent: string };
}

export interface DateTimePicker {
  pick(request: DateTimePickRequest): Promise<DateTimePickResult>;
  /** Mount it once, after the navigator and inside the safe area provider. */
  Host: ComponentType<DateTimePickerHostProps>;
}
