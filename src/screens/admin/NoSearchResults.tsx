import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components';

type NoSearchResultsProps = { searchText: string };

export function NoSearchResults({ searchText }: NoSearchResultsProps) {
  const { t } = useTranslation('admin');
  return (
    <EmptyState
      icon={SearchX}
      title={t('team.noResults', { searchText })}
      message={t('team.noResultsHelp')}
    />
  );
}
