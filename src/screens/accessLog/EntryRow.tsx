import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { AccessLogItem } from '../../api';
import { ListGroupItem, ListRow, SectionHeading, ThemedText } from '../../components';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils';
import { ACTION_ICONS } from './actionIcons';
import { formatEntryDetail, formatEntryTitle } from './entryText';

type EntryRowProps = {
  entry: AccessLogItem;
  time: string;
  /** Given for the first entry of a day. */
  dayHeading?: string;
  isLastOfDay: boolean;
  onPress: (entry: AccessLogItem) => void;
};

export const EntryRow = memo(function EntryRow({
  entry,
  time,
  dayHeading,
  isLastOfDay,
  onPress,
}: EntryRowProps) {
  return (
    <>
      {dayHeading !== undefined && <SectionHeading title={dayHeading} style={styles.heading} />}
      <ListGroupItem isFirst={dayHeading !== undefined} isLast={isLastOfDay}>
        <ListRow
          icon={ACTION_ICONS[entry.action]}
          title={formatEntryTitle(entry)}
          titleTone={entry.action === 'sign_in_failed' ? 'danger' : undefined}
          subtitle={joinDetails(entry.actorName, formatEntryDetail(entry))}
          trailing={
            <ThemedText variant="caption" color="textMuted">
              {time}
            </ThemedText>
          }
          onPress={() => onPress(entry)}
        />
      </ListGroupItem>
    </>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.cardPadding, paddingBottom: spacing.sm },
});
