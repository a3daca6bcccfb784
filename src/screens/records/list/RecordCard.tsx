import FileText from 'lucide-react-native/icons/file-text';
import User from 'lucide-react-native/icons/user';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordSummary } from '../../../api';
import { Card, DetailRow, Divider, ThemedText } from '../../../components';
import { useSession, useTimeContext } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import { colors, sizes, spacing } from '../../../theme';
import { RecordHeading } from '../RecordHeading';
import { formatProgress, formatRecordTypes } from '../recordText';

type RecordCardProps = { record: RecordSummary };

export const RecordCard = memo(function RecordCard({ record }: RecordCardProps) {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const timeContext = useTimeContext();

  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
    >
      <RecordHeading record={record} />
      <DetailRow icon={FileText} text={formatRecordTypes(record.recordTypes)} />
      <Divider />
      <View style={styles.footer}>
        <View style={styles.person}>
          <User size={sizes.iconSmall} color={colors.textMuted} />
          <ThemedText variant="label" style={styles.name}>
            {user.role === 'provider' ? record.caseManagerName : record.providerName}
          </ThemedText>
        </View>
        <ThemedText
          variant="secondaryStrong"
          color={record.status === 'pending' ? 'text' : 'textMuted'}
          tone={record.isOverdue ? 'danger' : undefined}
        >
          {formatProgress(record, timeContext)}
        </ThemedText>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  person: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
