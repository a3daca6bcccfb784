import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type MatchingProvider, useAskProviderMutation } from '../../../api';
import { Badge, Button } from '../../../components';
import { useSubmit } from '../../../hooks';

type AskButtonProps = { requestId: string; provider: MatchingProvider };

export function AskButton({ requestId, provider }: AskButtonProps) {
  const { t } = useTranslation('manager');
  const { id: providerId, displayName } = provider;
  const [askProvider] = useAskProviderMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(
    () => askProvider({ requestId, directOfferInput: { providerId } }).unwrap(),
    { successMessage: t('candidates.askDone', { displayName }) },
  );

  if (provider.isAsked) {
    return <Badge label={t('candidates.asked')} tone="info" icon={Check} />;
  }
  return (
    <Button
      label={t('candidates.ask')}
      aria-label={t('candidates.askProvider', { displayName })}
      variant="secondary"
      size="compact"
      isLoading={isSubmitting}
      disabled={isDisabled}
      onPress={submit}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 64 },
});
