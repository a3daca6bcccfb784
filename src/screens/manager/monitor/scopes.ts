import type { MonitorScope } from '../../../api';
import { getDayOffset, type TimeContext } from '../../../utils';

export const SCOPES: MonitorScope[] = ['today', 'week', 'all'];

const WEEK_DAY_COUNT = 7;

/** The narrowest scope that lists a request whose window starts at a future `windowStart`. */
export function getNarrowestScope(windowStart: string, context: TimeContext): MonitorScope {
  const dayOffset = getDayOffset(windowStart, context);
  if (dayOffset <= 0) {
    return 'today';
  }
  return dayOffset < WEEK_DAY_COUNT ? 'week' : 'all';
}
