import { useContext, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { AutocompleteInput } from 'react-native-autocomplete-input';

import { colors, radii, sizes, spacing } from '../theme';
import { Divider } from './Divider';
import { Field, type FieldMessages } from './Field';
import { FormScrollContext } from './formScroll';
import { InputBox, type InputBoxProps } from './InputBox';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

type AutocompleteFieldProps<Item> = FieldMessages &
  Omit<InputBoxProps, 'value' | 'onChange' | 'onChangeText' | 'isInvalid' | 'accessory'> & {
    /** The text in the input. */
    value: string;
    onChange: (text: string) => void;
    /** Listed from the first keystroke until one is selected. */
    suggestions: readonly Item[];
    getLabel: (item: Item) => string;
    getDescription?: (item: Item) => string | undefined;
    onSelect: (item: Item) => void;
    isLoading?: boolean;
    /** Shown while there are no suggestions, such as "No address found". */
    message?: string;
  };

export function AutocompleteField<Item>({
  label,
  hint,
  error,
  onChange,
  suggestions,
  getLabel,
  getDescription,
  onSelect,
  isLoading = false,
  message,
  ...inputProps
}: AutocompleteFieldProps<Item>) {
  const { t } = useTranslation();
  const formScroll = useContext(FormScrollContext);
  const viewRef = useRef<View>(null);
  const [isSearching, setIsSearching] = useState(false);
  const hasVisibleSuggestions = isSearching && suggestions.length > 0;
  const hasVisibleMessage = isSearching && !hasVisibleSuggestions && !isLoading && !!message;

  // The list opens below the input, where the keyboard would cover it.
  useEffect(() => {
    if (hasVisibleSuggestions && viewRef.current) {
      formScroll?.scrollToField(viewRef.current);
    }
  }, [hasVisibleSuggestions, formScroll]);

  function changeText(text: string): void {
    setIsSearching(true);
    onChange(text);
  }

  function selectItem(item: Item): void {
    setIsSearching(false);
    Keyboard.dismiss();
    onSelect(item);
  }

  function renderSuggestion({ item }: { item: Item }) {
    const description = getDescription?.(item);
    return (
      <Touchable onPress={() => selectItem(item)} style={styles.suggestion}>
        <ThemedText>{getLabel(item)}</ThemedText>
        {!!description && (
          <ThemedText variant="secondary" color="textMuted">
            {description}
          </ThemedText>
        )}
      </Touchable>
    );
  }

  const spinner = isLoading && (
    <ActivityIndicator
      aria-label={t('fields.searching')}
      color={colors.primary}
      style={styles.spinner}
    />
  );

  return (
    <View ref={viewRef} collapsable={false}>
      <Field label={label} hint={hasVisibleMessage ? message : hint} error={error}>
        <AutocompleteInput
          data={suggestions}
          hideResults={!isSearching}
          containerStyle={styles.container}
          inputContainerStyle={styles.inputContainer}
          renderTextInput={() => (
            <InputBox
              aria-label={label}
              autoCorrect={false}
              {...inputProps}
              onChangeText={changeText}
              isInvalid={!!error}
              accessory={spinner}
            />
          )}
          flatListProps={{
            renderItem: renderSuggestion,
            ItemSeparatorComponent: Divider,
            keyboardShouldPersistTaps: 'always',
            scrollEnabled: false,
            style: styles.list,
          }}
        />
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  // The library's own styles stretch the container on Android and float the list on iOS.
  container: { flex: undefined },
  inputContainer: { borderWidth: 0 },
  list: {
    position: 'relative',
    margin: 0,
    marginTop: spacing.xs,
    borderRadius: radii.control,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  suggestion: {
    justifyContent: 'center',
    minHeight: sizes.field,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: spacing.sm,
  },
  spinner: { marginRight: spacing.md },
});
