import type { LucideIcon } from 'lucide-react-native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Download from 'lucide-react-native/icons/download';
import Eye from 'lucide-react-native/icons/eye';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import KeyRound from 'lucide-react-native/icons/key-round';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserSearch from 'lucide-react-native/icons/user-search';
import UserX from 'lucide-react-native/icons/user-x';

import type { AccessAction } from '../../api';

export const ACTION_ICONS: Record<AccessAction, LucideIcon> = {
  request_viewed: Eye,
  visits_listed: List,
  patients_suggested: UserSearch,
  records_listed: List,
  record_viewed: FileText,
  photos_viewed: Image,
  visits_exported: Download,
  signed_in: LogIn,
  sign_in_failed: ShieldAlert,
  password_changed: KeyRound,
  invite_sent: Mail,
  invite_shared: Link,
  invite_revoked: MailX,
  skills_verified: BadgeCheck,
  skill_list_changed: ListChecks,
  check_in_radius_changed: LocateFixed,
  admin_granted: ShieldCheck,
  admin_revoked: ShieldOff,
  member_deactivated: UserX,
  member_reactivated: UserCheck,
  account_closed: UserX,
  requests_transferred: ArrowRightLeft,
};
