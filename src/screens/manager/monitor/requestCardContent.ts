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

/** About what fits on one line beside the avatar and the badge. */
const MAX_TITLE_LENGTH = 22;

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

/** Skills that would wrap the title move to the subtitle. */
function buildSummary(row: MonitorRow, context: TimeContext): { title: string; subtitle: string } {
  const providerType = i18next.t(`providerTypes.${row.providerType}`);
  const skills = row.requiredSkills.join(', ');
  const title = joinDetails(providerType, skills);
  const schedule = formatSchedule(row, context);
  return title.length > MAX_TITLE_LENGTH
    ? { title: providerType, subtitle: `${skills}\n${schedule}` }
    : { title, subtitle: schedule };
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
    ...buildSummary(row, timeContext),
    badgeStatus: getBadgeStatus(row),
    isUrgent: row.urgency === 'urgent',
    ownerName: row.ownerName,
    hasProvider: row.providerName !== null,
    providerText: row.providerName ?? i18next.t(`manager:monitor.${noProviderKey}`),
    etaText: etaStatus.text,
    etaTone: etaStatus.tone,
  };
}
