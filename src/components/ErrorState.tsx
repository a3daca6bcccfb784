import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CloudAlert} title={title ?? t('states.errorTitle')} message={message}>
      <Button label={t('actions.retry')} icon={RotateCw} isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
