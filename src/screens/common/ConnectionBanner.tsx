import { OfflineBanner } from '../../components';
import { useIsOnline } from '../../hooks';

/** The `banner` of a form, which says why its button is disabled. `QueryView` draws its own. */
export function ConnectionBanner() {
  return useIsOnline() ? null : <OfflineBanner />;
}
