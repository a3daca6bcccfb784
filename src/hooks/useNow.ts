import { useEffect, useMemo, useState } from 'react';

import { selectServerClockOffsetMs, useAppSelector } from '../store';

const TICK_INTERVAL_MS = 15_000;

/** The server's current time, which is the only one that decides anything. */
export function useNow(): Date {
  const offsetMs = useAppSelector(selectServerClockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return useMemo(() => new Date(deviceTimeMs + offsetMs), [deviceTimeMs, offsetMs]);
}
