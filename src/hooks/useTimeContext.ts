import { useMemo } from 'react';

import { useNow } from './useNow';
import { useSession } from './useSession';

/** The second argument of the time formatters in `utils`. */
export function useTimeContext(): { timezone: string; now: Date } {
  const { timezone } = useSession();
  const now = useNow();
  return useMemo(() => ({ timezone, now }), [timezone, now]);
}
