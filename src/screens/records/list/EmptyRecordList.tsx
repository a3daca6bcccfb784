import FileSearch from 'lucide-react-native/icons/file-search';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../../components';
import { useSession } from '../../../hooks';
import { useAppNavigation } from '../../../navigation';
import type { RecordFilter } from '../queries';

type EmptyRecordListProps = {
  filter: RecordFilter;
  onShowAll: () => void;
};

export function EmptyRecordList({ filter, onShowAll }: EmptyRecordListProps) {
  const { t } = useTranslation('records');
  const navigation = useAppNavigation();
  const { user } = useSession();

  if (filter !== 'all') {
    return (
      <EmptyState
        icon={FileSearch}
        title={t(`list.emptyFilterTitle.${filter}`)}
        message={t('list.emptyFilterMessage')}
      >
        <Button label={t('list.showAll')} variant="secondary" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={FileText}
      title={t('list.emptyTitle')}
      message={t(`list.emptyMessage.${user.role}`)}
    >
      {user.role === 'case_manager' && (
        <Button
          label={t('list.openMonitor')}
          onPress={() => navigation.popTo('Home', { list: 'monitor' })}
        />
      )}
    </EmptyState>
  );
}
