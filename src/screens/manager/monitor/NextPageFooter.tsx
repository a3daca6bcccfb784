import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components';
import { type PagedQueryState, useIsOnline } from '../../../hooks';
import { spacing } from '../../../theme';

type NextPageFooterProps = { pages: PagedQueryState<unknown> };

/** Pages load on scroll. This shows their progress, and retries one that failed. */
export function NextPageFooter({ pages }: NextPageFooterProps) {
  const { t } = useTranslation('manager');
  const isOnline = useIsOnline();
  const isFirstPageFailed = pages.data === undefined && pages.error !== undefined;
  if (!pages.hasMore && !isFirstPageFailed) {
    return null;
  }
  return (
    <Button
      label={t('monitor.loadMore')}
      variant="secondary"
      size="compact"
      isLoading={pages.isLoadingMore || pages.isRefreshing}
      disabled={!isOnline}
      onPress={isFirstPageFailed ? pages.refresh : pages.loadMore}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
