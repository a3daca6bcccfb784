import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, SearchField } from '../../components';
import { useIsOnline } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { spacing } from '../../theme';

type TeamToolbarProps = {
  searchText: string;
  onSearch: (text: string) => void;
  placeholder: string;
};

export function TeamToolbar({ searchText, onSearch, placeholder }: TeamToolbarProps) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.toolbar}>
      <SearchField
        value={searchText}
        onChange={onSearch}
        placeholder={placeholder}
        style={styles.search}
      />
      <Button
        label={t('team.invite')}
        icon={UserPlus}
        size="compact"
        disabled={!isOnline}
        onPress={() => navigation.navigate('InvitePeople')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.cardPadding,
    paddingBottom: spacing.xs,
  },
  search: { flex: 1 },
});
