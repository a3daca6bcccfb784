import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Field, TextField } from '../../../components';
import { formatDuration } from '../../../utils';
import type { RequestFormValues } from '../schema';

const PRESET_MINUTES = ['30', '45', '60'];
const CUSTOM_OPTION = 'custom';

export function DurationField() {
  const { t } = useTranslation('requestForm');
  const { control } = useFormContext<RequestFormValues>();
  const { field, fieldState } = useController({ control, name: 'durationMin' });
  // Keeps the text field open while its value passes through a preset, as 30 does on the way to 300.
  const [isTyping, setIsTyping] = useState(false);
  const isCustom = isTyping || !PRESET_MINUTES.includes(field.value);
  const options = [
    ...PRESET_MINUTES.map((value) => ({ value, label: formatDuration(Number(value)) })),
    { value: CUSTOM_OPTION, label: t('when.otherDuration') },
  ];

  function selectOption(option: string): void {
    setIsTyping(option === CUSTOM_OPTION);
    if (option !== CUSTOM_OPTION) {
      field.onChange(option);
    }
  }

  function changeText(text: string): void {
    setIsTyping(true);
    field.onChange(text);
  }

  return (
    <>
      <Field label={t('when.duration')}>
        <ChipGroup
          aria-label={t('when.duration')}
          options={options}
          value={isCustom ? CUSTOM_OPTION : field.value}
          onChange={selectOption}
        />
      </Field>
      {isCustom && (
        <TextField
          label={t('when.minutes')}
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          value={field.value}
          onChange={changeText}
          error={fieldState.error?.message}
        />
      )}
    </>
  );
}
