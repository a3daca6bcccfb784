import type { ExclusionCounts, ProviderType } from '../../../api';
import { i18next } from '../../../localization';

/** Says why no provider matches: "4 lack a verified skill, 3 are too far, 2 are not free." */
export function describeExclusions(counts: ExclusionCounts, providerType: ProviderType): string {
  const { t } = i18next;
  const notFreeCount = counts.availability + counts.timeOff + counts.overlap;
  const reasons = [
    { key: 'skills', count: counts.skills },
    { key: 'distance', count: counts.distance },
    { key: 'notFree', count: notFreeCount },
  ] as const;
  const applicable = reasons.filter(({ count }) => count > 0);
  if (applicable.length === 0) {
    return t(`requestForm:match.noneOfType.${providerType}`);
  }
  if (counts.skills + counts.distance === 0) {
    return t('requestForm:match.noneFree', { count: notFreeCount });
  }
  const texts = applicable.map(({ key, count }) =>
    t(`requestForm:match.reasons.${key}`, { count }),
  );
  return `${texts.join(', ')}.`;
}
