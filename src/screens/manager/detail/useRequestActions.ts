import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';

import { useReopenRequestMutation, type VisitDetail } from '../../../api';
import { openLink, type SheetAction } from '../../../components';
import { useIsOnline, useNow, useSession, useSubmit } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { buildPhoneUrl, isAfter } from '../../../utils';
import { type ActionName, getActionLayout } from './actionLayout';

export type SheetName =
  'more' | 'takeOver' | 'transfer' | 'release' | 'markMissed' | 'cancel' | 'cancelSeries';

export type RequestAction = SheetAction & { isLoading?: boolean };

export function useRequestActions(
  request: VisitDetail | undefined,
  openSheet: (sheetName: SheetName) => void,
): { footerActions: RequestAction[]; moreActions: RequestAction[] } {
  const { t } = useTranslation('manager');
  const navigation = useAppNavigation();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const now = useNow();
  const [reopenRequest] = useReopenRequestMutation();
  const reopening = useSubmit(
    (requestId: string) => reopenRequest({ requestId, body: {} }).unwrap(),
    { successMessage: t('detail.reopened') },
  );

  if (request === undefined) {
    return { footerActions: [], moreActions: [] };
  }
  const { id: requestId, patientPhone, providerPhone } = request;
  const needsNewWindow = request.status === 'expired' || !isAfter(request.windowStart, now);
  const definitions: Record<ActionName, Omit<RequestAction, 'label'>> = {
    callProvider: {
      icon: Phone,
      disabled: false,
      onPress: () => providerPhone && openLink(buildPhoneUrl(providerPhone)),
    },
    callPatient: {
      icon: Phone,
      disabled: false,
      onPress: () => openLink(buildPhoneUrl(patientPhone)),
    },
    edit: { icon: Pencil, onPress: () => navigation.navigate('EditRequest', { requestId }) },
    reopen: {
      icon: RotateCcw,
      isLoading: reopening.isSubmitting,
      onPress: () =>
        needsNewWindow
          ? navigation.navigate('ReopenRequest', { requestId })
          : reopening.submit(requestId),
    },
    requestRecords: {
      icon: FileText,
      onPress: () => navigation.navigate('RecordRequestForm', { visitRequestId: requestId }),
    },
    bookAgain: {
      icon: CalendarPlus,
      onPress: () => navigation.navigate('NewRequest', { copyFromRequestId: requestId }),
    },
    takeOver: { icon: UserCheck, onPress: () => openSheet('takeOver') },
    transfer: { icon: ArrowRightLeft, onPress: () => openSheet('transfer') },
    release: {
      icon: UserMinus,
      description: t('release.hint'),
      onPress: () => openSheet('release'),
    },
    markMissed: {
      icon: CalendarX,
      description: t('markMissed.hint'),
      isDestructive: true,
      onPress: () => openSheet('markMissed'),
    },
    cancel: { icon: Ban, isDestructive: true, onPress: () => openSheet('cancel') },
    cancelSeries: {
      icon: CalendarOff,
      description: t('cancelSeries.hint', { count: request.series?.remainingCount ?? 0 }),
      isDestructive: true,
      onPress: () => openSheet('cancelSeries'),
    },
  };

  function buildAction(name: ActionName): RequestAction {
    return { label: t(`actions.${name}`), disabled: !isOnline, ...definitions[name] };
  }

  const { footerNames, moreNames } = getActionLayout(request, user.id);
  return { footerActions: footerNames.map(buildAction), moreActions: moreNames.map(buildAction) };
}
