import { t } from 'i18next';

import type { RecordCounts, RecordSummary } from '../../../api';

export type RecordRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'record'; key: string; record: RecordSummary };

function getSectionTitle(record: RecordSummary, counts: RecordCounts | undefined): string {
  if (record.status !== 'pending') {
    return t('records:list.answered');
  }
  const title = t(record.isOverdue ? 'recordStatuses.overdue' : 'recordStatuses.pending');
  if (counts === undefined) {
    return title;
  }
  const count = record.isOverdue ? counts.overdueCount : counts.pendingCount - counts.overdueCount;
  return t('records:list.sectionWithCount', { title, count });
}

/** Puts a heading before each section. The server sends `records` in section order. */
export function buildRecordRows(
  records: RecordSummary[],
  counts: RecordCounts | undefined,
): RecordRow[] {
  const rows: RecordRow[] = [];
  let previousTitle = '';
  for (const record of records) {
    const title = getSectionTitle(record, counts);
    if (title !== previousTitle) {
      rows.push({ type: 'heading', key: `heading-${record.id}`, title });
      previousTitle = title;
    }
    rows.push({ type: 'record', key: record.id, record });
  }
  return rows;
}
