import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ReportDays, shareApiFile } from '../../api';
import { Chip, ChipGroup, ChipRow, useIsCompact } from '../../components';
import { useSubmit, useTimeContext } from '../../hooks';
import { useAppDispatch } from '../../store';
import { spacing } from '../../theme';
import { toZonedDateTime } from '../../utils';
import { PERIODS } from './periods';

type ReportToolbarProps = { days: ReportDays; onChangeDays: (days: ReportDays) => void };

export function ReportToolbar({ days, onChangeDays }: ReportToolbarProps) {
  const { t } = useTranslation('reports');
  const isCompact = useIsCompact();
  const dispatch = useAppDispatch();
  const { timezone, now } = useTimeContext();
  const today = toZonedDateTime(now, timezone).toISODate();
  const { submit, isSubmitting, isDisabled } = useSubmit(() =>
    dispatch(
      shareApiFile({
        path: `/reports/export?days=${days}`,
        fileName: `homerounds-visits-${days}-days-to-${today}.csv`,
        mimeType: 'text/csv',
      }),
    ),
  );

  return (
    <View style={styles.toolbar}>
      <ChipGroup
        aria-label={t('period')}
        options={PERIODS.map((value) => ({ value, label: t('days', { days: value }) }))}
        value={days}
        onChange={onChangeDays}
      />
      <ChipRow>
        <Chip
          icon={Share}
          label={t('export')}
          isLabelHidden={isCompact}
          isLoading={isSubmitting}
          disabled={isDisabled}
          onPress={submit}
        />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.cardPadding,
    paddingBottom: spacing.sm,
  },
});
