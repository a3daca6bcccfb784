import { i18next } from '../../localization';
import type { AreaRoutes } from '../../navigation/types';
import { OpenRequestList } from './openRequests/OpenRequestList';
import type { ProfileSection } from './profile/ProfileFields';
import { ProfileSetupScreen } from './profile/ProfileSetupScreen';
import { ProviderProfileScreen } from './profile/ProviderProfileScreen';
import { useOpenRequests, useSchedulePrefetch } from './queries';
import { TimeOffScreen } from './timeOff/TimeOffScreen';
import { VisitDetailScreen } from './visits/VisitDetailScreen';
import { VisitList } from './visits/VisitList';

export type ProviderParamList = {
  ProfileSetup: undefined;
  /** `suggestedRadiusKm` is entered in the form, for the provider to save. */
  ProviderProfile: { initialSection?: ProfileSection; suggestedRadiusKm?: number } | undefined;
  TimeOff: undefined;
  VisitDetail: { requestId: string };
};

export const providerRoutes: AreaRoutes<ProviderParamList> = {
  screens: {
    ProfileSetup: { component: ProfileSetupScreen, audiences: ['newProvider'] },
    ProviderProfile: { component: ProviderProfileScreen, audiences: ['provider'] },
    TimeOff: { component: TimeOffScreen, audiences: ['provider'] },
    VisitDetail: { component: VisitDetailScreen, audiences: ['provider'] },
  },
  homeLists: [
    {
      name: 'open',
      audience: 'provider',
      component: OpenRequestList,
      getLabel: () => i18next.t('provider:open.label'),
      getTitle: () => i18next.t('provider:open.title'),
      usePrefetch: useOpenRequests,
    },
    {
      name: 'visits',
      audience: 'provider',
      component: VisitList,
      getLabel: () => i18next.t('provider:visits.label'),
      getTitle: () => i18next.t('provider:visits.title'),
      usePrefetch: useSchedulePrefetch,
    },
  ],
};
