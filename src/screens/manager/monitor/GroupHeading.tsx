import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow, SectionHeading } from '../../../components';
import { spacing } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils';

type GroupHeadingProps = {
  label: string;
  count: number;
  /** Given when the list is filtered to this group. */
  onClear?: () => void;
};

export function GroupHeading({ label, count, onClear }: GroupHeadingProps) {
  const { t } = useTranslation('manager');
  return (
    <View style={styles.row}>
      <SectionHeading title={joinDetails(label, formatCount(count))} />
      {onClear && (
        <ChipRow>
          <Chip label={t('monitor.clearFilter')} trailingIcon={X} onPress={onClear} />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.md,
  },
});
