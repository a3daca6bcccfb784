import type { AreaRoutes } from '../../navigation/types';
import { EditRequestScreen } from './EditRequestScreen';
import { NewRequestScreen } from './NewRequestScreen';
import { ReopenRequestScreen } from './ReopenRequestScreen';

export type RequestFormParamList = {
  NewRequest: { copyFromRequestId?: string } | undefined;
  EditRequest: { requestId: string };
  ReopenRequest: { requestId: string };
};

export const requestFormRoutes: AreaRoutes<RequestFormParamList> = {
  screens: {
    NewRequest: { component: NewRequestScreen, audiences: ['manager'] },
    EditRequest: { component: EditRequestScreen, audiences: ['manager'] },
    ReopenRequest: { component: ReopenRequestScreen, audiences: ['manager'] },
  },
  homeLists: [],
};
