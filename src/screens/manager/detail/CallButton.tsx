import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { IconButton, openLink } from '../../../components';
import { buildPhoneUrl } from '../../../utils';

type CallButtonProps = { displayName: string; phone: string | null };

export function CallButton({ displayName, phone }: CallButtonProps) {
  const { t } = useTranslation('manager');
  if (phone === null) {
    return null;
  }
  return (
    <IconButton
      variant="success"
      icon={Phone}
      label={t('detail.call', { displayName })}
      onPress={() => openLink(buildPhoneUrl(phone))}
    />
  );
}
