import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { api, type Colleague } from '../../api';
import { CheckRow, ConfirmSheet, ListGroup, Notice, SearchField } from '../../components';
import { useCachedQuery, useDebouncedValue, useIsOnline } from '../../hooks';
import { InlineQueryView } from './InlineQueryView';

/** A longer list would push the confirm button off the screen, so the rest are found by search. */
const MAX_ROW_COUNT = 5;

type ColleagueSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Names what the chosen colleague takes over. */
  message: string;
  confirmLabel: string;
  /** The current owner, who is left out of the list. */
  excludedUserId: string;
  /** The sheet stays open: close it once the action succeeds. */
  onConfirm: (colleague: Colleague) => void;
  isLoading?: boolean;
  isDestructive?: boolean;
  /** Shown above the list. */
  children?: ReactNode;
};

/** Asks for one of the organisation's active case managers. */
export function ColleagueSheet(props: ColleagueSheetProps) {
  return props.isOpen ? <ColleaguePicker {...props} /> : null;
}

function ColleaguePicker({
  excludedUserId,
  onConfirm,
  children,
  ...sheetProps
}: ColleagueSheetProps) {
  const { t } = useTranslation('manager');
  const isOnline = useIsOnline();
  const [selectedId, setSelectedId] = useState<string>();
  const { control } = useForm({ defaultValues: { searchText: '' } });
  const searchText = useWatch({ control, name: 'searchText' });
  const q = useDebouncedValue(searchText.trim());
  const query = useCachedQuery(
    api.endpoints.listColleagues,
    { q },
    { isPersisted: false, isPolled: false },
  );
  const colleagues = query.data?.items.filter(({ id }) => id !== excludedUserId) ?? [];
  const visibleColleagues = colleagues.slice(0, MAX_ROW_COUNT);
  const selectedColleague = visibleColleagues.find(({ id }) => id === selectedId);
  const isSearchable = q !== '' || searchText !== '' || colleagues.length > MAX_ROW_COUNT;

  return (
    <ConfirmSheet
      {...sheetProps}
      isConfirmDisabled={selectedColleague === undefined || !isOnline}
      onConfirm={() => selectedColleague && onConfirm(selectedColleague)}
    >
      {children}
      {isSearchable && (
        <Controller
          control={control}
          name="searchText"
          render={({ field }) => (
            <SearchField
              value={field.value}
              onChange={field.onChange}
              placeholder={t('colleagues.search')}
            />
          )}
        />
      )}
      <InlineQueryView query={query}>
        {() =>
          colleagues.length === 0 ? (
            <Notice message={t(q === '' ? 'colleagues.empty' : 'colleagues.noResults')} />
          ) : (
            <ListGroup>
              {visibleColleagues.map(({ id, displayName, email }) => (
                <CheckRow
                  key={id}
                  role="radio"
                  title={displayName}
                  subtitle={email}
                  avatarName={displayName}
                  value={id === selectedId}
                  onChange={() => setSelectedId(id)}
                />
              ))}
            </ListGroup>
          )
        }
      </InlineQueryView>
      {colleagues.length > MAX_ROW_COUNT && <Notice message={t('colleagues.searchForMore')} />}
    </ConfirmSheet>
  );
}
