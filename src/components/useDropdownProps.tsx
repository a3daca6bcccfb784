import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StatusBar, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing, typography } from '../theme';
import { CheckMark } from './CheckMark';
import type { FieldMessages } from './Field';
import { fieldStyles } from './fieldStyles';
import type { Option } from './option';
import { SearchField } from './SearchField';
import { ThemedText } from './ThemedText';

export type DropdownFieldProps<Value> = FieldMessages & {
  options: readonly Option<Value>[];
  placeholder?: string;
  isSearchable?: boolean;
  /** Shown in place of an empty list. */
  emptyMessage?: string;
  disabled?: boolean;
};

/** The react-native-element-dropdown props that SelectField and MultiSelectField share. */
export function useDropdownProps<Value extends string>(
  {
    label,
    error,
    options,
    placeholder,
    isSearchable = false,
    emptyMessage,
    disabled = false,
  }: DropdownFieldProps<Value>,
  selectedValues: readonly Value[],
  markShape: 'checkbox' | 'radio',
) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const selectedLabels = options
    .filter((option) => selectedValues.includes(option.value))
    .map((option) => option.label);

  return {
    // The library writes an index into each item, so it gets copies.
    data: options.map((option) => ({
      ...option,
      accessibleName: selectedValues.includes(option.value)
        ? t('fields.selectedOption', { label: option.label })
        : option.label,
    })),
    labelField: 'label' as const,
    valueField: 'value' as const,
    itemAccessibilityLabelField: 'accessibleName',
    testID: label,
    accessibilityLabel:
      selectedLabels.length > 0
        ? t('fields.labelWithValue', { label, value: selectedLabels.join(', ') })
        : label,
    placeholder: placeholder ?? t('fields.select'),
    disable: disabled,
    search: isSearchable,
    inverted: false,
    activeColor: colors.background,
    onFocus: Keyboard.dismiss,
    onChangeText: setQuery,
    style: [fieldStyles.box, !!error && fieldStyles.invalid, disabled && fieldStyles.disabled],
    containerStyle: styles.menu,
    placeholderStyle: [styles.text, styles.placeholder],
    selectedTextStyle: styles.text,
    flatListProps: {
      accessibilityLabel: undefined,
      ListEmptyComponent: (
        <ThemedText color="textMuted" style={styles.emptyMessage}>
          {emptyMessage ?? t('fields.noOptions')}
        </ThemedText>
      ),
    },
    renderRightIcon: () => (
      <View style={styles.chevron}>
        <ChevronDown size={sizes.icon} color={colors.textMuted} />
      </View>
    ),
    renderInputSearch: (onSearch: (text: string) => void) => (
      <SearchField
        value={query}
        onChange={onSearch}
        placeholder={t('actions.search')}
        style={styles.search}
      />
    ),
    renderItem: (option: Option<Value>, isSelected = false) => (
      <View role="option" aria-selected={isSelected} style={styles.option}>
        <ThemedText style={styles.optionLabel}>{option.label}</ThemedText>
        <CheckMark isChecked={isSelected} shape={markShape} />
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  // The padding is on the text and chevron because only they are inside the library's touch target.
  text: {
    ...typography.body,
    paddingLeft: spacing.cardPadding,
    paddingVertical: spacing.md,
    color: colors.text,
  },
  placeholder: { color: colors.textMuted },
  chevron: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  menu: {
    overflow: 'hidden',
    marginTop: spacing.xxs,
    marginBottom: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    // The library adds Android's status bar height to a position that, edge to edge, includes it.
    transform: [{ translateY: -(StatusBar.currentHeight ?? 0) }],
    ...shadows.floating,
  },
  search: { margin: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.sm,
  },
  optionLabel: { flex: 1 },
  emptyMessage: { padding: spacing.cardPadding },
});
