import type { MonitorRow } from '../../api';
import { type BadgeStatus, STATUS_APPEARANCES } from '../../components';
import { i18next } from '../../localization';
import type { Tone } from '../../theme';
import {
  formatDuration,
  formatTime,
  formatTimestamp,
  getMinutesBetween,
  type Instant,
  isAfter,
  joinDetails,
  type TimeContext,
} from '../../utils';

/** The fields that a Monitor row and a request's detail have in common. */
type VisitProgress = Omit<MonitorRow, 'group' | 'patientInitials' | 'ownerName'>;

interface EtaStatus {
  text: string;
  /** Undefined when nothing needs attention. */
  tone: Tone | undefined;
}

export function getBadgeStatus(visit: VisitProgress): BadgeStatus {
  return visit.timeliness ?? (visit.missedReasonCode ? 'missed' : visit.status);
}

function formatInterval(start: Instant, end: Instant): string {
  return formatDuration(Math.max(1, getMinutesBetween(start, end)));
}

export function formatExpectedArrival(
  expectedArrivalAt: string,
  windowEnd: string,
  context: TimeContext,
): string {
  const key = isAfter(expectedArrivalAt, windowEnd) ? 'expectedAfterWindow' : 'expected';
  return i18next.t(`manager:eta.${key}`, { time: formatTime(expectedArrivalAt, context) });
}

/** The estimated arrival, unless it has passed without a check-in and so says nothing. */
function getPendingEstimate(visit: VisitProgress, { now }: TimeContext): string | null {
  const { status, expectedArrivalAt } = visit;
  return status === 'en_route' && expectedArrivalAt !== null && !isAfter(now, expectedArrivalAt)
    ? expectedArrivalAt
    : null;
}

function formatOverdue(visit: VisitProgress, { now }: TimeContext): string {
  return i18next.t('manager:eta.overdue', { duration: formatInterval(visit.windowEnd, now) });
}

function formatAccepted(visit: VisitProgress, context: TimeContext): string {
  if (visit.timeliness === 'on_time') {
    return i18next.t('statuses.accepted');
  }
  const notLeft = i18next.t('manager:eta.notLeft');
  if (visit.timeliness === 'late') {
    return joinDetails(notLeft, formatOverdue(visit, context));
  }
  const deadline = isAfter(visit.windowStart, context.now)
    ? i18next.t('manager:eta.startsIn', {
        duration: formatInterval(context.now, visit.windowStart),
      })
    : i18next.t('manager:eta.dueBy', { time: formatTimestamp(visit.windowEnd, context) });
  return joinDetails(notLeft, deadline);
}

function formatEnRoute(visit: VisitProgress, enRouteAt: string, context: TimeContext): string {
  const estimate = getPendingEstimate(visit, context);
  if (visit.timeliness === 'late') {
    const position = estimate
      ? i18next.t('manager:eta.expected', { time: formatTime(estimate, context) })
      : i18next.t('statuses.en_route');
    return joinDetails(position, formatOverdue(visit, context));
  }
  return estimate
    ? formatExpectedArrival(estimate, visit.windowEnd, context)
    : i18next.t('manager:eta.enRouteSince', { time: formatTimestamp(enRouteAt, context) });
}

function formatCheckedIn(visit: VisitProgress, checkedInAt: string, context: TimeContext): string {
  const text = i18next.t('manager:eta.checkedIn', { time: formatTimestamp(checkedInAt, context) });
  if (visit.timeliness !== 'late') {
    return text;
  }
  const cause = isAfter(checkedInAt, visit.windowEnd)
    ? i18next.t('manager:eta.lateBy', { duration: formatInterval(visit.windowEnd, checkedInAt) })
    : i18next.t('manager:eta.runningOver');
  return joinDetails(text, cause);
}

function formatEtaText(visit: VisitProgress, context: TimeContext): string {
  const { status, enRouteAt, checkedInAt, completedAt, missedReasonCode, offeredCount } = visit;
  if (status === 'open') {
    return offeredCount > 0
      ? i18next.t('manager:eta.offered', { offeredCount })
      : i18next.t('manager:eta.awaitingProvider');
  }
  if (status === 'expired') {
    return i18next.t('manager:eta.expired');
  }
  if (status === 'cancelled') {
    return missedReasonCode ? i18next.t(`missedReasons.${missedReasonCode}`) : '';
  }
  if (completedAt !== null) {
    return i18next.t('manager:eta.completed', { time: formatTimestamp(completedAt, context) });
  }
  if (checkedInAt !== null) {
    return formatCheckedIn(visit, checkedInAt, context);
  }
  return enRouteAt === null
    ? formatAccepted(visit, context)
    : formatEnRoute(visit, enRouteAt, context);
}

function getEtaTone(visit: VisitProgress, context: TimeContext): Tone | undefined {
  const badgeStatus = getBadgeStatus(visit);
  if (visit.status === 'completed') {
    return undefined;
  }
  if (badgeStatus !== 'on_time') {
    return STATUS_APPEARANCES[badgeStatus].tone;
  }
  const estimate = getPendingEstimate(visit, context);
  return estimate && isAfter(estimate, visit.windowEnd) ? 'warning' : undefined;
}

/** Formats the server's status, timeliness and timestamps; it never computes timeliness. */
export function getEtaStatus(visit: VisitProgress, context: TimeContext): EtaStatus {
  return { text: formatEtaText(visit, context), tone: getEtaTone(visit, context) };
}
