import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { type ComponentProps, useState } from 'react';
import { Keyboard } from 'react-native';

import { PickerField } from '../../components';
import { useTimeContext } from '../../hooks';
import { type DateTimeMode, useServices } from '../../services';
import { formatTime, formatWeekdayDate } from '../../utils';

const ICONS = { date: Calendar, time: Clock, datetime: CalendarClock };
const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

type DateTimeFieldProps = Omit<ComponentProps<typeof PickerField>, 'value' | 'icon' | 'onPress'> & {
  label: string;
  mode: DateTimeMode;
  /** By `mode`: `2027-01-12T19:00:00Z`, `2027-01-12` or `14:00`. Empty or null when unset. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Where the picker opens while `value` is unset, in the same format. Defaults to the next full hour. */
  initialValue?: string;
  minimumDate?: Date;
};

function serializeValue(picked: Date, mode: DateTimeMode, zone: string): string {
  const dateTime = DateTime.fromJSDate(picked, { zone }).setLocale('en-US').startOf('minute');
  return mode === 'datetime'
    ? dateTime.toUTC().toFormat("yyyy-MM-dd'T'HH:mm:ss'Z'")
    : dateTime.toFormat(VALUE_FORMATS[mode]);
}

/** Picks a date, a time of day or an instant in the organisation's timezone. */
export function DateTimeField({
  mode,
  value,
  onChange,
  initialValue,
  minimumDate,
  ...fieldProps
}: DateTimeFieldProps) {
  const { dateTimePicker: DateTimePicker } = useServices();
  const { timezone, now } = useTimeContext();
  const [isOpen, setIsOpen] = useState(false);
  // A time of day has no date, and UTC has no skipped hour that could shift it.
  const zone = mode === 'time' ? 'UTC' : timezone;

  function parseValue(text: string): Date {
    return DateTime.fromISO(text, { zone }).toJSDate();
  }

  function formatValue(text: string): string {
    const date = formatWeekdayDate(parseValue(text), { timezone: zone, now });
    const time = formatTime(parseValue(text), { timezone: zone });
    return { date, time, datetime: `${date}, ${time}` }[mode];
  }

  function getPickerValue(): Date {
    const current = DateTime.fromJSDate(now, { zone: timezone });
    const suggestion = mode === 'date' ? current : current.plus({ hours: 1 }).startOf('hour');
    return parseValue(
      value || initialValue || serializeValue(suggestion.toJSDate(), mode, timezone),
    );
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(picked: Date): void {
    setIsOpen(false);
    onChange(serializeValue(picked, mode, zone));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={ICONS[mode]}
        value={value && formatValue(value)}
        onPress={openPicker}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          label={fieldProps.label}
          value={getPickerValue()}
          timezone={zone}
          minimumDate={minimumDate}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
