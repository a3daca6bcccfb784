import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SuggestedStart, VisitWindow } from '../../../api';
import { Chip, ChipRow } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { formatDateTime, formatTime, getDayOffset } from '../../../utils';
import { useSetValues } from '../useSetValues';
import { moveWindow } from '../visitWindow';

type SuggestedStartsProps = { starts: SuggestedStart[]; requestedStart: string };

/** A press moves the enclosing form's window to that start. */
export function SuggestedStarts({ starts, requestedStart }: SuggestedStartsProps) {
  const { t } = useTranslation('requestForm');
  const timeContext = useTimeContext();
  const { getValues } = useFormContext<VisitWindow>();
  const setValues = useSetValues<VisitWindow>();

  function formatStart(start: string): string {
    const isRequestedDay = getDayOffset(start, { ...timeContext, now: requestedStart }) === 0;
    return isRequestedDay ? formatTime(start, timeContext) : formatDateTime(start, timeContext);
  }

  return (
    <ChipRow role="group" aria-label={t('match.suggestions')}>
      {starts.map(({ windowStart, freeCount }) => (
        <Chip
          key={windowStart}
          label={t('match.suggestion', { time: formatStart(windowStart), freeCount })}
          onPress={() => setValues(moveWindow(getValues(), windowStart))}
        />
      ))}
    </ChipRow>
  );
}
