import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';

import type { VisitDetail } from '../../../api';
import { Notice, STATUS_APPEARANCES } from '../../../components';
import { useSession } from '../../../hooks';

type StatusNoticeProps = { request: VisitDetail };

/** Says what to do next when the request will not move on by itself. */
export function StatusNotice({ request }: StatusNoticeProps) {
  const { t } = useTranslation(['manager', 'common']);
  const { user } = useSession();
  const { ownerName, missedReasonCode } = request;

  if (request.ownerId !== user.id) {
    return (
      <Notice
        tone="info"
        icon={BriefcaseBusiness}
        title={t('notices.colleagueTitle', { ownerName })}
        message={t('notices.colleague')}
      />
    );
  }
  if (missedReasonCode) {
    return (
      <Notice
        tone="danger"
        icon={STATUS_APPEARANCES.missed.icon}
        title={t('notices.missedTitle')}
        message={t('notices.missed')}
      />
    );
  }
  if (request.status === 'expired') {
    return (
      <Notice
        tone="danger"
        icon={STATUS_APPEARANCES.expired.icon}
        title={t('notices.expiredTitle')}
        message={t('notices.expired')}
      />
    );
  }
  if (request.allowedActions.includes('reopen')) {
    return (
      <Notice
        tone="warning"
        icon={UserX}
        title={t('notices.reopenTitle')}
        message={t('notices.reopen')}
      />
    );
  }
  return null;
}
