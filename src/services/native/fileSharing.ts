import { AppState } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileDownload, FileSharing, FileSharingResult } from '../types';
import { deleteTemporaryFile } from './temporaryFiles';

const DOWNLOAD_TIMEOUT_MS = 60_000;

function waitForForeground(): Promise<void> {
  if (AppState.currentState === 'active') {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

async function downloadAndShare(
  { url, headers, mimeType }: FileDownload,
  path: string,
): Promise<FileSharingResult> {
  const response = await BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS })
    .fetch('GET', url, headers)
    .catch(() => null);
  if (response === null) {
    return { status: 'unreachable' };
  }
  const httpStatus = response.info().status;
  if (httpStatus !== 200) {
    const body: unknown = await Promise.resolve(response.json()).catch(() => null);
    return { status: 'refused', httpStatus, body };
  }
  await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  // Android resolves once a target app is chosen, before that app has read the file.
  await waitForForeground();
  return { status: 'shared' };
}

export const fileSharing: FileSharing = {
  async shareDownload(download) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/${download.fileName}`;
    try {
      return await downloadAndShare(download, path);
    } finally {
      await deleteTemporaryFile(path);
    }
  },
};
