import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Field, Sheet } from '../../../components';
import { WEEKDAYS } from '../../common';
import {
  MAX_SLOTS_PER_DAY,
  type MinuteRange,
  suggestNextRange,
  type Weekday,
} from './availability';
import { RangeEditor } from './RangeEditor';

type DaySheetProps = {
  weekday: Weekday;
  initialRanges: MinuteRange[];
  onApply: (weekdays: Weekday[], ranges: MinuteRange[]) => void;
  onClose: () => void;
};

export function DaySheet({ weekday, initialRanges, onApply, onClose }: DaySheetProps) {
  const { t } = useTranslation(['provider', 'common']);
  const [ranges, setRanges] = useState(initialRanges);
  const [copyWeekdays, setCopyWeekdays] = useState<Weekday[]>([]);
  const copyOptions = WEEKDAYS.filter((value) => value !== weekday).map((value) => ({
    value,
    label: t(`common:weekdaysShort.${value}`),
  }));

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(`common:weekdays.${weekday}`)}
      subtitle={ranges.length === 0 ? t('availability.dayOff') : undefined}
    >
      {ranges.map((range, index) => (
        <RangeEditor
          key={index}
          weekday={weekday}
          range={range}
          onChange={(changed) =>
            setRanges(ranges.map((item, itemIndex) => (itemIndex === index ? changed : item)))
          }
          onRemove={() => setRanges(ranges.filter((_item, itemIndex) => itemIndex !== index))}
        />
      ))}
      <Button
        label={t('availability.addSlot')}
        variant="secondary"
        size="compact"
        icon={Plus}
        disabled={ranges.length >= MAX_SLOTS_PER_DAY}
        onPress={() => setRanges([...ranges, suggestNextRange(ranges)])}
      />
      <Field label={t('availability.copyTo')} hint={t('availability.copyHint')}>
        <ChipGroup<Weekday>
          isMultiple
          aria-label={t('availability.copyTo')}
          options={copyOptions}
          value={copyWeekdays}
          onChange={setCopyWeekdays}
        />
      </Field>
      <Button
        label={t('availability.apply')}
        onPress={() => onApply([weekday, ...copyWeekdays], ranges)}
      />
    </Sheet>
  );
}
