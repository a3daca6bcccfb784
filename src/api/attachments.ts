import { createApi } from '@reduxjs/toolkit/query/react';

import type { PickedPhoto } from '../services';
import { baseQuery } from './baseQuery';
import type { RecordDetailRead } from './generated';

/** Allows 5 MB to cross a slow mobile connection. */
const TRANSFER_TIMEOUT_MS = 90_000;

interface UploadPhotoArg {
  recordId: string;
  photo: PickedPhoto;
  onProgress: (fraction: number) => void;
}

/** React Native's `FormData` also takes a file reference, which the DOM's declaration lacks. */
interface PhotoFormData {
  append(name: string, value: PickedPhoto['formDataPart']): void;
}

function readAsDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('FileReader could not read the attachment blob'));
    reader.readAsDataURL(blob);
  });
}

/**
 * Separate from `api`, because RTK Query holds back every invalidation of an API while one
 * of its requests is pending: a slow transfer would stop the live updates of all lists.
 */
export const attachmentsApi = createApi({
  reducerPath: 'attachmentsApi',
  baseQuery,
  refetchOnReconnect: true,
  endpoints: (build) => ({
    uploadPhoto: build.mutation<RecordDetailRead, UploadPhotoArg>({
      query: ({ recordId, photo, onProgress }) => {
        const body: PhotoFormData = new FormData();
        body.append('files', photo.formDataPart);
        return {
          url: `/records/${recordId}/attachments`,
          method: 'POST',
          body,
          timeout: TRANSFER_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        };
      },
    }),
    /** Given an HTTP URL, `Image` would keep the photo in its unencrypted disk cache. */
    getPhotoDataUri: build.query<string, string>({
      query: (url) => ({ url, responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS }),
      transformResponse: readAsDataUri,
    }),
  }),
});

export const { useUploadPhotoMutation, useGetPhotoDataUriQuery } = attachmentsApi;
