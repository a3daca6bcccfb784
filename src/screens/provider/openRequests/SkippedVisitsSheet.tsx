import { useTranslation } from 'react-i18next';

import type { SeriesAcceptance } from '../../../api';
import { Button, ListGroup, ListRow, Sheet } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { formatDayWindow } from '../../../utils';

type SkippedVisitsSheetProps = { acceptance: SeriesAcceptance; onClose: () => void };

export function SkippedVisitsSheet({ acceptance, onClose }: SkippedVisitsSheetProps) {
  const { t } = useTranslation(['provider', 'common']);
  const timeContext = useTimeContext();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('accept.acceptedCount', { count: acceptance.accepted.length })}
      subtitle={t('accept.skippedCount', { count: acceptance.skipped.length })}
    >
      <ListGroup>
        {acceptance.skipped.map(({ id, windowStart, windowEnd, reason }) => (
          <ListRow
            key={id}
            title={formatDayWindow(windowStart, windowEnd, timeContext)}
            subtitle={t(`accept.refusals.${reason}`)}
          />
        ))}
      </ListGroup>
      <Button label={t('common:actions.done')} onPress={onClose} />
    </Sheet>
  );
}
