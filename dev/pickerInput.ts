import { DateTime } from 'luxon';

import type { DateTimeMode, DateTimePickerProps } from '../src/services';

/** The text input through which the preview's and Jest's pickers take a value. */
export const PICKER_INPUTS: Record<DateTimeMode, { label: string; type: string; format: string }> =
  {
    date: { label: 'Date', type: 'date', format: 'yyyy-MM-dd' },
    time: { label: 'Time', type: 'time', format: 'HH:mm' },
    datetime: { label: 'Date and time', type: 'datetime-local', format: "yyyy-MM-dd'T'HH:mm" },
  };

export function formatPickerText(value: Date, { mode, timezone }: DateTimePickerProps): string {
  return DateTime.fromJSDate(value, { zone: timezone }).toFormat(PICKER_INPUTS[mode].format);
}

export function parsePickerText(text: string, { mode, timezone }: DateTimePickerProps): DateTime {
  return DateTime.fromFormat(text, PICKER_INPUTS[mode].format, { zone: timezone });
}
