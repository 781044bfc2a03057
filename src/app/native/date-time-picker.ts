import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import {
  createHostedDateTimePicker,
  type DateTimePicker,
  type DateTimePickRequest,
  type DateTimePickResult,
  mergeDateTimeSelection,
} from '@/shared/device';

import { IosDateTimeDialog } from './IosDateTimeDialog';

function openAndroidDialog(request: DateTimePickRequest): Promise<DateTimePickResult> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: request.mode,
      value: request.value,
      is24Hour: true,
      onValueChange: (_event, selection) =>
        resolve({ kind: 'picked', value: mergeDateTimeSelection(request, selection) }),
      onDismiss: () => resolve({ kind: 'cancelled' }),
      onError: reject,
    });
  });
}

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { pick: openAndroidDialog, Host: () => null }
    : createHostedDateTimePicker(IosDateTimeDialog);
}
