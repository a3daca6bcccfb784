import type { Visit } from '../../../api';
import { i18next } from '../../../localization';
import { formatRelativeDay, getDayOffset, type TimeContext, toZonedDateTime } from '../../../utils';

/** An accepted visit is listed under "Now" from this long before its window. */
const CURRENT_LEAD_MIN = 60;
const EARLY_CHECK_IN_MIN = 30;

export type VisitPeriod = 'current' | 'today' | 'future';

export type VisitListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: VisitPeriod; key: string; visit: Visit };

export function getMinutesUntilWindow(visit: Visit, { timezone, now }: TimeContext): number {
  return toZonedDateTime(visit.windowStart, timezone)
    .diff(toZonedDateTime(now, timezone))
    .as('minutes');
}

export function isEarlyCheckIn(visit: Visit, context: TimeContext): boolean {
  return getMinutesUntilWindow(visit, context) > EARLY_CHECK_IN_MIN;
}

export function isInProgress(visit: Visit): boolean {
  return visit.status !== 'accepted';
}

export function getVisitPeriod(visit: Visit, context: TimeContext): VisitPeriod {
  if (isInProgress(visit) || getMinutesUntilWindow(visit, context) <= CURRENT_LEAD_MIN) {
    return 'current';
  }
  return getDayOffset(visit.windowStart, context) === 0 ? 'today' : 'future';
}

function getHeading(visit: Visit, period: VisitPeriod, context: TimeContext): string {
  return period === 'future'
    ? formatRelativeDay(visit.windowStart, context)
    : i18next.t(period === 'current' ? 'provider:visits.now' : 'provider:visits.laterToday');
}

/** Moves the visits in progress to the top and inserts headings. `visits` is ordered by window. */
export function buildVisitListItems(visits: Visit[], context: TimeContext): VisitListItem[] {
  const orderedVisits = [
    ...visits.filter(isInProgress),
    ...visits.filter((visit) => !isInProgress(visit)),
  ];
  const items: VisitListItem[] = [];
  let previousTitle = '';
  for (const visit of orderedVisits) {
    const period = getVisitPeriod(visit, context);
    const title = getHeading(visit, period, context);
    if (title !== previousTitle) {
      items.push({ type: 'heading', key: title, title });
      previousTitle = title;
    }
    items.push({ type: period, key: visit.id, visit });
  }
  return items;
}
