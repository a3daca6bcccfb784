import { useTranslation } from 'react-i18next';

import { api, type VisitDetail } from '../../../api';
import { Notice, Section, STATUS_APPEARANCES } from '../../../components';
import { useCachedQuery, useTimeContext } from '../../../hooks';
import { joinDetails } from '../../../utils';
import { InlineQueryView } from '../../common';
import { getEtaStatus } from '../visitStatus';
import { AskButton } from './AskButton';
import { CandidateList } from './CandidateList';

type CandidatesProps = { request: VisitDetail };

/** Who could take an open request, and why the nearest others cannot. */
export function Candidates({ request }: CandidatesProps) {
  const { t } = useTranslation('manager');
  const etaStatus = getEtaStatus(request, useTimeContext());
  const query = useCachedQuery(api.endpoints.listCandidates, { requestId: request.id });
  const matchCount = query.data?.matchingProviders.length;
  const unmatchedProviders = query.data?.unmatchedProviders ?? [];

  return (
    <>
      <Section
        title={joinDetails(t('candidates.matchingTitle'), matchCount?.toString())}
        detail={etaStatus.text}
      >
        <InlineQueryView query={query}>
          {({ matchingProviders }) =>
            matchingProviders.length === 0 ? (
              <Notice
                tone="warning"
                icon={STATUS_APPEARANCES.unfilled.icon}
                title={t('candidates.noneTitle')}
                message={t('candidates.none')}
              />
            ) : (
              <CandidateList
                candidates={matchingProviders}
                renderAction={(provider) =>
                  request.canEdit && <AskButton requestId={request.id} provider={provider} />
                }
              />
            )
          }
        </InlineQueryView>
      </Section>
      {unmatchedProviders.length > 0 && (
        <Section title={t('candidates.unmatchedTitle')}>
          <CandidateList
            candidates={unmatchedProviders}
            getRemark={({ failedCriterion }) => t(`candidates.criteria.${failedCriterion}`)}
          />
        </Section>
      )}
    </>
  );
}
