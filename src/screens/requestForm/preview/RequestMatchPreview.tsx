import { useFormContext, useWatch } from 'react-hook-form';

import { parseDuration, type RequestFormValues } from '../schema';
import { MatchPreviewNotice } from './MatchPreviewNotice';
import { useSeriesPreview } from './useSeriesPreview';

/** Previews matching for the enclosing request form, once it has an address and a duration. */
export function RequestMatchPreview() {
  const { control } = useFormContext<RequestFormValues>();
  const [{ place }, providerType, requiredSkills, enteredStart, durationText] = useWatch({
    control,
    name: ['address', 'providerType', 'requiredSkills', 'windowStart', 'durationMin'],
  });
  const firstVisit = useSeriesPreview(control).data?.items[0];
  const durationMin = parseDuration(durationText);

  if (place === null || durationMin === null) {
    return null;
  }
  const { lat, lng } = place;
  const windowStart = firstVisit?.windowStart ?? enteredStart;
  return (
    <MatchPreviewNotice
      input={{ providerType, requiredSkills, lat, lng, windowStart, durationMin }}
      isSeries={firstVisit !== undefined}
    />
  );
}
