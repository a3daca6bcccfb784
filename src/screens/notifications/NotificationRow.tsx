import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { NotificationItem } from '../../api';
import { ListGroupItem, ThemedText, Touchable } from '../../components';
import { useSubmit, useTimeContext } from '../../hooks';
import { useAppDispatch } from '../../store';
import { radii, sizes, spacing, tones } from '../../theme';
import { formatTimestamp } from '../../utils';
import { KIND_APPEARANCES } from './kindAppearances';
import { markNotificationRead, openNotification } from './notificationThunks';

type NotificationRowProps = {
  item: NotificationItem;
  isFirst: boolean;
  isLast: boolean;
};

export const NotificationRow = memo(function NotificationRow({
  item,
  isFirst,
  isLast,
}: NotificationRowProps) {
  const { t } = useTranslation('notifications');
  const dispatch = useAppDispatch();
  const timeContext = useTimeContext();
  const opening = useSubmit(() => dispatch(openNotification(item)));
  const marking = useSubmit(() => dispatch(markNotificationRead(item.id)));
  const { icon: Icon, tone } = KIND_APPEARANCES[item.kind];
  const isUnread = item.readAt === null;

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <Touchable onPress={() => opening.submit()} style={styles.summary}>
          <View style={[styles.disc, { backgroundColor: tones[tone].background }]}>
            {opening.isSubmitting ? (
              <ActivityIndicator color={tones[tone].foreground} />
            ) : (
              <Icon size={sizes.icon} color={tones[tone].foreground} />
            )}
          </View>
          <View style={styles.text}>
            <ThemedText variant={isUnread ? 'bodyStrong' : 'body'}>{item.title}</ThemedText>
            <ThemedText variant="secondary" color={isUnread ? 'text' : 'textMuted'}>
              {item.body}
            </ThemedText>
            <ThemedText variant="caption" color="textMuted">
              {formatTimestamp(item.createdAt, timeContext)}
            </ThemedText>
          </View>
        </Touchable>
        {isUnread && (
          <Touchable
            aria-label={t('markRead', { title: item.title })}
            disabled={marking.isDisabled}
            onPress={() => marking.submit()}
            style={styles.markRead}
          >
            <View style={styles.unreadDot} />
          </Touchable>
        )}
      </View>
    </ListGroupItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  summary: { flex: 1, flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  disc: {
    width: sizes.avatar,
    height: sizes.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1, gap: spacing.xxs, paddingRight: spacing.lg },
  markRead: {
    position: 'absolute',
    right: -spacing.cardPadding,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: tones.info.foreground,
  },
});
