import type { AccessLogItem } from '../../api';
import { i18next } from '../../localization';
import { formatCount, formatMetres } from '../../utils';

function formatRequests({ requestNumbers: [number], requestCount }: AccessLogItem): string {
  if (number === undefined) {
    return i18next.t('accessLog:noRequests');
  }
  if (requestCount === 1) {
    return i18next.t('accessLog:requests', { number });
  }
  const moreCount = formatCount(requestCount - 1);
  return i18next.t('accessLog:requestsAndMore', { number, moreCount });
}

export function formatEntryTitle(entry: AccessLogItem): string {
  return i18next.t(`accessLog:actions.${entry.action}`, {
    requests: formatRequests(entry),
    name: entry.subjectName,
  });
}

export function formatEntryDetail({ action, detail }: AccessLogItem): string | null {
  if (action === 'check_in_radius_changed') {
    return formatMetres(Number(detail));
  }
  if (action === 'skills_verified' || action === 'skill_list_changed') {
    return detail ?? i18next.t('accessLog:noSkills');
  }
  return detail;
}
