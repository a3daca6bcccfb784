import X from 'lucide-react-native/icons/x';
import { type ComponentProps, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MultiSelect, type IMultiSelectRef } from 'react-native-element-dropdown';

import { spacing } from '../theme';
import { toggleItem } from '../utils';
import { Badge } from './Badge';
import { Button } from './Button';
import { Divider } from './Divider';
import { Field } from './Field';
import type { Option } from './option';
import { useDropdownProps, type DropdownFieldProps } from './useDropdownProps';
import { VoiceOverOptions } from './VoiceOverOptions';

type MultiSelectFieldProps<Value> = DropdownFieldProps<Value> & {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
  /** Overrides the appearance of a selected value's badge. */
  getBadgeProps?: (value: Value) => ComponentProps<typeof Badge>;
};

export function MultiSelectField<Value extends string>({
  value,
  onChange,
  getBadgeProps,
  ...fieldProps
}: MultiSelectFieldProps<Value>) {
  const { t } = useTranslation();
  const dropdownRef = useRef<IMultiSelectRef>(null);
  const dropdownProps = useDropdownProps(fieldProps, value, 'checkbox');
  const doneButton = (
    <>
      <Divider />
      <Button
        label={t('actions.done')}
        variant="text"
        size="compact"
        onPress={() => dropdownRef.current?.close()}
      />
    </>
  );

  return (
    <Field label={fieldProps.label} hint={fieldProps.hint} error={fieldProps.error}>
      <VoiceOverOptions
        {...fieldProps}
        selectedValues={value}
        markShape="checkbox"
        onSelect={(item) => onChange(toggleItem(value, item))}
      >
        <MultiSelect
          {...dropdownProps}
          ref={dropdownRef}
          inside
          value={[...value]}
          // The library types its result as string[], but returns only the options' own values.
          onChange={(values) => onChange(values as Value[])}
          flatListProps={{ ...dropdownProps.flatListProps, ListFooterComponent: doneButton }}
          renderSelectedItem={(option: Option<Value>) => (
            <View style={styles.selectedItem}>
              <Badge label={option.label} trailingIcon={X} {...getBadgeProps?.(option.value)} />
            </View>
          )}
        />
      </VoiceOverOptions>
    </Field>
  );
}

const styles = StyleSheet.create({
  selectedItem: {
    maxWidth: '100%',
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm + spacing.xxs,
  },
});
