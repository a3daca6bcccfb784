import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { ThemedText } from './ThemedText';

type OfflineBannerProps = {
  /** The formatted time of the cached data, if there is any. */
  lastUpdatedTime?: string;
};

export function OfflineBanner({ lastUpdatedTime }: OfflineBannerProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <WifiOff size={16} color={colors.textInverse} />
      <ThemedText variant="secondaryStrong" color="textInverse" style={styles.text}>
        {lastUpdatedTime
          ? t('states.offlineSince', { time: lastUpdatedTime })
          : t('states.offline')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.primaryStrong,
  },
  text: { flexShrink: 1 },
});
