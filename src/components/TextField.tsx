import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldMessages } from './Field';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { ThemedText } from './ThemedText';

export type TextFieldProps = FieldMessages &
  Omit<
    InputBoxProps,
    'value' | 'onChange' | 'onChangeText' | 'isInvalid' | 'accessory' | 'secureTextEntry'
  > & {
    value: string;
    onChange: (value: string) => void;
    /** Hides the text and adds a button that reveals it. */
    isPassword?: boolean;
    /** Shows a counter. Longer text is kept, not cut, for the form's validation to refuse. */
    characterLimit?: number;
  };

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  isPassword = false,
  characterLimit,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  const counter = characterLimit !== undefined && (
    <ThemedText
      variant="secondary"
      color="textMuted"
      tone={value.length > characterLimit ? 'danger' : undefined}
    >
      {t('fields.characterCount', { length: value.length, limit: characterLimit })}
    </ThemedText>
  );
  const passwordProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    accessory: (
      <IconButton
        variant="plain"
        icon={isRevealed ? EyeOff : Eye}
        label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <Field label={label} labelDetail={counter} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...(isPassword && passwordProps)}
        {...inputProps}
        value={value}
        onChangeText={onChange}
        isInvalid={!!error}
      />
    </Field>
  );
}
