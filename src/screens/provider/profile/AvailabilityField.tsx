import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AvailabilitySlot } from '../../../api';
import { Card, Field, Notice, Section } from '../../../components';
import { useSession } from '../../../hooks';
import { spacing } from '../../../theme';
import { formatTimezone } from '../../../utils';
import { WEEKDAYS } from '../../common';
import { getDayRanges, type MinuteRange, replaceDayRanges, type Weekday } from './availability';
import { DayRow } from './DayRow';
import { DaySheet } from './DaySheet';

type AvailabilityFieldProps = {
  value: AvailabilitySlot[];
  onChange: (value: AvailabilitySlot[]) => void;
  error?: string;
};

export function AvailabilityField({ value, onChange, error }: AvailabilityFieldProps) {
  const { t } = useTranslation('provider');
  const { timezone } = useSession();
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);

  function applyRanges(weekdays: Weekday[], ranges: MinuteRange[]): void {
    onChange(replaceDayRanges(value, weekdays, ranges));
    setEditedWeekday(null);
  }

  return (
    <Section title={t('availability.title')} detail={formatTimezone(timezone)}>
      {value.length === 0 && <Notice tone="info" message={t('availability.empty')} />}
      <Field error={error}>
        <Card style={styles.card}>
          {WEEKDAYS.map((weekday) => (
            <DayRow
              key={weekday}
              weekday={weekday}
              slots={value}
              onPress={() => setEditedWeekday(weekday)}
            />
          ))}
        </Card>
      </Field>
      {editedWeekday !== null && (
        <DaySheet
          weekday={editedWeekday}
          initialRanges={getDayRanges(value, editedWeekday)}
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
