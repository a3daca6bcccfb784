import { t } from 'i18next';

import type { RecordStatus, RecordSummary, RecordType } from '../../api';
import {
  formatDate,
  formatTimestamp,
  formatWeekdayDate,
  getDayOffset,
  type TimeContext,
} from '../../utils';

export function getDisplayStatus({ status, isOverdue }: RecordSummary): RecordStatus | 'overdue' {
  return isOverdue ? 'overdue' : status;
}

export function formatRecordTypes(recordTypes: RecordType[]): string {
  return recordTypes.map((recordType) => t(`recordTypes.${recordType}`)).join(', ');
}

export function formatVisitReference(
  number: number,
  windowStart: string,
  context: TimeContext,
): string {
  return t('records:visitOn', { number, date: formatDate(windowStart, context) });
}

/** When a pending record request is due, or when an answered one was answered. */
export function formatProgress(record: RecordSummary, context: TimeContext): string {
  if (record.status !== 'pending') {
    const time = formatTimestamp(record.answeredAt ?? record.updatedAt, context);
    return t(`records:${record.status}`, { time });
  }
  const dayOffset = getDayOffset(record.dueDate, context);
  if (dayOffset < 0) {
    return t('records:overdue', { count: -dayOffset });
  }
  if (dayOffset <= 1) {
    return t(dayOffset === 0 ? 'records:dueToday' : 'records:dueTomorrow');
  }
  return t('records:due', { date: formatWeekdayDate(record.dueDate, context) });
}
