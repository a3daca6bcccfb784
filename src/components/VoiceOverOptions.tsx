import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Button } from './Button';
import { CheckRow } from './CheckRow';
import { ListGroup } from './ListGroup';
import type { Option } from './option';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import type { DropdownFieldProps } from './useDropdownProps';

type VoiceOverOptionsProps<Value> = DropdownFieldProps<Value> & {
  selectedValues: readonly Value[];
  markShape: 'checkbox' | 'radio';
  onSelect: (value: Value) => void;
  /** The dropdown, whose label VoiceOver reads. */
  children: ReactNode;
};

/**
 * react-native-element-dropdown makes its whole menu one accessibility element, so VoiceOver
 * cannot reach an option. VoiceOver's double tap opens the options in a sheet instead.
 */
export function VoiceOverOptions<Value extends string>({
  label,
  options,
  isSearchable = false,
  disabled = false,
  selectedValues,
  markShape,
  onSelect,
  children,
}: VoiceOverOptionsProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');

  if (Platform.OS !== 'ios') {
    return children;
  }

  function isMatch(option: Option<Value>): boolean {
    return option.label.toLowerCase().includes(query.trim().toLowerCase());
  }

  function selectValue(value: Value): void {
    setIsOpen(markShape === 'checkbox');
    onSelect(value);
  }

  return (
    <>
      <View
        accessible
        role="combobox"
        aria-disabled={disabled}
        onAccessibilityTap={() => setIsOpen(!disabled)}
      >
        {children}
      </View>
      {isOpen && (
        <Sheet isOpen onClose={() => setIsOpen(false)} title={label}>
          {isSearchable && (
            <SearchField value={query} onChange={setQuery} placeholder={t('actions.search')} />
          )}
          <ListGroup>
            {options.filter(isMatch).map((option) => (
              <CheckRow
                key={option.value}
                role={markShape}
                title={option.label}
                value={selectedValues.includes(option.value)}
                onChange={() => selectValue(option.value)}
              />
            ))}
          </ListGroup>
          <Button label={t('actions.done')} onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
