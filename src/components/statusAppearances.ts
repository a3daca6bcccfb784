import type { ParseKeys } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CarFront from 'lucide-react-native/icons/car-front';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserSearch from 'lucide-react-native/icons/user-search';
import Zap from 'lucide-react-native/icons/zap';

import type { Tone } from '../theme';

type StatusAppearance = { labelKey: ParseKeys; tone: Tone; icon: LucideIcon };

/** The word, colour and icon of each timeliness, visit status and record status, and of urgency. */
export const STATUS_APPEARANCES = {
  late: { labelKey: 'timeliness.late', tone: 'danger', icon: ClockAlert },
  at_risk: { labelKey: 'timeliness.at_risk', tone: 'warning', icon: TriangleAlert },
  unfilled: { labelKey: 'timeliness.unfilled', tone: 'unfilled', icon: UserSearch },
  on_time: { labelKey: 'timeliness.on_time', tone: 'success', icon: CircleCheck },
  open: { labelKey: 'statuses.open', tone: 'neutral', icon: CircleDashed },
  accepted: { labelKey: 'statuses.accepted', tone: 'neutral', icon: CalendarCheck },
  en_route: { labelKey: 'statuses.en_route', tone: 'info', icon: CarFront },
  checked_in: { labelKey: 'statuses.checked_in', tone: 'info', icon: MapPinCheck },
  completed: { labelKey: 'statuses.completed', tone: 'success', icon: CheckCheck },
  cancelled: { labelKey: 'statuses.cancelled', tone: 'neutral', icon: Ban },
  expired: { labelKey: 'statuses.expired', tone: 'danger', icon: TimerOff },
  missed: { labelKey: 'statuses.missed', tone: 'danger', icon: CalendarX },
  urgent: { labelKey: 'urgency.urgent', tone: 'danger', icon: Zap },
  pending: { labelKey: 'recordStatuses.pending', tone: 'warning', icon: Hourglass },
  overdue: { labelKey: 'recordStatuses.overdue', tone: 'danger', icon: ClockAlert },
  fulfilled: { labelKey: 'recordStatuses.fulfilled', tone: 'success', icon: CircleCheck },
  declined: { labelKey: 'recordStatuses.declined', tone: 'neutral', icon: Ban },
} as const satisfies Record<string, StatusAppearance>;

export type BadgeStatus = keyof typeof STATUS_APPEARANCES;
