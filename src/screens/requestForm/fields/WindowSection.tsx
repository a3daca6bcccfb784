import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { VisitWindow } from '../../../api';
import { Card, Section } from '../../../components';
import { useTimeContext } from '../../../hooks';
import { formatTimezone } from '../../../utils';
import { DateTimeField } from '../../common';
import { useSetValues } from '../useSetValues';
import { moveWindow } from '../visitWindow';

type WindowSectionProps = {
  title?: string;
  /** Further fields, shown under the window. */
  children?: ReactNode;
};

export function WindowSection({ title, children }: WindowSectionProps) {
  const { t } = useTranslation('requestForm');
  const { timezone, now } = useTimeContext();
  const { control, getValues } = useFormContext<VisitWindow>();
  const setValues = useSetValues<VisitWindow>();
  const start = useController({ control, name: 'windowStart' });
  const end = useController({ control, name: 'windowEnd' });

  return (
    <Section title={title ?? t('when.title')} detail={formatTimezone(timezone)}>
      <Card>
        <DateTimeField
          mode="datetime"
          label={t('when.start')}
          minimumDate={now}
          value={start.field.value}
          onChange={(windowStart) => setValues(moveWindow(getValues(), windowStart))}
          error={start.fieldState.error?.message}
        />
        <DateTimeField
          mode="datetime"
          label={t('when.end')}
          value={end.field.value}
          onChange={end.field.onChange}
          error={end.fieldState.error?.message}
        />
        {children}
      </Card>
    </Section>
  );
}
