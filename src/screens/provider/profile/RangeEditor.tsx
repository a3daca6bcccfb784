import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field, IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { DateTimeField } from '../../common';
import {
  createRange,
  formatRange,
  type MinuteRange,
  MINUTES_PER_DAY,
  parseClockTime,
  shiftWeekday,
  toClockTime,
  type Weekday,
} from './availability';

const MIN_TIME_FIELD_WIDTH = 110;

type RangeEditorProps = {
  weekday: Weekday;
  range: MinuteRange;
  onChange: (range: MinuteRange) => void;
  onRemove: () => void;
};

export function RangeEditor({ weekday, range, onChange, onRemove }: RangeEditorProps) {
  const { t } = useTranslation(['provider', 'common']);
  const { fontScale } = useWindowDimensions();
  const timeStyle = { flexGrow: 1, flexBasis: MIN_TIME_FIELD_WIDTH * fontScale };
  const { startMinute, endMinute } = range;

  function getHint(): string | undefined {
    if (endMinute > MINUTES_PER_DAY) {
      return t('availability.endsNextDay', {
        weekday: t(`common:weekdays.${shiftWeekday(weekday, 1)}`),
      });
    }
    return endMinute === MINUTES_PER_DAY ? t('availability.endsAtMidnight') : undefined;
  }

  return (
    <Field hint={getHint()}>
      <View style={styles.row}>
        <View style={timeStyle}>
          <DateTimeField
            mode="time"
            label={t('availability.start')}
            value={toClockTime(startMinute)}
            onChange={(time) => onChange(createRange(parseClockTime(time), endMinute))}
          />
        </View>
        <View style={timeStyle}>
          <DateTimeField
            mode="time"
            label={t('availability.end')}
            value={toClockTime(endMinute)}
            onChange={(time) => onChange(createRange(startMinute, parseClockTime(time)))}
          />
        </View>
        <IconButton
          variant="plain"
          icon={Trash2}
          label={t('availability.removeSlot', { hours: formatRange(range) })}
          onPress={onRemove}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.sm },
});
