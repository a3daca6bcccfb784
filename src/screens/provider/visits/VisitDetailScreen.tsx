import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../../components';
import type { ScreenProps } from '../../../navigation';
import { QueryView } from '../../common';
import { useAssignedVisits } from '../queries';
import { NextStepButton } from './NextStepButton';
import { VisitFacts } from './VisitFacts';
import { VisitSheets, type VisitSheetState } from './VisitSheets';

/** Reads its visit from the list's query, so that it opens offline without an earlier visit. */
export function VisitDetailScreen({ navigation, route }: ScreenProps<'VisitDetail'>) {
  const { t } = useTranslation(['provider', 'common']);
  const query = useAssignedVisits();
  const [sheet, setSheet] = useState<VisitSheetState | null>(null);
  const visit = query.data?.items.find(({ id }) => id === route.params.requestId);

  const header = (
    <ScreenHeader
      title={visit ? t('detail.title', { number: visit.number }) : t('detail.fallbackTitle')}
      onBack={navigation.goBack}
      action={
        visit && (
          <IconButton
            icon={Ellipsis}
            label={t('common:actions.more')}
            onPress={() => setSheet({ name: 'more', visit })}
          />
        )
      }
    />
  );

  return (
    <Screen
      header={header}
      footer={visit && <NextStepButton visit={visit} onOpenSheet={setSheet} />}
    >
      <QueryView query={query}>
        {() => (
          <ScrollContent onRefresh={query.refresh} isRefreshing={query.isRefreshing}>
            {visit ? (
              <VisitFacts visit={visit} />
            ) : (
              <EmptyState
                icon={CalendarX}
                title={t('detail.goneTitle')}
                message={t('detail.goneMessage')}
              >
                <Button
                  label={t('detail.goneAction')}
                  onPress={() => navigation.popTo('Home', { list: 'visits' })}
                />
              </EmptyState>
            )}
          </ScrollContent>
        )}
      </QueryView>
      {sheet && <VisitSheets {...sheet} onChange={setSheet} onVisitEnd={navigation.goBack} />}
    </Screen>
  );
}
