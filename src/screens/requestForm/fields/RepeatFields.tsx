import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Divider, Field, Stepper, SwitchRow } from '../../../components';
import { useSession } from '../../../hooks';
import { spacing } from '../../../theme';
import { toZonedDateTime } from '../../../utils';
import { WEEKDAYS } from '../../common';
import { SeriesDates } from '../preview/SeriesDates';
import type { RequestFormValues } from '../schema';
import { useSetValues } from '../useSetValues';

const MAX_WEEK_COUNT = 60;

export function RepeatFields() {
  const { t } = useTranslation(['requestForm', 'common']);
  const { timezone } = useSession();
  const { control, getValues } = useFormContext<RequestFormValues>();
  const setValues = useSetValues<RequestFormValues>();
  const isRepeating = useWatch({ control, name: 'isRepeating' });
  const weekdays = useController({ control, name: 'weekdays' });
  const weekCount = useController({ control, name: 'weekCount' });

  function changeIsRepeating(value: boolean): void {
    const startWeekday = toZonedDateTime(getValues('windowStart'), timezone).weekday % 7;
    const selected = weekdays.field.value;
    setValues({ isRepeating: value, weekdays: selected.length > 0 ? selected : [startWeekday] });
  }

  return (
    <>
      <Divider />
      <View style={styles.switchRow}>
        <SwitchRow title={t('repeat.title')} value={isRepeating} onChange={changeIsRepeating} />
      </View>
      {isRepeating && (
        <>
          <Field label={t('repeat.weekdays')} error={weekdays.fieldState.error?.message}>
            <ChipGroup
              isMultiple
              aria-label={t('repeat.weekdays')}
              options={WEEKDAYS.map((value) => ({
                value,
                label: t(`common:weekdaysShort.${value}`),
              }))}
              value={weekdays.field.value}
              onChange={weekdays.field.onChange}
            />
          </Field>
          <Stepper
            label={t('repeat.weekCount')}
            min={1}
            max={MAX_WEEK_COUNT}
            value={weekCount.field.value}
            onChange={weekCount.field.onChange}
            error={weekCount.fieldState.error?.message}
          />
          {!weekCount.fieldState.error && <SeriesDates />}
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The card's gap already spaces the row, which has padding of its own.
  switchRow: { marginVertical: -spacing.md },
});
