import type { MonitorRow } from '../../../api';
import type { BadgeStatus } from '../../../components';
import { i18next } from '../../../localization';
import type { Tone } from '../../../theme';
import {
  formatDuration,
  formatRelativeDay,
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

/** A day other than today gets a line of its own, so that the window does not break in two. */
function formatSchedule(row: MonitorRow, context: TimeContext): string {
  const { windowStart, windowEnd, durationMin } = row;
  const times = joinDetails(
    formatWindow(windowStart, windowEnd, context),
    formatDuration(durationMin),
  );
  return getDayOffset(windowStart, context) === 0
    ? times
    : `${formatRelativeDay(windowStart, context)}\n${times}`;
}

export function buildRequestCardContent(
  row: MonitorRow,
  { timeContext, isNumberShown }: ContentOptions,
): RequestCardContent {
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
    subtitle: formatSchedule(row, timeContext),
    badgeStatus: getBadgeStatus(row),
    isUrgent: row.urgency === 'urgent',
    ownerName: row.ownerName,
    hasProvider: row.providerName !== null,
    providerText: row.providerName ?? i18next.t(`manager:monitor.${noProviderKey}`),
    etaText: etaStatus.text,
    etaTone: etaStatus.tone,
  };
}
