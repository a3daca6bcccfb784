import { IANAZone } from 'luxon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ThemedText } from '../../components';
import { useTimeContext } from '../../hooks';
import { useServices } from '../../services';
import { colors, spacing } from '../../theme';
import { formatTimezone } from '../../utils';

/** Names the organisation's timezone while the device's clock shows another time. */
export function TimezoneNote() {
  const { t } = useTranslation('shell');
  const { deviceLocale } = useServices();
  const { timezone, now } = useTimeContext();
  const getUtcOffset = (zoneName: string) => IANAZone.create(zoneName).offset(now.getTime());

  if (getUtcOffset(deviceLocale.getTimezone()) === getUtcOffset(timezone)) {
    return null;
  }
  return (
    <ThemedText variant="caption" align="center" style={styles.note}>
      {t('timezoneNote', { timezone: formatTimezone(timezone) })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({
  note: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    backgroundColor: colors.primarySoft,
  },
});
