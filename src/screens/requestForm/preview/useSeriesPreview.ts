import { skipToken } from '@reduxjs/toolkit/query';
import { type Control, useWatch } from 'react-hook-form';

import { type ApiError, type SeriesPreview, toApiError, usePreviewSeriesQuery } from '../../../api';
import type { RequestFormValues } from '../schema';

interface SeriesPreviewState {
  /** The previous dates stay while new ones load. Undefined unless the request repeats. */
  data?: SeriesPreview;
  error?: ApiError;
}

export function useSeriesPreview<Output>(
  control: Control<RequestFormValues, unknown, Output>,
): SeriesPreviewState {
  const [isRepeating, windowStart, windowEnd, weekdays, weekCount] = useWatch({
    control,
    name: ['isRepeating', 'windowStart', 'windowEnd', 'weekdays', 'weekCount'],
  });
  const isEnabled = isRepeating && weekdays.length > 0;
  const { data, error } = usePreviewSeriesQuery(
    isEnabled ? { windowStart, windowEnd, weekdays, weekCount } : skipToken,
  );
  if (!isEnabled) {
    return {};
  }
  return error === undefined ? { data } : { error: toApiError(error) };
}
