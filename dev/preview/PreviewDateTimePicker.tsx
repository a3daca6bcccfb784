import { type ReactElement, useState } from 'react';
import { Modal } from 'react-native';

import { Button, ThemedText } from '../../src/components';
import type { DateTimePickerProps } from '../../src/services';
import { formatPickerText, parsePickerText, PICKER_INPUTS } from '../pickerInput';

export function PreviewDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, label, value, minimumDate, onConfirm, onCancel } = props;
  const [text, setText] = useState(() => formatPickerText(value, props));
  const pickedValue = parsePickerText(text, props);

  return (
    <Modal transparent aria-label={label} onRequestClose={onCancel}>
      <div className="picker-backdrop">
        <div className="picker">
          <ThemedText variant="heading">{label}</ThemedText>
          <input
            type={PICKER_INPUTS[mode].type}
            aria-label={PICKER_INPUTS[mode].label}
            min={minimumDate && formatPickerText(minimumDate, props)}
            value={text}
            onChange={(event) => setText(event.target.value)}
          />
          <Button
            label="Done"
            disabled={!pickedValue.isValid}
            onPress={() => onConfirm(pickedValue.toJSDate())}
          />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </div>
      </div>
    </Modal>
  );
}
