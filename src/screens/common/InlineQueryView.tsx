import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, SkeletonList } from '../../components';
import type { QueryState } from '../../hooks';

type InlineQueryViewProps<Data> = {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
};

/** The loading and failed states of a query that fills only part of a screen or sheet. */
export function InlineQueryView<Data>({ query, children }: InlineQueryViewProps<Data>) {
  const { t } = useTranslation();
  const { data, error, isLoading, refresh } = query;
  if (data !== undefined) {
    return children(data);
  }
  if (isLoading || error === undefined) {
    return <SkeletonList count={1} lineCount={0} />;
  }
  return (
    <Notice tone="danger" message={error.message}>
      <Button label={t('actions.retry')} variant="secondary" size="compact" onPress={refresh} />
    </Notice>
  );
}
