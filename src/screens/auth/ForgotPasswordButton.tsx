import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';

type ForgotPasswordButtonProps = { getEmail: () => string };

export function ForgotPasswordButton({ getEmail }: ForgotPasswordButtonProps) {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('signIn.forgotPassword')}
      variant="text"
      size="compact"
      onPress={() => navigation.navigate('ForgotPassword', { email: getEmail() })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginVertical: -spacing.md },
});
