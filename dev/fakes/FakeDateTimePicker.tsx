import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services';
import { formatPickerText, parsePickerText } from '../pickerInput';

export const FAKE_PICKER_TEST_ID = 'date-time-picker';

/** Confirms as soon as its text changes. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return (
    <TextInput
      testID={FAKE_PICKER_TEST_ID}
      value={formatPickerText(props.value, props)}
      onChangeText={(text) => props.onConfirm(parsePickerText(text, props).toJSDate())}
    />
  );
}
