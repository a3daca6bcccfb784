import type { AppThunk } from '../store';
import { selectToken } from '../store/sessionSlice';
import { handleRefusal } from './baseQuery';
import { checkConnection } from './connection';
import { createFailure, createRefusal } from './errors';
import { createAuthorizationHeaders } from './httpClient';

interface ApiFile {
  /** Path and query string, such as `/reports/export?days=30`. */
  path: string;
  fileName: string;
  mimeType: string;
}

/** Downloads a file as the signed-in user and shares it. Like `unwrap()`, rejects with an `ApiError`. */
export function shareApiFile({ path, fileName, mimeType }: ApiFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const token = selectToken(getState());
    const result = await services.fileSharing.shareDownload({
      url: `${services.apiUrl}${path}`,
      headers: createAuthorizationHeaders(token),
      fileName,
      mimeType,
    });
    if (result.status === 'shared') {
      return;
    }
    let error = createFailure('offline');
    if (result.status === 'refused') {
      const refusal = createRefusal(result.httpStatus, result.body);
      error = handleRefusal(refusal, token, { dispatch, getState });
    } else {
      await dispatch(checkConnection());
    }
    throw Object.assign(new Error(error.message), error);
  };
}
