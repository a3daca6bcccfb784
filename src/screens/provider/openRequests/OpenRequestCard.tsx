import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpenRequest } from '../../../api';
import { Badge, BadgeRow, Card, StatusBadge, ThemedText } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { colors, sizes, spacing } from '../../../theme';
import { formatDayWindow, formatDistance, formatDuration, joinDetails } from '../../../utils';

type OpenRequestCardProps = { request: OpenRequest; onPress: (request: OpenRequest) => void };

export const OpenRequestCard = memo(function OpenRequestCard({
  request,
  onPress,
}: OpenRequestCardProps) {
  const { t } = useTranslation('provider');
  const timeContext = useTimeContext();
  return (
    <Card testID="open-request" onPress={() => onPress(request)} style={styles.card}>
      <View>
        <View style={styles.titleRow}>
          <ThemedText variant="heading" style={styles.fill}>
            {formatDayWindow(request.windowStart, request.windowEnd, timeContext)}
          </ThemedText>
          <View style={styles.row}>
            <MapPin size={sizes.iconSmall} color={colors.text} />
            <ThemedText variant="bodyStrong">{formatDistance(request.distanceKm)}</ThemedText>
          </View>
        </View>
        <ThemedText variant="secondary" color="textMuted">
          {joinDetails(request.neighbourhood, formatDuration(request.durationMin))}
        </ThemedText>
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <BadgeRow>
            {request.urgency === 'urgent' && <StatusBadge status="urgent" />}
            {request.isDirectOffer && (
              <Badge tone="info" icon={Hand} label={t('open.directOffer')} />
            )}
            {request.seriesSize > 1 && (
              <Badge
                tone="info"
                icon={Repeat}
                label={t('open.seriesSize', { count: request.seriesSize })}
              />
            )}
            {request.requiredSkills.map((skill) => (
              <Badge key={skill} label={skill} />
            ))}
            {request.requiredSkills.length === 0 && <Badge label={t('accept.noSkills')} />}
          </BadgeRow>
        </View>
        <ChevronRight size={sizes.icon} color={colors.textMuted} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
});
