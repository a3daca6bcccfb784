import type {
  EarlierPatient,
  EarlierPatientPage,
  MatchPreview,
  SeriesPreview,
  VisitDetail,
  VisitPage,
  VisitWindow,
} from '../../../src/api';
import { createRequestDetail } from '../fixtures/manager';
import { createMatchPreview } from '../fixtures/requestForm';
import type { RegisterRoutes } from '../SessionRouter';

interface RequestFormData {
  earlierPatients: EarlierPatient[];
  matchPreview: MatchPreview;
  /** The dates of any series, whatever its weekdays. */
  seriesWindows: VisitWindow[];
}

export const registerRequestFormRoutes: RegisterRoutes<RequestFormData> = (router) => {
  const data: RequestFormData = {
    earlierPatients: [],
    matchPreview: createMatchPreview({ matchCount: 3 }),
    seriesWindows: [],
  };

  router.on<VisitDetail>('POST /requests', () => createRequestDetail());
  router.on<VisitDetail>('PATCH /requests/:id', () => createRequestDetail());
  router.on<VisitDetail>('POST /requests/:id/reopen', () => createRequestDetail());
  router.on<VisitPage>('POST /requests/series', () => ({
    items: data.seriesWindows.map((window) => createRequestDetail(window)),
    nextCursor: null,
  }));
  router.on<SeriesPreview>('GET /requests/series-preview', () => ({ items: data.seriesWindows }));
  router.on<EarlierPatientPage>('GET /requests/patients', () => ({
    items: data.earlierPatients,
    nextCursor: null,
  }));
  router.on<MatchPreview>('POST /matching/preview', () => data.matchPreview);
  return data;
};
