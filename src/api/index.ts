export { api, type Page } from './api';
export { attachmentsApi, useGetPhotoDataUriQuery, useUploadPhotoMutation } from './attachments';
export { checkConnection } from './connection';
export {
  type ApiError,
  getFieldError,
  hasErrorCode,
  hasErrorStatus,
  type Refusal,
  toApiError,
} from './errors';
export * from './generated';
export { createAuthorizationHeaders, createHttpClient, type ThunkExtra } from './httpClient';
export { shareApiFile } from './shareApiFile';
export { includeDependentTags } from './tags';
