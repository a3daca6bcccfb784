import Hash from 'lucide-react-native/icons/hash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import type { AccessLogItem } from '../../api';
import { ActionSheet } from '../../components';
import { useTimeContext } from '../../hooks';
import { formatDateTime, joinDetails } from '../../utils';
import { formatEntryDetail, formatEntryTitle } from './entryText';

type EntrySheetProps = {
  entry: AccessLogItem;
  onSearch: (text: string) => void;
  onClose: () => void;
};

/** Lists the people and requests of one entry, each leading to its own entries. */
export function EntrySheet({ entry, onSearch, onClose }: EntrySheetProps) {
  const { t } = useTranslation('accessLog');
  const time = formatDateTime(entry.at, useTimeContext());
  const names = new Set([entry.actorName, entry.subjectName ?? entry.actorName]);

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={formatEntryTitle(entry)}
      subtitle={joinDetails(entry.actorName, time, formatEntryDetail(entry))}
      actions={[
        ...[...names].map((name) => ({
          label: t('showPerson', { name }),
          icon: User,
          onPress: () => onSearch(name),
        })),
        ...entry.requestNumbers.map((number) => ({
          label: t('showRequest', { number }),
          icon: Hash,
          onPress: () => onSearch(`#${number}`),
        })),
      ]}
    />
  );
}
