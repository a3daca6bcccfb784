import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '../types';

function PickerDialog({
  mode,
  value,
  timezone,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  // The library resets the selection whenever `date` changes. Given an earlier `date`,
  // iOS shows `minimumDate` but confirms `date`.
  const [initialValue] = useState(minimumDate && value < minimumDate ? minimumDate : value);
  return (
    <DateTimePickerModal
      isVisible
      mode={mode}
      date={initialValue}
      timeZoneName={timezone}
      minimumDate={minimumDate}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

/**
 * Android has separate date and time dialogs. The library's `datetime` mode merges
 * their results in the device's timezone, which can shift the day in `timezone`.
 */
function DateThenTimeDialogs(props: DateTimePickerProps): ReactElement {
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  if (pickedDate === null) {
    return <PickerDialog {...props} key="date" mode="date" onConfirm={setPickedDate} />;
  }

  const confirmTime = (pickedTime: Date): void => {
    const zone = props.timezone;
    const { hour, minute } = DateTime.fromJSDate(pickedTime, { zone });
    props.onConfirm(DateTime.fromJSDate(pickedDate, { zone }).set({ hour, minute }).toJSDate());
  };
  return (
    <PickerDialog
      {...props}
      key="time"
      mode="time"
      minimumDate={undefined}
      onConfirm={confirmTime}
    />
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' && props.mode === 'datetime' ? (
    <DateThenTimeDialogs {...props} />
  ) : (
    <PickerDialog {...props} />
  );
}
