import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../../components';
import { useAppNavigation } from '../../../navigation';
import { useAssignedVisits } from '../queries';

type UnavailableNoticeProps = { requestId: string; onClose: () => void };

/** Says who has a request that is no longer open. An accept that timed out may have succeeded. */
export function UnavailableNotice({ requestId, onClose }: UnavailableNoticeProps) {
  const { t } = useTranslation(['provider', 'common']);
  const navigation = useAppNavigation();
  const isOwnVisit = useAssignedVisits().data?.items.some(({ id }) => id === requestId);

  function openVisit(): void {
    onClose();
    navigation.navigate('VisitDetail', { requestId });
  }

  return isOwnVisit ? (
    <>
      <Notice tone="success" icon={CircleCheck} message={t('accept.accepted')} />
      <Button label={t('accept.openVisit')} onPress={openVisit} />
    </>
  ) : (
    <>
      <Notice
        tone="warning"
        title={t('accept.unavailableTitle')}
        message={t('accept.unavailableMessage')}
      />
      <Button label={t('common:actions.close')} variant="secondary" onPress={onClose} />
    </>
  );
}
