import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Field, Notice, Section } from '../../../components';
import { useSession } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatTimezone } from '../../../utils';
import { WEEKDAYS } from '../../common';
import { getDayRanges, type MinuteRange, replaceDayRanges, type Weekday } from './availability';
import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';
import type { ProfileControl } from './useProfileForm';

type AvailabilityFieldProps = { control: ProfileControl };

export function AvailabilityField({ control }: AvailabilityFieldProps) {
  const { t } = useTranslation('provider');
  const { timezone } = useSession();
  const { field, fieldState } = useController({ control, name: 'availability' });
  const slots = field.value;
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);

  function applyRanges(weekdays: Weekday[], ranges: MinuteRange[]): void {
    field.onChange(replaceDayRanges(slots, weekdays, ranges));
    setEditedWeekday(null);
  }

  return (
    <Section title={t('availability.title')} detail={formatTimezone(timezone)}>
      {slots.length === 0 && <Notice tone="info" message={t('availability.empty')} />}
      <Field error={fieldState.error?.message}>
        <Card style={styles.card}>
          {WEEKDAYS.map((weekday) => (
            <DayRow
              key={weekday}
              weekday={weekday}
              slots={slots}
              onPress={() => setEditedWeekday(weekday)}
            />
          ))}
        </Card>
      </Field>
      {editedWeekday !== null && (
        <DaySheet
          weekday={editedWeekday}
          initialRanges={getDayRanges(slots, editedWeekday)}
          onApply={applyRanges}
          onClose={() => setEditedWeekday(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.xs },
});
