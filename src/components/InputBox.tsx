import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, useState, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { colors, sizes, spacing, typography } from '../theme';
import { fieldStyles } from './fieldStyles';
import { IsInsideSheetContext } from './sheetContext';

export type InputBoxProps = Omit<TextInputProps, 'style'> & {
  icon?: LucideIcon;
  /** A control at the right edge. */
  accessory?: ReactNode;
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The bordered text input inside TextField, SearchField and AutocompleteField. */
export function InputBox({
  icon: Icon,
  accessory,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        fieldStyles.row,
        isFocused && fieldStyles.focused,
        isInvalid && fieldStyles.invalid,
        inputProps.editable === false && fieldStyles.disabled,
        style,
      ]}
    >
      {Icon && (
        <View style={styles.icon}>
          <Icon size={sizes.icon} color={colors.textMuted} />
        </View>
      )}
      <Input
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        {...(inputProps.returnKeyType === 'next' && FOCUS_NEXT_PROPS)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          !accessory && styles.endPadding,
        ]}
      />
      {accessory}
    </View>
  );
}

const FOCUS_NEXT_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

const INNER_HEIGHT = sizes.field - 2;

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start', height: INNER_HEIGHT, justifyContent: 'center' },
  // No lineHeight: on iOS it pushes single-line text off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: INNER_HEIGHT,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  endPadding: { paddingRight: spacing.cardPadding },
});
