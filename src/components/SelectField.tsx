import { Dropdown } from 'react-native-element-dropdown';

import { Field } from './Field';
import type { Option } from './option';
import { useDropdownProps, type DropdownFieldProps } from './useDropdownProps';
import { VoiceOverOptions } from './VoiceOverOptions';

type SelectFieldProps<Value> = DropdownFieldProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string>({
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const selectedValues = value ? [value] : [];
  const dropdownProps = useDropdownProps(fieldProps, selectedValues, 'radio');
  return (
    <Field label={fieldProps.label} hint={fieldProps.hint} error={fieldProps.error}>
      <VoiceOverOptions
        {...fieldProps}
        selectedValues={selectedValues}
        markShape="radio"
        onSelect={onChange}
      >
        <Dropdown
          {...dropdownProps}
          autoScroll={false}
          value={value}
          onChange={(option: Option<Value>) => onChange(option.value)}
        />
      </VoiceOverOptions>
    </Field>
  );
}
