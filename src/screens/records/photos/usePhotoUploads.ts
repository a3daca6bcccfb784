import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  api,
  getFieldError,
  type RecordDetailRead,
  toApiError,
  useUploadPhotoMutation,
} from '../../../api';
import { showErrorToast } from '../../../components';
import { type PickedPhoto, useServices } from '../../../services';
import { useAppDispatch } from '../../../store';
import { cacheRecord } from '../queries';
import { findLimitViolation, PHOTO_LIMITS } from './photoLimits';

export interface PhotoUpload {
  photo: PickedPhoto;
  /** From 0 to 1. */
  progress: number;
  hasFailed: boolean;
}

export interface PhotoUploads {
  /** The picked photos that the server does not have yet. */
  uploads: PhotoUpload[];
  /** One entry for each photo of the latest selection that was not added. */
  rejectionCauses: string[];
  pickPhotos: () => void;
  retryUpload: (photo: PickedPhoto) => void;
  discardUpload: (photo: PickedPhoto) => void;
}

/** Uploads photos as they are picked. The server skips bytes that it has, so a retry adds no duplicate. */
export function usePhotoUploads(record: RecordDetailRead): PhotoUploads {
  const { t } = useTranslation('records');
  const dispatch = useAppDispatch();
  const { photoPicker, externalApps } = useServices();
  const [uploadPhoto] = useUploadPhotoMutation();
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [rejectionCauses, setRejectionCauses] = useState<string[]>([]);
  const retainedPhotos = useRef(new Set<PickedPhoto>());
  /** Uploads run one at a time, so that the photos keep their order. */
  const uploadQueue = useRef(Promise.resolve());

  useEffect(() => {
    const photos = retainedPhotos.current;
    return () => {
      photos.forEach((photo) => void photoPicker.releasePhoto(photo));
      photos.clear();
    };
  }, [photoPicker]);

  function updateUpload(photo: PickedPhoto, changes: Partial<PhotoUpload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.photo === photo ? { ...upload, ...changes } : upload)),
    );
  }

  function discardUpload(photo: PickedPhoto): void {
    setUploads((current) => current.filter((upload) => upload.photo !== photo));
    retainedPhotos.current.delete(photo);
    void photoPicker.releasePhoto(photo);
  }

  function rejectPhoto(photo: PickedPhoto, cause: string): void {
    setRejectionCauses((current) => [...current, cause]);
    discardUpload(photo);
  }

  async function sendPhoto(photo: PickedPhoto): Promise<void> {
    if (!retainedPhotos.current.has(photo)) {
      return;
    }
    const onProgress = (progress: number) => updateUpload(photo, { progress });
    const result = await uploadPhoto({ recordId: record.id, photo, onProgress });
    dispatch(api.util.invalidateTags(['records']));
    if (result.data !== undefined) {
      dispatch(cacheRecord(result.data));
      discardUpload(photo);
      return;
    }
    const error = toApiError(result.error);
    if (error.kind === 'refused' && error.status < 500) {
      rejectPhoto(photo, getFieldError(error, 'files') ?? error.message);
    } else {
      updateUpload(photo, { hasFailed: true });
    }
  }

  function enqueueUpload(photo: PickedPhoto): void {
    updateUpload(photo, { progress: 0, hasFailed: false });
    uploadQueue.current = uploadQueue.current.then(() => sendPhoto(photo));
  }

  function addPhotos(photos: PickedPhoto[], initialFreeSlotCount: number): void {
    let freeSlotCount = initialFreeSlotCount;
    for (const photo of photos) {
      const violation = findLimitViolation(photo, freeSlotCount);
      if (violation === null) {
        freeSlotCount -= 1;
        retainedPhotos.current.add(photo);
        setUploads((current) => [...current, { photo, progress: 0, hasFailed: false }]);
        enqueueUpload(photo);
      } else {
        rejectPhoto(photo, violation);
      }
    }
  }

  async function pickPhotos(): Promise<void> {
    const freeSlotCount = PHOTO_LIMITS.maxCount - record.attachmentIds.length - uploads.length;
    if (freeSlotCount <= 0) {
      showErrorToast(t('photos.tooMany', PHOTO_LIMITS));
      return;
    }
    setRejectionCauses([]);
    const result = await photoPicker.pickPhotos(freeSlotCount);
    if (result.status === 'picked') {
      addPhotos(result.photos, freeSlotCount);
    } else if (result.status === 'denied') {
      showErrorToast(t('photos.denied'), {
        label: t('photos.openSettings'),
        onPress: () => void externalApps.openSystemSettings(),
      });
    } else if (result.status === 'failed') {
      showErrorToast(t('photos.failed'));
    }
  }

  return {
    uploads,
    rejectionCauses,
    pickPhotos: () => void pickPhotos(),
    retryUpload: enqueueUpload,
    discardUpload,
  };
}
