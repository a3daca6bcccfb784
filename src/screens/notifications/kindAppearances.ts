import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Car from 'lucide-react-native/icons/car';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Hand from 'lucide-react-native/icons/hand';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { NotificationKind } from '../../api';
import { STATUS_APPEARANCES } from '../../components';
import type { Tone } from '../../theme';

export const KIND_APPEARANCES: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  request_offered: { icon: CalendarPlus, tone: 'info' },
  request_offered_directly: { icon: Hand, tone: 'info' },
  request_cancelled: { icon: CalendarX, tone: 'danger' },
  provider_released: { icon: UserMinus, tone: 'danger' },
  record_requested: { icon: FileText, tone: 'info' },
  request_accepted: { icon: UserCheck, tone: 'success' },
  provider_withdrew: { icon: UserMinus, tone: 'warning' },
  provider_deactivated: { icon: UserMinus, tone: 'warning' },
  request_transferred: { icon: ArrowRightLeft, tone: 'info' },
  request_unfilled: STATUS_APPEARANCES.unfilled,
  request_at_risk: STATUS_APPEARANCES.at_risk,
  request_late: STATUS_APPEARANCES.late,
  request_expired: STATUS_APPEARANCES.expired,
  arrival_delayed: { icon: Car, tone: 'warning' },
  record_fulfilled: { icon: FileCheck, tone: 'success' },
  record_declined: { icon: FileX, tone: 'warning' },
  visit_missed: STATUS_APPEARANCES.missed,
};
