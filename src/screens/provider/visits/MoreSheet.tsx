import CalendarX from 'lucide-react-native/icons/calendar-x';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import type { Visit } from '../../../api';
import { ActionSheet, openLink, type SheetAction } from '../../../components';
import { useIsOnline } from '../../../hooks';
import { buildPhoneUrl } from '../../../utils';
import { isInProgress } from './visitSchedule';
import type { VisitSheetState } from './VisitSheets';

type MoreSheetProps = {
  visit: Visit;
  onClose: () => void;
  onOpenSheet: (sheet: VisitSheetState) => void;
};

export function MoreSheet({ visit, onClose, onOpenSheet }: MoreSheetProps) {
  const { t } = useTranslation('provider');
  const isOnline = useIsOnline();
  const { ownerName, ownerPhone } = visit;

  const actions: SheetAction[] = [];
  if (ownerPhone !== null) {
    actions.push({
      label: t('visits.callManager'),
      description: ownerName,
      icon: Phone,
      onPress: () => openLink(buildPhoneUrl(ownerPhone)),
    });
  }
  const endAction: SheetAction = isInProgress(visit)
    ? {
        label: t('visits.markMissed'),
        description: t('visits.markMissedDescription'),
        icon: CalendarX,
        onPress: () => onOpenSheet({ name: 'markMissed', visit }),
      }
    : {
        label: t('withdraw.action'),
        icon: Undo2,
        onPress: () => onOpenSheet({ name: 'withdraw', visit }),
      };
  actions.push({ ...endAction, isDestructive: true, disabled: !isOnline });

  return <ActionSheet isOpen onClose={onClose} title={visit.patientName} actions={actions} />;
}
