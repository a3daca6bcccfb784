import CheckCheck from 'lucide-react-native/icons/check-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMarkAllNotificationsReadMutation } from '../../api';
import { Button, ThemedText } from '../../components';
import { useSubmit } from '../../hooks';
import { useServices } from '../../services';
import { sizes, spacing } from '../../theme';
import { useUnreadCount } from './queries';

export function UnreadSummary() {
  const { t } = useTranslation('notifications');
  const { localNotifications } = useServices();
  const unreadCount = useUnreadCount();
  const [markAllRead] = useMarkAllNotificationsReadMutation();
  const { submit, isSubmitting, isDisabled } = useSubmit(() => markAllRead().unwrap(), {
    onSuccess: () => void localNotifications.dismissAll(),
  });

  return (
    <View style={styles.row}>
      <ThemedText variant="secondaryStrong" color="textMuted">
        {unreadCount > 0 ? t('unreadCount', { count: unreadCount }) : t('allRead')}
      </ThemedText>
      {unreadCount > 0 && (
        <Button
          label={t('markAllRead')}
          icon={CheckCheck}
          variant="text"
          size="compact"
          isLoading={isSubmitting}
          disabled={isDisabled}
          onPress={() => submit()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
  },
});
