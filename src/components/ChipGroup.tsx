import { toggleItem } from '../utils';
import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { Option } from './option';

type SingleSelection<Value> = {
  isMultiple?: false;
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

type MultipleSelection<Value> = {
  isMultiple: true;
  value: readonly Value[];
  onChange: (value: Value[]) => void;
};

type ChipGroupProps<Value> = (SingleSelection<Value> | MultipleSelection<Value>) & {
  options: readonly Option<Value>[];
  'aria-label': string;
  disabled?: boolean;
};

export function ChipGroup<Value extends string | number>(props: ChipGroupProps<Value>) {
  const selectedValues = props.isMultiple ? props.value : [props.value];

  function selectValue(value: Value): void {
    if (props.isMultiple) {
      props.onChange(toggleItem(props.value, value));
    } else {
      props.onChange(value);
    }
  }

  return (
    <ChipRow role={props.isMultiple ? 'group' : 'radiogroup'} aria-label={props['aria-label']}>
      {props.options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          role={props.isMultiple ? 'checkbox' : 'radio'}
          isSelected={selectedValues.includes(value)}
          disabled={props.disabled}
          onPress={() => selectValue(value)}
        />
      ))}
    </ChipRow>
  );
}
