import { skipToken } from '@reduxjs/toolkit/query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { api, type Place } from '../../api';
import { AutocompleteField } from '../../components';
import { useCachedQuery, useDebouncedValue, useIsOnline } from '../../hooks';

const MIN_QUERY_LENGTH = 3;
const MAX_QUERY_LENGTH = 200;
const ZIP_CODE_PATTERN = /\S[\s,]+\d{5}(-\d{4})?\b/;

export interface AddressValue {
  text: string;
  /** The chosen suggestion. Null from the moment `text` is edited. */
  place: Place | null;
}

type AddressFieldProps = {
  label: string;
  value: AddressValue;
  onChange: (value: AddressValue) => void;
  error?: string;
  /** Shown unless the chosen place is approximate. */
  hint?: string;
};

/** Replies are cached per query, so a late reply to earlier text is never shown. */
function usePlaceSearch({ text, place }: AddressValue) {
  const { t } = useTranslation('address');
  const isOnline = useIsOnline();
  const typedText = text.trim();
  const debouncedText = useDebouncedValue(typedText);
  const isEnabled = isOnline && place === null && typedText.length >= MIN_QUERY_LENGTH;
  const isSettled = debouncedText === typedText;
  const { data, error, isLoading } = useCachedQuery(
    api.endpoints.searchPlaces,
    isEnabled && debouncedText.length >= MIN_QUERY_LENGTH ? { q: debouncedText } : skipToken,
    { isPersisted: false, isPolled: false },
  );

  function getMessage(): string | undefined {
    if (!isOnline) {
      return t('offline');
    }
    if (!isEnabled) {
      return undefined;
    }
    if (error) {
      return t('failed');
    }
    return t(ZIP_CODE_PATTERN.test(typedText) ? 'unknownZipCode' : 'notFound');
  }

  // An approximate place repeats the searched text, so it is hidden once that text is outdated.
  const places = (data ?? []).filter(
    ({ geocodePrecision }) => isSettled || geocodePrecision === 'address',
  );
  return { places, isLoading: isEnabled && (isLoading || !isSettled), message: getMessage() };
}

/** Resolves typed text to coordinates through the server's address data. */
export function AddressField({ value, onChange, hint, ...fieldProps }: AddressFieldProps) {
  const { t } = useTranslation('address');
  const { places, isLoading, message } = usePlaceSearch(value);

  function getHint(): string | undefined {
    if (value.place?.geocodePrecision === 'postcode') {
      return t('approximate');
    }
    const isZipCodeUseful = places.length > 0 && !ZIP_CODE_PATTERN.test(value.text);
    return isZipCodeUseful ? t('notListed') : hint;
  }

  return (
    <AutocompleteField
      {...fieldProps}
      hint={getHint()}
      icon={MapPin}
      placeholder={t('placeholder')}
      autoCapitalize="words"
      autoComplete="off"
      maxLength={MAX_QUERY_LENGTH}
      value={value.text}
      onChange={(text) => onChange({ text, place: null })}
      suggestions={places}
      getLabel={(place) => place.label}
      getDescription={(place) => (place.geocodePrecision === 'postcode' ? t('asTyped') : undefined)}
      onSelect={(place) => onChange({ text: place.label, place })}
      isLoading={isLoading}
      message={message}
    />
  );
}
