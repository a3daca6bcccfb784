import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge, BadgeRow, Field, Notice } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { formatWeekdayDate } from '../../../utils';
import type { RequestFormValues } from '../schema';
import { useSeriesPreview } from './useSeriesPreview';

export function SeriesDates() {
  const { t } = useTranslation('requestForm');
  const timeContext = useTimeContext();
  const { control } = useFormContext<RequestFormValues>();
  const { data, error } = useSeriesPreview(control);

  if (error) {
    const message = error.kind === 'refused' ? error.message : t('repeat.previewFailed');
    return <Notice tone="warning" icon={TriangleAlert} message={message} />;
  }
  if (!data) {
    return null;
  }
  return (
    <Field label={t('repeat.visitCount', { count: data.items.length })}>
      <BadgeRow>
        {data.items.map(({ windowStart }) => (
          <Badge key={windowStart} label={formatWeekdayDate(windowStart, timeContext)} />
        ))}
      </BadgeRow>
    </Field>
  );
}
