import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDateTimePicker } from './NativeDateTimePicker';

jest.mock('react-native-modal-datetime-picker', () => 'DateTimePickerModal');

function confirmDialog(mode, instant) {
  act(() => screen.UNSAFE_getByProps({ mode, isVisible: true }).props.onConfirm(new Date(instant)));
}

describe('NativeDateTimePicker', () => {
  it('opens on minimumDate when the value is earlier', () => {
    const minimumDate = new Date('2027-01-11T14:00:00Z');

    render(
      <NativeDateTimePicker
        mode="date"
        value={new Date('2027-01-08T05:00:00Z')}
        minimumDate={minimumDate}
      />,
    );

    expect(screen.UNSAFE_getByProps({ isVisible: true }).props.date).toEqual(minimumDate);
  });

  it("merges Android's date and time dialogs in the given timezone", () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const onConfirm = jest.fn();
    render(
      <NativeDateTimePicker
        mode="datetime"
        value={new Date('2027-01-11T15:00:00Z')}
        timezone="America/New_York"
        onConfirm={onConfirm}
      />,
    );

    confirmDialog('date', '2027-03-15T10:00:00-04:00');
    confirmDialog('time', '2027-01-11T21:30:00-05:00');

    expect(onConfirm).toHaveBeenCalledWith(new Date('2027-03-15T21:30:00-04:00'));
  });
});
