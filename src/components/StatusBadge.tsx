import { useTranslation } from 'react-i18next';

import { Badge } from './Badge';
import { STATUS_APPEARANCES, type BadgeStatus } from './statusAppearances';

type StatusBadgeProps = { status: BadgeStatus };

export function StatusBadge({ status }: StatusBadgeProps) {
  const { t } = useTranslation();
  const { labelKey, tone, icon } = STATUS_APPEARANCES[status];
  return <Badge label={t(labelKey)} tone={tone} icon={icon} />;
}
