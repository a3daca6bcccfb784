import { Dropdown } from 'react-native-element-dropdown';

import { Field } from './Field';
import type { Option } from './option';
import { useDropdownProps, type DropdownFieldProps } from './useDropdownProps';

type SelectFieldProps<Value> = DropdownFieldProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function SelectField<Value extends string>({
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  const dropdownProps = useDropdownProps(fieldProps, value ? [value] : [], 'radio');
  return (
    <Field label={fieldProps.label} hint={fieldProps.hint} error={fieldProps.error}>
      <Dropdown
        {...dropdownProps}
        autoScroll={false}
        value={value}
        onChange={(option: Option<Value>) => onChange(option.value)}
      />
    </Field>
  );
}
