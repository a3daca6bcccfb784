import { selectIsOnline, useAppSelector } from '../store';

/** False while the server is unreachable. Every write is disabled then. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
