import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Badge,
  BadgeRow,
  Card,
  Divider,
  StatusBadge,
  SummaryRow,
  ThemedText,
} from '../../../components';
import { colors, sizes, spacing } from '../../../theme';
import type { RequestCardContent } from './requestCardContent';

type RequestCardProps = RequestCardContent & { onPress: (requestId: string) => void };

export const RequestCard = memo(function RequestCard({ onPress, ...content }: RequestCardProps) {
  const { t } = useTranslation('manager');
  const { requestNumber, isNumberShown, isUrgent, ownerName, hasProvider, etaTone } = content;
  const ProviderIcon = hasProvider ? User : UserX;

  return (
    <Card
      testID={`request-${requestNumber}`}
      onPress={() => onPress(content.requestId)}
      style={styles.card}
    >
      <SummaryRow
        leading={<Avatar initials={content.patientInitials} />}
        title={content.title}
        subtitle={content.subtitle}
        badge={<StatusBadge status={content.badgeStatus} />}
      />
      {(isUrgent || isNumberShown || ownerName !== null) && (
        <BadgeRow>
          {isUrgent && <StatusBadge status="urgent" />}
          {isNumberShown && <Badge label={t('monitor.requestNumber', { requestNumber })} />}
          {ownerName !== null && <Badge label={ownerName} icon={BriefcaseBusiness} />}
        </BadgeRow>
      )}
      <Divider />
      <View style={styles.footer}>
        <View style={styles.provider}>
          <ProviderIcon size={sizes.iconSmall} color={colors.textMuted} />
          <ThemedText
            variant="secondary"
            color={hasProvider ? 'text' : 'textMuted'}
            style={styles.text}
          >
            {content.providerText}
          </ThemedText>
        </View>
        <ThemedText variant="secondaryStrong" color="textMuted" tone={etaTone} style={styles.text}>
          {content.etaText}
        </ThemedText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm + spacing.xxs, marginTop: spacing.sm, marginBottom: spacing.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  provider: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
