import { useTranslation } from 'react-i18next';

import {
  api,
  type PositionReportInput,
  useCheckInMutation,
  useCompleteVisitMutation,
  useReportPositionMutation,
  useStartTravelMutation,
  type Visit,
} from '../../../api';
import { useSubmit } from '../../../hooks';
import { useServices } from '../../../services';
import { useAppDispatch } from '../../../store';

type StepAction = PositionReportInput['action'];

/** The assigned provider's transitions. Each resolves before a position is even requested. */
export function useVisitSteps(requestId: string, onSuccess?: () => void) {
  const { t } = useTranslation('provider');
  const dispatch = useAppDispatch();
  const { geolocation } = useServices();
  const [startTravel] = useStartTravelMutation();
  const [checkIn] = useCheckInMutation();
  const [completeVisit] = useCompleteVisitMutation();
  const [reportPosition] = useReportPositionMutation();

  /** Without a fix, or if the report fails, the timeline says "Location not shared". */
  async function sendPosition(action: StepAction): Promise<void> {
    const position = await geolocation.getPosition();
    if (position !== null) {
      await reportPosition({ requestId, positionReportInput: { ...position, action } });
    }
  }

  /** Shows the new status without waiting for the list's refetch. */
  function updateList(visit: Visit): void {
    dispatch(
      api.util.updateQueryData('listAssignedVisits', undefined, (page) => {
        page.items = page.items
          .map((item) => (item.id === visit.id ? visit : item))
          .filter((item) => item.status !== 'completed');
      }),
    );
  }

  async function runStep(action: StepAction, response: Promise<Visit>): Promise<void> {
    updateList(await response);
    void sendPosition(action);
  }

  return {
    startTravel: useSubmit(
      () => runStep('start_travel', startTravel({ requestId, body: {} }).unwrap()),
      { successMessage: t('visits.travelStarted'), onSuccess },
    ),
    checkIn: useSubmit(() => runStep('check_in', checkIn({ requestId }).unwrap()), {
      successMessage: t('visits.checkedIn'),
      onSuccess,
    }),
    /** Not a submission, because the note's form submits it. */
    complete: (visitNote: string) =>
      runStep('complete', completeVisit({ requestId, completeInput: { visitNote } }).unwrap()),
  };
}
