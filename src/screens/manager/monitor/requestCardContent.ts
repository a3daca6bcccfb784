import type { MonitorRow } from '../../../api';
import type { BadgeStatus } from '../../../components';
import { i18next } from '../../../localization';
import type { Tone } from '../../../theme';
import {
  formatDayWindow,
  formatDuration,
  formatWindow,
  getDayOffset,
  joinDetails,
  type TimeContext,
} from '../../../utils';
import { getBadgeStatus, getEtaStatus } from '../visitStatus';

/** Primitives only, so that a memoised card renders again only when what it shows changes. */
export interface RequestCardContent {
  requestId: string;
  requestNumber: number;
  isNumberShown: boolean;
  patientInitials: string;
  title: string;
  subtitle: string;
  badgeStatus: BadgeStatus;
  isUrgent: boolean;
  /** Null for the user's own request. */
  ownerName: string | null;
  hasProvider: boolean;
  providerText: string;
  etaText: string;
  etaTone: Tone | undefined;
}

interface ContentOptions {
  timeContext: TimeContext;
  isNumberShown: boolean;
}

export function buildRequestCardContent(
  row: MonitorRow,
  { timeContext, isNumberShown }: ContentOptions,
): RequestCardContent {
  const isToday = getDayOffset(row.windowStart, timeContext) === 0;
  const formatRange = isToday ? formatWindow : formatDayWindow;
  const etaStatus = getEtaStatus(row, timeContext);
  const noProviderKey = row.status === 'open' ? 'noProviderYet' : 'noProvider';
  return {
    requestId: row.id,
    requestNumber: row.number,
    isNumberShown,
    patientInitials: row.patientInitials,
    title: joinDetails(
      i18next.t(`providerTypes.${row.providerType}`),
      row.requiredSkills.join(', '),
    ),
    subtitle: joinDetails(
      formatRange(row.windowStart, row.windowEnd, timeContext),
      formatDuration(row.durationMin),
    ),
    badgeStatus: getBadgeStatus(row),
    isUrgent: row.urgency === 'urgent',
    ownerName: row.ownerName,
    hasProvider: row.providerName !== null,
    providerText: row.providerName ?? i18next.t(`manager:monitor.${noProviderKey}`),
    etaText: etaStatus.text,
    etaTone: etaStatus.tone,
  };
}
