import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../theme';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

/** The server refuses a longer search text. */
const MAX_LENGTH = 120;

type SearchFieldProps = {
  value: string;
  onChange: (value: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function SearchField({ value, onChange, style, ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <InputBox
      {...inputProps}
      role="searchbox"
      aria-label={inputProps.placeholder}
      icon={Search}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_LENGTH}
      accessory={
        value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t('actions.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
      style={[styles.box, style]}
    />
  );
}

const styles = StyleSheet.create({
  box: { backgroundColor: colors.surface },
});
