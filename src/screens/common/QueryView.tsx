import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ErrorState,
  OfflineBanner,
  ScrollContent,
  SkeletonList,
  ThemedText,
} from '../../components';
import { type QueryState, useIsOnline, useTimeContext } from '../../hooks';
import { sizes, spacing, tones } from '../../theme';
import { formatUpdateTime } from '../../utils';
import { TimezoneNote } from './TimezoneNote';

type StaleDataBannerProps = { query: QueryState<unknown> };

/** Says how old the data is while it cannot be refreshed. */
function StaleDataBanner({ query }: StaleDataBannerProps) {
  const { t } = useTranslation(['shell', 'common']);
  const isOnline = useIsOnline();
  const timeContext = useTimeContext();
  const time = query.updatedAt && formatUpdateTime(query.updatedAt, timeContext);

  if (!isOnline) {
    return <OfflineBanner lastUpdatedTime={time} />;
  }
  if (query.error === undefined || time === undefined) {
    return null;
  }
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <CloudAlert size={sizes.icon} color={tones.warning.foreground} />
      <ThemedText variant="secondaryStrong" tone="warning" style={styles.fill}>
        {t('refreshFailed', { time })}
      </ThemedText>
      <Button
        label={t('common:actions.retry')}
        variant="text"
        size="compact"
        isLoading={query.isRefreshing}
        onPress={query.refresh}
      />
    </View>
  );
}

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  /** Shown under the banner in every state, such as a list's filters. */
  toolbar?: ReactNode;
  skeleton?: ReactNode;
  /** Draws the data, the empty state included, in a list or ScrollContent of its own. */
  children: (data: Data) => ReactNode;
};

/** Draws the states that every query shares: loading, failed, offline and out of date. */
export function QueryView<Data>({
  query,
  toolbar,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>) {
  const { data, error, isLoading, refresh } = query;
  return (
    <View style={styles.fill}>
      <StaleDataBanner query={query} />
      <TimezoneNote />
      {toolbar}
      {data === undefined ? (
        <ScrollContent>
          {error && !isLoading ? (
            <ErrorState message={error.message} onRetry={refresh} />
          ) : (
            skeleton
          )}
        </ScrollContent>
      ) : (
        children(data)
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    backgroundColor: tones.warning.background,
  },
});
